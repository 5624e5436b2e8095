import { SECOND_MS } from '@sighting/core';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useWording } from '../../i18n/WordingContext';
import { passRefOf } from '../../model/sightings/placedSighting';
import { TEST_PLACE_ID } from '../../model/sightings/testSighting';
import { countdownText } from '../../model/words/time';
import { placeTestSighting } from '../../state/reminders';
import { useAppData } from '../../state/AppDataContext';
import { useNowMs } from '../../state/moment';
import { useForecast } from '../../state/sightings';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function TestAlert(): ReactElement | null {
  const wording = useWording();
  const { t } = wording;
  const data = useAppData();
  const nowMs = useNowMs(SECOND_MS);
  const hasPlace = useForecast() !== null;
  const due = useStore(data.alertStatus).plan.find(
    ({ id, fireAtMs }) => passRefOf(id).placeId === TEST_PLACE_ID && fireAtMs > nowMs,
  );

  if (!hasPlace) return null;
  if (due)
    return (
      <Notice
        icon={BellRing}
        text={t('notifications.testDue', {
          countdown: countdownText(wording, due.fireAtMs - nowMs),
        })}
      />
    );
  return (
    <Button
      icon={BellRing}
      label={t('notifications.test')}
      onPress={() => placeTestSighting(data, nowMs)}
    />
  );
}

import { SECOND_MS, type StationPosition } from '@sighting/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Moon from 'lucide-react-native/icons/moon';
import Radio from 'lucide-react-native/icons/radio';
import Sun from 'lucide-react-native/icons/sun';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import type { Units } from '../../model/settings';
import { latitudeText, longitudeText } from '../../model/words/directions';
import { distanceMeasure, speedMeasure } from '../../model/words/measures';
import { clockText, localTime } from '../../model/words/time';
import { Column } from '../layout';
import { Notice } from '../Notice';
import { Stats } from '../Stats';
import { Tags } from '../Tag';
import { Text } from '../Text';

interface Props {
  position: StationPosition | null;
  source: 'live' | 'propagated';
  units: Units;
}

export function StationStats({ position, source, units }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  if (!position)
    return <Notice icon={CloudOff} title={t('station.unknown')} text={t('empty.outOfDateText')} />;

  const time = clockText(
    wording,
    localTime(position.timestamp * SECOND_MS, wording.phoneTimeZone),
    'second',
  );
  return (
    <Column gap="m">
      <Tags
        tags={[
          source === 'live'
            ? { icon: Radio, text: t('station.live') }
            : { icon: WifiOff, text: t('station.estimated') },
          {
            icon: position.visibility === 'daylight' ? Sun : Moon,
            text: t(`station.${position.visibility}`),
          },
        ]}
      />
      <Stats
        columnWidth={120}
        stats={[
          { label: t('place.lat'), value: latitudeText(wording, position.lat) },
          { label: t('place.lon'), value: longitudeText(wording, position.lon) },
          { label: t('station.altitude'), ...distanceMeasure(wording, position.altitudeKm, units) },
          { label: t('station.speed'), ...speedMeasure(wording, position.velocityKmh, units) },
        ]}
      />
      <Text variant="caption" color="muted">
        {t('station.updated', { time })}
      </Text>
    </Column>
  );
}

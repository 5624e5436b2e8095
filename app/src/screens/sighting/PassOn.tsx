import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import type { PlacedSighting } from '../../model/sightings/placedSighting';
import { briefingText, sentenceText } from '../../model/words/sighting';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';

/** Passes a sighting on, to the calendar or to a friend. */
export function PassOn({ sighting }: { sighting: PlacedSighting }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { systemUi } = useServices();
  const [calendarFailed, setCalendarFailed] = useState(false);

  async function addToCalendar(): Promise<void> {
    const { place, start, end } = sighting;
    setCalendarFailed(false);
    await systemUi
      .addToCalendar({
        title: t('detail.eventTitle'),
        location: place.name,
        notes: briefingText(wording, sighting),
        start,
        end,
      })
      .catch(() => setCalendarFailed(true));
  }

  return (
    <Column gap="s">
      <Button icon={CalendarPlus} label={t('detail.addToCalendar')} onPress={addToCalendar} />
      {calendarFailed && (
        <Notice
          icon={CalendarX}
          text={t('detail.calendarFailed')}
          action={{ label: t('common.openSettings'), onPress: systemUi.openAppSettings }}
        />
      )}
      <Button
        icon={Share}
        label={t('detail.share')}
        onPress={() => systemUi.share(sentenceText(wording, sighting, 'shared'))}
      />
    </Column>
  );
}

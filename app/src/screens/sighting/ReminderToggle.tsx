import { reachesHeight, SECOND_MS } from '@sighting/core';
import Bell from 'lucide-react-native/icons/bell';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useWording } from '../../i18n/WordingContext';
import { alertTimer } from '../../model/alerts/alertTimes';
import { isQuietTime } from '../../model/alerts/quietHours';
import { choicesById, isWanted } from '../../model/alerts/reminders';
import type { PlacedSighting } from '../../model/sightings/placedSighting';
import { useRootNavigation } from '../../navigation/routes';
import { useAlertSwitch } from '../../state/alerts';
import { useAppData } from '../../state/AppDataContext';
import { useNowMs } from '../../state/moment';
import { remindersOf, scheduledPassesOf, setReminder } from '../../state/reminders';
import { useForecast } from '../../state/sightings';
import { SwitchRow } from '../../ui/List';

/** Shows whether this sighting will alert, and lets the user decide otherwise. */
export function ReminderToggle({ sighting }: { sighting: PlacedSighting }): ReactElement {
  const { t, phoneTimeZone } = useWording();
  const navigation = useRootNavigation();
  const data = useAppData();
  const masterSwitch = useAlertSwitch();
  const settings = useStore(data.settings);
  const sightings = useForecast()?.sightings ?? [];
  const nowMs = useNowMs(10 * SECOND_MS);
  const hasSlot = useStore(data.alertStatus).plan.some(({ id }) => id === sighting.id);
  const choice = useStore(data.reminders, () =>
    choicesById(remindersOf(data), sightings).get(sighting.id),
  );
  const fireAtMs = alertTimer({ nowMs, settings, sightings, scheduled: scheduledPassesOf(data) })(
    sighting,
  );

  const row = {
    icon: Bell,
    label: t('reminder.label'),
    isOn: false,
    onChange: (isOn: boolean) => setReminder(data, sighting, isOn),
  };
  if (!masterSwitch.isOn)
    return (
      <SwitchRow
        {...row}
        note={t('reminder.masterOff')}
        onChange={() => navigation.navigate('Notifications')}
      />
    );
  if (fireAtMs === null) return <SwitchRow {...row} note={t('reminder.tooLate')} isDisabled />;
  if (!isWanted(sighting, choice, settings)) return <SwitchRow {...row} note={t('reminder.off')} />;
  if (!hasSlot) return <SwitchRow {...row} isOn note={t('reminder.waiting')} />;

  const isQuiet = isQuietTime(settings, fireAtMs, phoneTimeZone);
  return (
    <>
      <SwitchRow
        {...row}
        isOn
        note={t(isQuiet && !choice ? 'reminder.silent' : 'reminder.on', {
          minutes: settings.leadMin,
        })}
      />
      {isQuiet && (
        <SwitchRow
          icon={Volume2}
          label={t('reminder.sound')}
          isOn={choice === true}
          // Below the threshold only a reminder brings an alert, and a reminder always sounds.
          isDisabled={!reachesHeight(sighting, settings.notifyMinElevDeg)}
          onChange={(sounds) => setReminder(data, sighting, sounds ? true : null)}
        />
      )}
    </>
  );
}

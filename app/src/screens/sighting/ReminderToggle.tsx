import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useWording } from '../../i18n/WordingContext';
import { alertTimeMs, choicesById, isWanted } from '../../model/alerts/reminders';
import type { PlacedSighting } from '../../model/sightings/placedSighting';
import { useRootNavigation } from '../../navigation/routes';
import { setReminder, useAlertSwitch } from '../../state/alerts';
import { useAppData } from '../../state/AppDataContext';
import { useForecast } from '../../state/sightings';
import { SwitchRow } from '../../ui/List';

/** Shows whether this sighting will alert, and lets the user decide otherwise. */
export function ReminderToggle({ sighting }: { sighting: PlacedSighting }): ReactElement {
  const { t } = useWording();
  const navigation = useRootNavigation();
  const data = useAppData();
  const settings = useStore(data.settings);
  const choices = choicesById(useStore(data.reminders).reminders, useForecast()?.sightings ?? []);
  const alert = useStore(data.alertStatus).plan.find(({ id }) => id === sighting.id);
  const isTooLate = useStore(data.moment, ({ nowMs }) => nowMs >= alertTimeMs(sighting, settings));
  const masterSwitch = useAlertSwitch();

  const row = {
    icon: Bell,
    label: t('reminder.label'),
    onChange: (isOn: boolean) => setReminder(data, sighting, isOn),
  };
  if (!masterSwitch.isOn) {
    return (
      <SwitchRow
        {...row}
        isOn={false}
        note={t('reminder.masterOff')}
        onChange={() => navigation.navigate('Notifications')}
      />
    );
  }
  if (isTooLate) return <SwitchRow {...row} isOn={false} note={t('reminder.tooLate')} isDisabled />;
  if (!isWanted(sighting, choices, settings))
    return <SwitchRow {...row} isOn={false} note={t('reminder.off')} />;
  if (!alert) return <SwitchRow {...row} isOn note={t('reminder.waiting')} />;
  return (
    <SwitchRow
      {...row}
      isOn
      note={t(alert.silent ? 'reminder.silent' : 'reminder.on', { minutes: settings.leadMin })}
    />
  );
}

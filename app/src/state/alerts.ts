import { DAY_MS, MINUTE_MS } from '@sighting/core';
import { useStore } from 'zustand';

import type { AlertObstacle } from '../model/alerts/plannedAlert';
import { resolvePass, type PlacedSighting } from '../model/sightings/placedSighting';
import type { AppData } from './appData';
import { useAppData } from './AppDataContext';
import { useSetting } from './settings';

/** The master switch as it stands once the system has had its say. */
export function useAlertSwitch(): { isOn: boolean; trouble: AlertObstacle | null } {
  const [isOn] = useSetting('notificationsOn');
  const { permission, hasExactTiming, schedulingFailed } = useStore(useAppData().alertStatus);

  if (permission === 'denied' || (isOn && permission === 'askable'))
    return { isOn: false, trouble: 'blocked' };
  if (isOn && schedulingFailed) return { isOn, trouble: 'failed' };
  return { isOn, trouble: isOn && !hasExactTiming ? 'inexact' : null };
}

export function setReminder(
  { reminders, forecast, moment }: AppData,
  sighting: PlacedSighting,
  isOn: boolean,
): void {
  const sightings = forecast.getState()?.sightings ?? [];
  const others = reminders
    .getState()
    .reminders.filter((reminder) => reminder.startMs > moment.getState().nowMs - DAY_MS)
    .filter((reminder) => resolvePass(sightings, reminder)?.id !== sighting.id);
  const chosen = { placeId: sighting.place.id, startMs: Date.parse(sighting.start), isOn };
  reminders.setState({ reminders: [...others, chosen] });
}

/** Places a test sighting one minute beyond the lead time. */
export function placeTestSighting({ reminders, settings }: AppData, nowMs: number): void {
  reminders.setState({ testStartMs: nowMs + (settings.getState().leadMin + 1) * MINUTE_MS });
}

import type { Settings } from '../settings';
import { localTime } from '../words/time';

/** Goes by the phone's clock, since that is where its owner sleeps. */
export function isQuietTime(settings: Settings, timeMs: number, phoneTimeZone: string): boolean {
  if (!settings.quietHoursOn) return false;
  const hoursAfterStart = (hour: number): number => (hour - settings.quietFromHour + 24) % 24;
  return (
    hoursAfterStart(localTime(timeMs, phoneTimeZone).hour) <
    hoursAfterStart(settings.quietUntilHour)
  );
}

/** Times in words. Only `toLocaleString` and numeric tokens are used, as the rest fails on Hermes. */
import { SECOND_MS } from '@sighting/core';
import { DateTime, Duration } from 'luxon';

import type { Wording } from '../../i18n/wording';
import type { Place } from '../places/place';

/** What the clocks read in a zone, at an ISO time or one in milliseconds. */
export function localTime(time: string | number, zone: string): DateTime {
  return DateTime.fromJSDate(new Date(time), { zone });
}

/** "17:54" or "5:54 PM". Seconds are dropped and never rounded up, so nobody is sent out late. */
export function clockText(
  { t, uses24HourClock }: Wording,
  time: DateTime,
  unit: 'minute' | 'second' = 'minute',
): string {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  const rest =
    unit === 'second'
      ? `${twoDigits(time.minute)}:${twoDigits(time.second)}`
      : twoDigits(time.minute);
  if (uses24HourClock) return `${twoDigits(time.hour)}:${rest}`;
  return t(time.hour < 12 ? 'time.am' : 'time.pm', { time: `${time.hour % 12 || 12}:${rest}` });
}

const DATE_FORMS = {
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
} as const;

export function dateText(
  { locale }: Wording,
  time: DateTime,
  form: keyof typeof DATE_FORMS,
): string {
  return time.toLocaleString(DATE_FORMS[form], { locale });
}

/** "Sunday 10 January", with "Today" or "Tomorrow" before it where that holds in the same zone. */
export function dayText(wording: Wording, time: DateTime, nowMs: number): string {
  const date = dateText(wording, time, 'weekday');
  const today = DateTime.fromMillis(nowMs, { zone: time.zone });
  const daysAhead = dayNumber(time) - dayNumber(today);
  if (daysAhead === 0) return wording.t('time.today', { date });
  return daysAhead === 1 ? wording.t('time.tomorrow', { date }) : date;
}

/** "Thu 14 Jan · 17:54" */
export function dayAndClockText(wording: Wording, place: Place, iso: string): string {
  const date = dateText(wording, localTime(iso, place.timeZone), 'short');
  return `${date} · ${markedClockText(wording, place, iso)}`;
}

function dayNumber({ year, month, day }: DateTime): number {
  return Duration.fromMillis(Date.UTC(year, month - 1, day)).as('days');
}

export function isOnPhoneClock({ phoneTimeZone }: Wording, time: DateTime): boolean {
  return time.offset === time.setZone(phoneTimeZone).offset;
}

/** "Tokyo time", or null if the phone's clock reads the same. */
export function zoneNote(wording: Wording, place: Place, time: DateTime): string | null {
  return isOnPhoneClock(wording, time) ? null : wording.t('time.ofPlace', { place: place.name });
}

/** A place's clock time, marked if it differs from the phone's: "17:59 (Tokyo time)". */
export function markedClockText(wording: Wording, place: Place, iso: string): string {
  const local = localTime(iso, place.timeZone);
  const time = clockText(wording, local);
  const zone = zoneNote(wording, place, local);
  return zone ? wording.t('time.marked', { time, zone }) : time;
}

/** "in 2 h 5 min" */
export function countdownText({ t }: Wording, remainingMs: number): string {
  const { days, hours, minutes, seconds } = Duration.fromObject({
    seconds: Math.floor(remainingMs / SECOND_MS),
  }).shiftTo('days', 'hours', 'minutes', 'seconds');

  if (days > 0) return t(hours > 0 ? 'time.inDays' : 'time.inWholeDays', { count: days, hours });
  if (hours > 0) return t('time.inHours', { hours, minutes });
  return minutes > 0 ? t('time.inMinutes', { minutes, seconds }) : t('time.inSeconds', { seconds });
}

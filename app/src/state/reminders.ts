import { DAY_MS, MINUTE_MS } from '@sighting/core';

import type { ScheduledPass } from '../model/alerts/alertTimes';
import type { Reminder } from '../model/alerts/reminders';
import { sharesSky } from '../model/places/place';
import { findPlace } from '../model/places/placeList';
import {
  passRefOf,
  resolvePass,
  type PassRef,
  type PlacedSighting,
} from '../model/sightings/placedSighting';
import type { AppData } from './appData';

/** A pass over a place next to the active one is the same event, and must not alert twice. */
function asSeenHere<T extends PassRef>({ places, forecast }: AppData, pass: T): T {
  const active = forecast.getState()?.place;
  const place = findPlace(places.getState().places, pass.placeId);
  return active && place && sharesSky(active, place) ? { ...pass, placeId: active.id } : pass;
}

export function remindersOf(data: AppData): Reminder[] {
  return data.reminders.getState().reminders.map((reminder) => asSeenHere(data, reminder));
}

export function scheduledPassesOf(data: AppData): ScheduledPass[] {
  return data.alertLog
    .getState()
    .scheduled.map(({ sightingId, fireAtMs }) =>
      asSeenHere(data, { ...passRefOf(sightingId), fireAtMs }),
    );
}

/** Null takes the choice back, and leaves the sighting to the threshold. */
export function setReminder(data: AppData, sighting: PlacedSighting, isOn: boolean | null): void {
  const sightings = data.forecast.getState()?.sightings ?? [];
  const others = data.reminders
    .getState()
    .reminders.filter((reminder) => reminder.startMs > data.moment.getState().nowMs - DAY_MS)
    .filter((reminder) => resolvePass(sightings, asSeenHere(data, reminder))?.id !== sighting.id);
  const chosen =
    isOn === null
      ? []
      : [{ placeId: sighting.place.id, startMs: Date.parse(sighting.start), isOn }];
  data.reminders.setState({ reminders: [...others, ...chosen] });
}

/** Places a test sighting one minute beyond the lead time. */
export function placeTestSighting({ reminders, settings }: AppData, nowMs: number): void {
  reminders.setState({ testStartMs: nowMs + (settings.getState().leadMin + 1) * MINUTE_MS });
}

import { MINUTE_MS } from '@sighting/core';

import type { Settings } from '../settings';
import {
  resolvePass,
  sightingIdOf,
  type PassRef,
  type PlacedSighting,
} from '../sightings/placedSighting';

/** An alert that was handed to the system, whether or not it has gone off. */
export interface ScheduledPass extends PassRef {
  fireAtMs: number;
}

export interface TimingInputs {
  nowMs: number;
  settings: Settings;
  /** The active place's sightings, and those elsewhere that have a reminder on. */
  sightings: PlacedSighting[];
  scheduled: ScheduledPass[];
}

/** Gives when a sighting's alert should go off, or null if it has gone off or its time has passed. */
export function alertTimer({
  nowMs,
  settings,
  sightings,
  scheduled,
}: TimingInputs): (sighting: PlacedSighting) => number | null {
  const promised = new Map(
    scheduled.map((pass) => [
      resolvePass(sightings, pass)?.id ?? sightingIdOf(pass),
      pass.fireAtMs,
    ]),
  );

  return ({ id, start }) => {
    const promisedMs = promised.get(id);
    if (promisedMs !== undefined && promisedMs <= nowMs) return null;

    const dueMs = Date.parse(start) - settings.leadMin * MINUTE_MS;
    if (dueMs > nowMs) return dueMs;

    // A longer lead or an earlier start can put a pending alert's time in the past. It must still come.
    const lateMs = Math.min(promisedMs ?? -Infinity, Date.parse(start));
    return lateMs > nowMs ? lateMs : null;
  };
}

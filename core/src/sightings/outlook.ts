import type { Coordinates } from '../geometry';
import { trustedUntilMs, type Ephemeris } from '../orbit/ephemeris';
import { DAY_MS } from '../time';
import { predictSightings, type Prediction } from './predict';

const OUTLOOK_MS = 10 * DAY_MS;

/** Seasons follow the orbit's plane, which old elements still get right to about a day. */
export const RETURN_ESTIMATE_MS = 90 * DAY_MS;

/** The track reaches 51.8°, and the station stands 10° up for at most 13° around it. */
const FARTHEST_LATITUDE_DEG = 64.8;

/** What a place has to look forward to. Only the first kind has any sightings. */
export type Outlook = { sightings: Prediction[] } & (
  | { kind: 'sightings'; knownUntilMs: number; isCutShort: boolean }
  | { kind: 'offSeason'; returnsAroundMs: number | null }
  | { kind: 'neverVisible' }
  | { kind: 'outOfDate'; knownUntilMs: number | null }
);

export function outlookFor(ephemeris: Ephemeris, place: Coordinates, nowMs: number): Outlook {
  if (Math.abs(place.lat) > FARTHEST_LATITUDE_DEG) return { kind: 'neverVisible', sightings: [] };

  const trustedMs = trustedUntilMs(ephemeris, nowMs);
  if (trustedMs === null) return { kind: 'outOfDate', sightings: [], knownUntilMs: null };

  const isCutShort = trustedMs < nowMs + OUTLOOK_MS;
  const knownUntilMs = Math.min(trustedMs, nowMs + OUTLOOK_MS);
  const sightings = predictSightings(ephemeris, place, { fromMs: nowMs, toMs: knownUntilMs });
  if (sightings.length > 0) return { kind: 'sightings', sightings, knownUntilMs, isCutShort };

  // Having seen only some of the days, it cannot say that there are no passes.
  if (isCutShort) return { kind: 'outOfDate', sightings, knownUntilMs };
  return {
    kind: 'offSeason',
    sightings,
    returnsAroundMs: estimateReturnMs(ephemeris, place, nowMs),
  };
}

function estimateReturnMs(ephemeris: Ephemeris, place: Coordinates, nowMs: number): number | null {
  for (let fromMs = nowMs + OUTLOOK_MS; fromMs < nowMs + RETURN_ESTIMATE_MS; fromMs += OUTLOOK_MS) {
    const [first] = predictSightings(ephemeris, place, { fromMs, toMs: fromMs + OUTLOOK_MS });
    if (first) return Date.parse(first.start);
  }
  return null;
}

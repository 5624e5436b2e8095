import { isWithin, MINUTE_MS, windowOf, type SkyDirection, type TimeWindow } from '@sighting/core';

import type { PlacedSighting } from './placedSighting';

export interface ArcPoint extends SkyDirection {
  timeMs: number;
}

/** No pass lasts longer, from horizon to horizon. */
const WHOLE_PASS_MS = 11 * MINUTE_MS;

/** The visible path across the sky: its two ends, and each multiple of `stepMs` between them. */
export function visibleArc(sighting: PlacedSighting, stepMs: number): ArcPoint[] {
  return sample(sighting, windowOf(sighting), stepMs);
}

/** The pass from horizon to horizon, with the parts that cannot be seen. */
export function wholeArc(sighting: PlacedSighting, stepMs: number): ArcPoint[] {
  const { fromMs, toMs } = windowOf(sighting);
  const window = { fromMs: toMs - WHOLE_PASS_MS, toMs: fromMs + WHOLE_PASS_MS };
  return sample(sighting, window, stepMs).filter(({ elevationDeg }) => elevationDeg >= 0);
}

function sample(
  { directionAt }: PlacedSighting,
  { fromMs, toMs }: TimeWindow,
  stepMs: number,
): ArcPoint[] {
  const timesMs = [fromMs];
  for (let timeMs = (Math.floor(fromMs / stepMs) + 1) * stepMs; timeMs < toMs; timeMs += stepMs) {
    timesMs.push(timeMs);
  }
  timesMs.push(toMs);
  return timesMs.map((timeMs) => ({ timeMs, ...directionAt(timeMs) }));
}

/** Null before and after the sighting. */
export function visibleStationAt(sighting: PlacedSighting, timeMs: number): SkyDirection | null {
  return isWithin(windowOf(sighting), timeMs) ? sighting.directionAt(timeMs) : null;
}

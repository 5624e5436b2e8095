import type { Coordinates, SkyDirection } from '../geometry';
import { stationDirectionAt } from '../sky/observer';
import type { Prediction } from './predict';
import { windowOf } from './sighting';

export interface ArcPoint extends SkyDirection {
  timeMs: number;
}

/** A sighting's path across the sky: its two ends, and each multiple of `stepMs` between them. */
export function arcOf(sighting: Prediction, place: Coordinates, stepMs: number): ArcPoint[] {
  const { fromMs, toMs } = windowOf(sighting);
  const timesMs = [fromMs];
  for (let timeMs = (Math.floor(fromMs / stepMs) + 1) * stepMs; timeMs < toMs; timeMs += stepMs) {
    timesMs.push(timeMs);
  }
  timesMs.push(toMs);
  return timesMs.map((timeMs) => ({
    timeMs,
    ...stationDirectionAt(sighting.orbit, place, timeMs),
  }));
}

import type { Coordinates } from '../geometry';
import type { Orbit } from '../orbit/orbit';
import { observerAt } from '../sky/observer';
import { MINUTE_MS, overlapOf, widened, type TimeWindow } from '../time';
import { stretchFinder } from './bounds';
import { describeSighting } from './describe';
import { visibleRuns } from './grid';
import { overlapsWindow, type Sighting } from './sighting';

/** No pass is this long, so looking this far outside the window finds each sighting whole. */
export const LONGEST_PASS_MS = 10 * MINUTE_MS;

/** Every sighting that overlaps the window, whole and in order. */
export function findSightings(orbit: Orbit, place: Coordinates, window: TimeWindow): Sighting[] {
  const observer = observerAt(place);
  const searched = overlapOf(widened(window, LONGEST_PASS_MS), orbit.span);
  return visibleRuns(searched, stretchFinder(orbit, observer))
    .map((run) => describeSighting(orbit, observer, run))
    .filter((sighting) => overlapsWindow(sighting, window));
}

import { describeSighting } from '../src/sightings/describe';
import { STEP_MS } from '../src/sightings/grid';
import { LONGEST_PASS_MS } from '../src/sightings/search';
import { overlapsWindow } from '../src/sightings/sighting';
import { obstacleAt } from '../src/sightings/visibility';
import { observerAt } from '../src/sky/observer';

/** The search with no bounds: it propagates the orbit to every 10 s step. */
export function plainScan(orbit, place, window) {
  const observer = observerAt(place);
  const sightings = [];
  let firstVisibleMs = null;

  const firstStepMs = Math.ceil((window.fromMs - LONGEST_PASS_MS) / STEP_MS) * STEP_MS;
  for (let timeMs = firstStepMs; timeMs <= window.toMs + LONGEST_PASS_MS; timeMs += STEP_MS) {
    if (!obstacleAt(orbit, observer, timeMs)) {
      firstVisibleMs ??= timeMs;
    } else if (firstVisibleMs !== null) {
      const run = { fromMs: firstVisibleMs, toMs: timeMs - STEP_MS };
      sightings.push(describeSighting(orbit, observer, run));
      firstVisibleMs = null;
    }
  }
  return sightings.filter((sighting) => overlapsWindow(sighting, window));
}

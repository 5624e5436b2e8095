import type { Coordinates } from '../geometry';
import type { Ephemeris } from '../orbit/ephemeris';
import type { Orbit } from '../orbit/orbit';
import { DAY_MS, overlapOf, widened, type TimeWindow } from '../time';
import { findSightings, LONGEST_PASS_MS } from './search';
import { findSamePass, overlapsWindow, SAME_PASS_MS, type Sighting } from './sighting';

/** Farther than this from their epoch, elements often miss by over a minute. */
const FIRM_FOR_MS = 10 * DAY_MS;

export interface Prediction extends Sighting {
  /** The orbit that it was found on, and that its arc is drawn from. */
  orbit: Orbit;
  mayShift: boolean;
}

/** The sightings in a window: from NASA's plan where it reaches, and from the elements elsewhere. */
export function predictSightings(
  ephemeris: Ephemeris,
  place: Coordinates,
  window: TimeWindow,
): Prediction[] {
  const { plan } = ephemeris;
  if (!plan) return predictFromElements(ephemeris, place, window);

  // The two sources may put one pass on different sides of the seam, or of the window's end.
  // So each looks past it, and a pass that both find is the plan's.
  const nearWindow = widened(window, SAME_PASS_MS + LONGEST_PASS_MS);
  const planned = findSightings(plan.orbit, place, overlapOf(nearWindow, plan.covers)).map(
    (sighting) => ({ ...sighting, orbit: plan.orbit, mayShift: false }),
  );
  const plansAlone = widened(plan.covers, -SAME_PASS_MS);
  const unplanned = [
    { fromMs: -Infinity, toMs: plansAlone.fromMs },
    { fromMs: plansAlone.toMs, toMs: Infinity },
  ]
    .flatMap((side) => predictFromElements(ephemeris, place, overlapOf(side, window)))
    .filter((sighting) => !findSamePass(planned, Date.parse(sighting.start)));

  return [...planned, ...unplanned]
    .filter((sighting) => overlapsWindow(sighting, window))
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
}

function predictFromElements(
  { fromElements, epochMs }: Ephemeris,
  place: Coordinates,
  window: TimeWindow,
): Prediction[] {
  return findSightings(fromElements, place, window).map((sighting) => ({
    ...sighting,
    orbit: fromElements,
    mayShift: Date.parse(sighting.start) > epochMs + FIRM_FOR_MS,
  }));
}

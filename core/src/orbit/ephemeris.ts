import { length, subtract } from '../geometry';
import { DAY_MS, isWithin, MINUTE_MS, widened, type TimeWindow } from '../time';
import { epochMsOf, orbitFromElements, type Elements } from './elements';
import type { Orbit } from './orbit';
import { orbitFromTrajectory, type Trajectory } from './trajectory';

/** Older elements give confident times that are many minutes wrong. */
const ELEMENTS_LIFE_MS = 21 * DAY_MS;

/** Elements and a plan that was followed agree to about 5 km. */
const ABANDONED_PLAN_KM = 50;

/** A trajectory is not used this near its ends, where it could hold only part of a pass. */
const TRAJECTORY_HEM_MS = 15 * MINUTE_MS;

/** All that is known of the station's path. */
export interface Ephemeris {
  fromElements: Orbit;
  epochMs: number;
  /** NASA's plan, unless there is none or the station has left it. */
  plan: { orbit: Orbit; covers: TimeWindow } | null;
}

/** The one choice between the two sources, for screens, alerts and the server alike. */
export function chooseEphemeris(elements: Elements, trajectory: Trajectory | null): Ephemeris {
  const fromElements = orbitFromElements(elements);
  const epochMs = epochMsOf(elements);
  if (!trajectory) return { fromElements, epochMs, plan: null };

  const orbit = orbitFromTrajectory(trajectory);
  // Compared at the epoch only: ahead of it, a planned burn rightly makes the two differ.
  const wasAbandoned =
    epochMs > trajectory.issuedAtMs &&
    isWithin(orbit.span, epochMs) &&
    length(subtract(orbit.positionKmAt(epochMs), fromElements.positionKmAt(epochMs))) >
      ABANDONED_PLAN_KM;

  const plan = wasAbandoned ? null : { orbit, covers: widened(orbit.span, -TRAJECTORY_HEM_MS) };
  return { fromElements, epochMs, plan };
}

/** The plan where it reaches, and the elements elsewhere. */
function orbitAt({ plan, fromElements }: Ephemeris, timeMs: number): Orbit {
  return plan && isWithin(plan.covers, timeMs) ? plan.orbit : fromElements;
}

/** How far ahead of `nowMs` the path can be trusted, or null if it cannot be trusted now. */
export function trustedUntilMs({ plan, epochMs }: Ephemeris, nowMs: number): number | null {
  const elementsLife = widened({ fromMs: epochMs, toMs: epochMs }, ELEMENTS_LIFE_MS);
  const ends = (plan ? [elementsLife, plan.covers] : [elementsLife])
    .filter((window) => isWithin(window, nowMs))
    .map((window) => window.toMs);
  return ends.length > 0 ? Math.max(...ends) : null;
}

/** The orbit to show at this time, or null if the data is too old to trust. */
export function trustedOrbitAt(ephemeris: Ephemeris, timeMs: number): Orbit | null {
  return trustedUntilMs(ephemeris, timeMs) === null ? null : orbitAt(ephemeris, timeMs);
}

import { subtract, type Vector } from '../geometry';
import { SECOND_MS, type TimeWindow } from '../time';

/** The station's path, in SGP4's Earth-centred inertial frame (TEME). */
export interface Orbit {
  positionKmAt(timeMs: number): Vector;
  /** The times for which it has a position. */
  span: TimeWindow;
  /** The station never gets farther than this from the Earth's centre. */
  maxRadiusKm: number;
}

/** The mean velocity over the second that follows. */
export function velocityKmS(orbit: Orbit, timeMs: number, positionKm: Vector): Vector {
  return subtract(orbit.positionKmAt(timeMs + SECOND_MS), positionKm);
}

import { dot, length, RAD_PER_DEG, subtract, type Vector } from '../geometry';
import type { Orbit } from '../orbit/orbit';
import type { Observer, Standpoint } from '../sky/observer';
import { sunDirectionAt, sunlightMarginKm } from '../sky/sun';

export const MIN_ELEVATION_DEG = 10;
export const DUSK_SUN_ELEVATION_DEG = -6;

const SIN_MIN_ELEVATION = Math.sin(MIN_ELEVATION_DEG * RAD_PER_DEG);
const SIN_DUSK = Math.sin(DUSK_SUN_ELEVATION_DEG * RAD_PER_DEG);

/** What hides the station: it is too low, it is in the Earth's shadow, or the sky is too light. */
export type Obstacle = 'horizon' | 'shadow' | 'twilight';

/** The rule of visibility. Null means that the station can be seen at this instant. */
export function obstacleAt(orbit: Orbit, observer: Observer, timeMs: number): Obstacle | null {
  const stationKm = orbit.positionKmAt(timeMs);
  const standpoint = observer(timeMs);
  if (heightMarginKm(stationKm, standpoint) <= 0) return 'horizon';

  const sun = sunDirectionAt(timeMs);
  if (sunlightMarginKm(stationKm, sun) <= 0) return 'shadow';
  return dot(sun, standpoint.up) < SIN_DUSK ? null : 'twilight';
}

/** How much higher the station stands than it would at the minimum elevation and the same range. */
export function heightMarginKm(stationKm: Vector, { positionKm, up }: Standpoint): number {
  const sightLineKm = subtract(stationKm, positionKm);
  return dot(sightLineKm, up) - length(sightLineKm) * SIN_MIN_ELEVATION;
}

/** The angle at the Earth's centre within which the station stands at the minimum elevation. */
export function footprintRadiusRad(groundRadiusKm: number, stationRadiusKm: number): number {
  const elevation = MIN_ELEVATION_DEG * RAD_PER_DEG;
  return Math.acos((groundRadiusKm / stationRadiusKm) * Math.cos(elevation)) - elevation;
}

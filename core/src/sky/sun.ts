import { eciToEcf, gstime, sunPos } from 'satellite.js';

import {
  dot,
  EARTH_RADIUS_KM,
  length,
  RAD_PER_DEG,
  type Coordinates,
  type Vector,
} from '../geometry';
import { julianDay } from '../time';

/** The unit vector toward the Sun, in TEME. */
export function sunDirectionAt(timeMs: number): Vector {
  const { rsun } = sunPos(julianDay(timeMs));
  const distanceAu = length(rsun);
  return { x: rsun.x / distanceAu, y: rsun.y / distanceAu, z: rsun.z / distanceAu };
}

/**
 * Positive in sunlight and negative in the Earth's shadow: how far sunward a point is of where,
 * at its height, the Sun's centre sets behind the Earth.
 */
export function sunlightMarginKm(positionKm: Vector, sunDirection: Vector): number {
  const distanceToLimbKm = Math.sqrt(
    dot(positionKm, positionKm) - EARTH_RADIUS_KM * EARTH_RADIUS_KM,
  );
  return dot(positionKm, sunDirection) + distanceToLimbKm;
}

/** Where the Sun stands overhead. */
export function subsolarPointAt(timeMs: number): Coordinates {
  const { x, y, z } = eciToEcf(sunDirectionAt(timeMs), gstime(julianDay(timeMs)));
  return { lat: Math.asin(z) / RAD_PER_DEG, lon: Math.atan2(y, x) / RAD_PER_DEG };
}

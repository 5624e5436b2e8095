import { eciToGeodetic, gstime } from 'satellite.js';

import { length, RAD_PER_DEG, type Coordinates, type Vector } from '../geometry';
import { sunDirectionAt, sunlightMarginKm } from '../sky/sun';
import { HOUR_MS, julianDay, SECOND_MS } from '../time';
import { velocityKmS, type Orbit } from './orbit';

export interface StationPosition extends Coordinates {
  altitudeKm: number;
  /** Inertial speed. */
  velocityKmh: number;
  visibility: 'daylight' | 'eclipsed';
  /** Unix seconds. */
  timestamp: number;
}

export function stationPositionAt(orbit: Orbit, timeMs: number): StationPosition {
  const positionKm = orbit.positionKmAt(timeMs);
  return {
    ...overGround(positionKm, timeMs),
    velocityKmh: length(velocityKmS(orbit, timeMs, positionKm)) * (HOUR_MS / SECOND_MS),
    visibility: sunlightMarginKm(positionKm, sunDirectionAt(timeMs)) > 0 ? 'daylight' : 'eclipsed',
    timestamp: Math.floor(timeMs / SECOND_MS),
  };
}

/** One point of the ground track. */
export function groundPointAt(orbit: Orbit, timeMs: number): Coordinates {
  const { lat, lon } = overGround(orbit.positionKmAt(timeMs), timeMs);
  return { lat, lon };
}

function overGround(positionKm: Vector, timeMs: number): Coordinates & { altitudeKm: number } {
  const { latitude, longitude, height } = eciToGeodetic(positionKm, gstime(julianDay(timeMs)));
  return { lat: latitude / RAD_PER_DEG, lon: longitude / RAD_PER_DEG, altitudeKm: height };
}

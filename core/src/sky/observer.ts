import { geodeticToEcf, gstime } from 'satellite.js';

import {
  cross,
  dot,
  RAD_PER_DEG,
  subtract,
  type Coordinates,
  type SkyDirection,
  type Vector,
} from '../geometry';
import type { Orbit } from '../orbit/orbit';
import { julianDay } from '../time';

/** Where the Earth's turning has carried a place at one instant, in TEME. */
export interface Standpoint {
  positionKm: Vector;
  up: Vector;
}

export type Observer = (timeMs: number) => Standpoint;

/** An observer at sea level. */
export function observerAt({ lat, lon }: Coordinates): Observer {
  const latitude = lat * RAD_PER_DEG;
  const longitude = lon * RAD_PER_DEG;
  const cosLat = Math.cos(latitude);
  const sinLat = Math.sin(latitude);
  const { x: fromAxisKm, z: fromEquatorKm } = geodeticToEcf({ latitude, longitude: 0, height: 0 });

  return (timeMs) => {
    const siderealAngle = gstime(julianDay(timeMs)) + longitude;
    const cos = Math.cos(siderealAngle);
    const sin = Math.sin(siderealAngle);
    return {
      positionKm: { x: fromAxisKm * cos, y: fromAxisKm * sin, z: fromEquatorKm },
      up: { x: cosLat * cos, y: cosLat * sin, z: sinLat },
    };
  };
}

/** Where a line of sight points in the observer's sky, without refraction. */
export function skyDirectionOf(sightLine: Vector, { up }: Standpoint): SkyDirection {
  const siderealAngle = Math.atan2(up.y, up.x);
  const east = { x: -Math.sin(siderealAngle), y: Math.cos(siderealAngle), z: 0 };
  const eastward = dot(sightLine, east);
  const northward = dot(sightLine, cross(up, east));
  return {
    azimuthDeg: (Math.atan2(eastward, northward) / RAD_PER_DEG + 360) % 360,
    elevationDeg: Math.atan2(dot(sightLine, up), Math.hypot(eastward, northward)) / RAD_PER_DEG,
  };
}

export function stationDirectionAt(orbit: Orbit, place: Coordinates, timeMs: number): SkyDirection {
  const standpoint = observerAt(place)(timeMs);
  return skyDirectionOf(subtract(orbit.positionKmAt(timeMs), standpoint.positionKm), standpoint);
}

import {
  MakeTime,
  RotateVector,
  Rotation_EQJ_EQD,
  SiderealTime,
  Vector as TimedVector,
} from 'astronomy-engine';
import { ecfToEci, eciToEcf, gstime } from 'satellite.js';

import { RAD_PER_DEG, type Vector } from '../geometry';
import { julianDay } from '../time';

const DEG_PER_SIDEREAL_HOUR = 15;

/**
 * From NASA's frame (J2000) to SGP4's (TEME); they are some 40 km apart at the station.
 * The way leads through the Earth-fixed frame, which each reaches by its own sidereal time.
 */
export function temeFromJ2000({ x, y, z }: Vector, timeMs: number): Vector {
  const time = MakeTime(new Date(timeMs));
  const ofDate = RotateVector(Rotation_EQJ_EQD(time), new TimedVector(x, y, z, time));
  const earthFixed = eciToEcf(ofDate, SiderealTime(time) * DEG_PER_SIDEREAL_HOUR * RAD_PER_DEG);
  return ecfToEci(earthFixed, gstime(julianDay(timeMs)));
}

import type { Quaternion } from '@sighting/app/src/model/ar/pose';
import { RAD_PER_DEG, type SkyDirection } from '@sighting/core';

/** The attitude of an unrolled phone whose back camera points this way. Its azimuth is magnetic. */
export function attitudeToward({ azimuthDeg, elevationDeg }: SkyDirection): Quaternion {
  const halfTilt = ((90 + elevationDeg) * RAD_PER_DEG) / 2;
  const halfTurn = (-azimuthDeg * RAD_PER_DEG) / 2;
  return {
    x: Math.cos(halfTurn) * Math.sin(halfTilt),
    y: Math.sin(halfTurn) * Math.sin(halfTilt),
    z: Math.sin(halfTurn) * Math.cos(halfTilt),
    w: Math.cos(halfTurn) * Math.cos(halfTilt),
  };
}

/**
 * From the rotation sensor to the camera's pose. Device axes: x right, y to the top edge, z out of
 * the screen. World vectors: x east, y north, z up.
 *
 * All of it runs on the UI thread for each frame. A worklet is not hoisted, so each stands above its callers.
 */
import { RAD_PER_DEG, type SkyDirection, type Vector } from '@sighting/core';

export interface Quaternion extends Vector {
  w: number;
}

/** What Reanimated's rotation sensor reports. It is all zeros until the first reading. */
export interface RotationReading {
  qx: number;
  qy: number;
  qz: number;
  qw: number;
}

/** The back camera's axes, as unit vectors to true north. */
export interface Pose {
  forward: Vector;
  right: Vector;
  up: Vector;
}

/** The share of each new reading that is taken. It steadies the hand and lags by about three frames. */
const SMOOTHING = 0.3;

/** Turns an attitude about the vertical, so that every azimuth grows by `angleDeg`. */
function turned({ x, y, z, w }: Quaternion, angleDeg: number): Quaternion {
  'worklet';
  const cos = Math.cos((angleDeg * RAD_PER_DEG) / 2);
  const sin = Math.sin((angleDeg * RAD_PER_DEG) / 2);
  return { x: cos * x + sin * y, y: cos * y - sin * x, z: cos * z - sin * w, w: cos * w + sin * z };
}

/** The rotation from the device to (east, magnetic north, up), or null before the first reading. */
export function attitudeOf(
  { qx, qy, qz, qw }: RotationReading,
  platform: 'ios' | 'android',
): Quaternion | null {
  'worklet';
  if (!qx && !qy && !qz && !qw) return null;
  // Reanimated reports Android's (x, y, z) as (x, z, -y).
  if (platform === 'android') return { x: qx, y: -qz, z: qy, w: qw };
  // Core Motion's world is (north, west, up), a quarter turn from ours.
  return turned({ x: qx, y: qy, z: qz, w: qw }, -90);
}

export function smoothed(previous: Quaternion | null, next: Quaternion): Quaternion {
  'worklet';
  if (!previous) return next;
  // q and -q are the same rotation, so move toward whichever is nearer.
  const agreement =
    previous.x * next.x + previous.y * next.y + previous.z * next.z + previous.w * next.w;
  const share = agreement < 0 ? -SMOOTHING : SMOOTHING;
  const x = previous.x * (1 - SMOOTHING) + next.x * share;
  const y = previous.y * (1 - SMOOTHING) + next.y * share;
  const z = previous.z * (1 - SMOOTHING) + next.z * share;
  const w = previous.w * (1 - SMOOTHING) + next.w * share;
  const size = Math.hypot(x, y, z, w);
  return { x: x / size, y: y / size, z: z / size, w: w / size };
}

/** `correctionDeg` is added to every azimuth: the declination, and the user's alignment. */
export function poseOf(attitude: Quaternion, correctionDeg: number): Pose {
  'worklet';
  const { x, y, z, w } = turned(attitude, correctionDeg);
  // The columns of the rotation matrix. The back camera looks along -z.
  return {
    right: { x: 1 - 2 * (y * y + z * z), y: 2 * (x * y + w * z), z: 2 * (x * z - w * y) },
    up: { x: 2 * (x * y - w * z), y: 1 - 2 * (x * x + z * z), z: 2 * (y * z + w * x) },
    forward: { x: -2 * (x * z + w * y), y: -2 * (y * z - w * x), z: 2 * (x * x + y * y) - 1 },
  };
}

export function vectorOf({ azimuthDeg, elevationDeg }: SkyDirection): Vector {
  'worklet';
  const level = Math.cos(elevationDeg * RAD_PER_DEG);
  return {
    x: level * Math.sin(azimuthDeg * RAD_PER_DEG),
    y: level * Math.cos(azimuthDeg * RAD_PER_DEG),
    z: Math.sin(elevationDeg * RAD_PER_DEG),
  };
}

export function directionOf({ x, y, z }: Vector): SkyDirection {
  'worklet';
  return {
    azimuthDeg: (Math.atan2(x, y) / RAD_PER_DEG + 360) % 360,
    elevationDeg: Math.atan2(z, Math.hypot(x, y)) / RAD_PER_DEG,
  };
}

/** The shorter way round from one azimuth to another. Clockwise is positive. */
export function turnDeg(fromDeg: number, toDeg: number): number {
  'worklet';
  return ((toDeg - fromDeg + 540) % 360) - 180;
}

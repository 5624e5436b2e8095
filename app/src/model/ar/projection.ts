/** From the sky to the screen, for each frame. Points are measured from the middle of the view. */
import { RAD_PER_DEG, type Vector } from '@sighting/core';

import type { Point, Size } from '../screen';
import { directionOf, turnDeg, type Pose } from './pose';

/** expo-camera does not tell the field of view. A main lens spans about this along its 4:3 image. */
const LONG_SIDE_FOV_DEG = 69;

/** What is less far in front of the lens than this would draw mirrored, or at infinity. */
const MIN_DEPTH = 0.05;

/** A label may still show when its anchor is this far outside the view. */
const OVERHANG = 120;

/** The arrow circles the middle at this share of the view's width. */
const ARROW_ORBIT = 0.36;

export interface Lens extends Size {
  focalLength: number;
}

/** A straight stroke, by its middle. */
export interface Stroke extends Point {
  length: number;
  angleRad: number;
}

/** The camera's image fills the view and is cropped around its middle. */
export function lensFor({ width, height }: Size, longSideFovDeg = LONG_SIDE_FOV_DEG): Lens {
  const longSide = Math.max(width, height, (Math.min(width, height) * 4) / 3);
  return {
    width,
    height,
    focalLength: longSide / (2 * Math.tan((longSideFovDeg * RAD_PER_DEG) / 2)),
  };
}

/** A direction as the camera has it: x to the right, y down, z ahead. */
export function inCamera({ x, y, z }: Vector, { right, up, forward }: Pose): Vector {
  'worklet';
  return {
    x: x * right.x + y * right.y + z * right.z,
    y: -(x * up.x + y * up.y + z * up.z),
    z: x * forward.x + y * forward.y + z * forward.z,
  };
}

function onScreen({ x, y, z }: Vector, { focalLength }: Lens): Point {
  'worklet';
  return { x: (focalLength * x) / z, y: (focalLength * y) / z };
}

function isInView({ x, y }: Point, lens: Lens, margin: number): boolean {
  'worklet';
  return Math.abs(x) <= lens.width / 2 + margin && Math.abs(y) <= lens.height / 2 + margin;
}

/** Null if it is behind the phone or well out of view. */
export function projectPoint(direction: Vector, pose: Pose, lens: Lens): Point | null {
  'worklet';
  const seen = inCamera(direction, pose);
  if (seen.z < MIN_DEPTH) return null;
  const point = onScreen(seen, lens);
  return isInView(point, lens, OVERHANG) ? point : null;
}

/** Moves an end that is behind the phone along the segment until it is in front. */
function clipped(end: Vector, other: Vector): Vector {
  'worklet';
  if (end.z >= MIN_DEPTH) return end;
  const share = (MIN_DEPTH - end.z) / (other.z - end.z);
  return {
    x: end.x + share * (other.x - end.x),
    y: end.y + share * (other.y - end.y),
    z: MIN_DEPTH,
  };
}

export function projectSegment(from: Vector, to: Vector, pose: Pose, lens: Lens): Stroke | null {
  'worklet';
  const seenFrom = inCamera(from, pose);
  const seenTo = inCamera(to, pose);
  if (seenFrom.z < MIN_DEPTH && seenTo.z < MIN_DEPTH) return null;

  const a = onScreen(clipped(seenFrom, seenTo), lens);
  const b = onScreen(clipped(seenTo, seenFrom), lens);
  const stroke = {
    x: (a.x + b.x) / 2,
    y: (a.y + b.y) / 2,
    length: Math.hypot(b.x - a.x, b.y - a.y),
    angleRad: Math.atan2(b.y - a.y, b.x - a.x),
  };
  return isInView(stroke, lens, stroke.length / 2) ? stroke : null;
}

/** The horizon is a straight line. Null when the camera points too far up or down to see it. */
export function projectHorizon({ right, up, forward }: Pose, lens: Lens): Stroke | null {
  'worklet';
  const length = Math.hypot(lens.width, lens.height);
  const belowMiddle = (lens.focalLength * forward.z) / Math.hypot(right.z, up.z);
  if (Math.abs(belowMiddle) > length / 2) return null;

  const angleRad = Math.atan2(right.z, up.z);
  return {
    x: -belowMiddle * Math.sin(angleRad),
    y: belowMiddle * Math.cos(angleRad),
    length,
    angleRad,
  };
}

/** Where to draw an arrow toward a target, or null while the target is in plain view. */
export function projectArrow(
  target: Vector,
  pose: Pose,
  lens: Lens,
): (Point & { angleRad: number }) | null {
  'worklet';
  const point = projectPoint(target, pose, lens);
  if (point && isInView(point, lens, 0)) return null;

  const seen = inCamera(target, pose);
  const angleRad = Math.atan2(seen.y, seen.x);
  const radius = lens.width * ARROW_ORBIT;
  return { x: radius * Math.cos(angleRad), y: radius * Math.sin(angleRad), angleRad };
}

function azimuthUnder(
  { x, y }: Point,
  { right, up, forward }: Pose,
  { focalLength }: Lens,
): number {
  'worklet';
  return directionOf({
    x: focalLength * forward.x + x * right.x - y * up.x,
    y: focalLength * forward.y + x * right.y - y * up.y,
    z: 0,
  }).azimuthDeg;
}

/** How much to add to the compass's correction so that the overlay follows a finger. */
export function dragCorrectionDeg(from: Point, to: Point, pose: Pose, lens: Lens): number {
  'worklet';
  return turnDeg(azimuthUnder(to, pose, lens), azimuthUnder(from, pose, lens));
}

/** The sky chart is laid out like a compass held flat: north at the top, east on the right, overhead at (0, 0). */
import { clamp, RAD_PER_DEG, type Landmark, type SkyDirection } from '@sighting/core';

import { isClearOf, textWidth, type Box, type Point } from '../screen';

export const HORIZON_RADIUS = 138;
export const NAME_SIZE = 10;

const NAME_GAP = 3;
const PASS_CLEARANCE = 5;

export interface NamedDot extends Point {
  name: string;
  radius: number;
}

export function chartPointOf({ azimuthDeg, elevationDeg }: SkyDirection): Point {
  const radius = HORIZON_RADIUS * (1 - elevationDeg / 90);
  return {
    x: radius * Math.sin(azimuthDeg * RAD_PER_DEG),
    y: -radius * Math.cos(azimuthDeg * RAD_PER_DEG),
  };
}

export function dotRadius({ kind, magnitude }: Landmark): number {
  return kind === 'moon' ? 7 : clamp(2 - magnitude / 2, 1, 4);
}

/** The middle of each name, beside its dot. A name with no room anywhere near it is left out. */
export function placeNames(dots: NamedDot[], pass: Point[]): (Point & { name: string })[] {
  const taken = [
    ...pass.map((point) => boxAround(point, 2 * PASS_CLEARANCE, 2 * PASS_CLEARANCE)),
    ...dots.map((dot) => boxAround(dot, 2 * dot.radius, 2 * dot.radius)),
  ];

  return dots.flatMap(({ name, x, y, radius }) => {
    const width = textWidth(name, NAME_SIZE);
    const inward = (x > 0 ? -1 : 1) * (radius + NAME_GAP + width / 2);
    const middle = [
      { x: x + inward, y },
      { x: x - inward, y },
      { x: x + inward, y: y + NAME_SIZE },
      { x: x + inward, y: y - NAME_SIZE },
    ]
      .filter((spot) => Math.hypot(Math.abs(spot.x) + width / 2, spot.y) < HORIZON_RADIUS)
      .find((spot) => isClearOf(boxAround(spot, width, NAME_SIZE), taken));
    if (!middle) return [];
    taken.push(boxAround(middle, width, NAME_SIZE));
    return { name, ...middle };
  });
}

function boxAround({ x, y }: Point, width: number, height: number): Box {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

import { clamp, type Vector } from '../geometry';
import { SECOND_MS } from '../time';
import type { Orbit } from './orbit';

/** NASA's planned path: positions in TEME, minutes apart, as four columns of equal length. */
export interface Trajectory {
  issuedAtMs: number;
  startMs: number;
  /** Seconds after `startMs`, rising. */
  offsetsS: number[];
  xKm: number[];
  yKm: number[];
  zKm: number[];
}

/** A position is interpolated through this many of the nearest rows. */
export const INTERPOLATION_ROWS = 8;

/** The highest point falls between two rows, less than this above the higher one. */
const APOGEE_MARGIN_KM = 5;

export function orbitFromTrajectory(trajectory: Trajectory): Orbit {
  const { startMs, offsetsS } = trajectory;
  return {
    span: {
      fromMs: startMs + offsetsS[0]! * SECOND_MS,
      toMs: startMs + offsetsS.at(-1)! * SECOND_MS,
    },
    maxRadiusKm: highestRowKm(trajectory) + APOGEE_MARGIN_KM,
    positionKmAt: (timeMs) => interpolate(trajectory, (timeMs - startMs) / SECOND_MS),
  };
}

function highestRowKm({ xKm, yKm, zKm }: Trajectory): number {
  return xKm.reduce((highest, x, row) => Math.max(highest, Math.hypot(x, yKm[row]!, zKm[row]!)), 0);
}

/** Lagrange's polynomial through the nearest rows, which need not be evenly spaced. */
function interpolate({ offsetsS, xKm, yKm, zKm }: Trajectory, offsetS: number): Vector {
  const first = clamp(
    firstRowAfter(offsetsS, offsetS) - INTERPOLATION_ROWS / 2,
    0,
    offsetsS.length - INTERPOLATION_ROWS,
  );
  const end = first + INTERPOLATION_ROWS;

  const position = { x: 0, y: 0, z: 0 };
  for (let row = first; row < end; row++) {
    const rowS = offsetsS[row]!;
    let weight = 1;
    for (let other = first; other < end; other++) {
      const otherS = offsetsS[other]!;
      if (other !== row) weight *= (offsetS - otherS) / (rowS - otherS);
    }
    position.x += weight * xKm[row]!;
    position.y += weight * yKm[row]!;
    position.z += weight * zKm[row]!;
  }
  return position;
}

function firstRowAfter(offsetsS: number[], offsetS: number): number {
  let low = 0;
  let high = offsetsS.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (offsetsS[middle]! <= offsetS) low = middle + 1;
    else high = middle;
  }
  return low;
}

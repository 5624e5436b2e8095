import type { SkyDirection } from '@sighting/core';

import { turnDeg } from '../ar/pose';

/** The way to face so that a pass rises on one side and sets as far to the other. */
export function facingAzimuthDeg(wholeArc: SkyDirection[]): number {
  const riseDeg = wholeArc[0]!.azimuthDeg;
  const setDeg = wholeArc.at(-1)!.azimuthDeg;
  return riseDeg + turnDeg(riseDeg, setDeg) / 2;
}

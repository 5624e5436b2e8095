import { RAD_PER_DEG, type SkyDirection } from '@sighting/core';

import { directionOf, turnDeg, vectorOf, type Pose } from './pose';
import { inCamera } from './projection';

export type Guidance = 'left' | 'right' | 'around' | 'higher' | 'lower' | 'found';

/** It takes a closer aim to find the target than to keep it, so a shaky hand does not lose it. */
const FOUND_WITHIN_DEG = 7;
const LOST_BEYOND_DEG = 12;

const BEHIND_DEG = 135;

/** People turn first and then tilt, so a turn this large is asked for first. */
const TURN_FIRST_DEG = 15;

export function guidanceFor(pose: Pose, target: SkyDirection, wasFound: boolean): Guidance {
  const nearDeg = wasFound ? LOST_BEYOND_DEG : FOUND_WITHIN_DEG;
  if (inCamera(vectorOf(target), pose).z > Math.cos(nearDeg * RAD_PER_DEG)) return 'found';

  const aim = directionOf(pose.forward);
  const rightDeg = turnDeg(aim.azimuthDeg, target.azimuthDeg);
  const upDeg = target.elevationDeg - aim.elevationDeg;
  // Toward the zenith, a large turn moves the view very little.
  const sidewaysDeg = Math.abs(rightDeg) * Math.cos(target.elevationDeg * RAD_PER_DEG);

  if (sidewaysDeg < Math.min(TURN_FIRST_DEG, Math.abs(upDeg)))
    return upDeg > 0 ? 'higher' : 'lower';
  if (Math.abs(rightDeg) > BEHIND_DEG) return 'around';
  return rightDeg > 0 ? 'right' : 'left';
}

import type { AttitudeSensorProps } from '@sighting/app/src/services/views';
import { clamp } from '@sighting/core';
import { useEffect } from 'react';

import { attitudeToward } from '../fakes/attitude';

const STEP_DEG = 3;

export function ArrowKeySensor({ attitude }: AttitudeSensorProps): null {
  useEffect(() => {
    const aim = { azimuthDeg: 180, elevationDeg: 21 };

    function turn({ key }: KeyboardEvent): void {
      if (key === 'ArrowLeft') aim.azimuthDeg -= STEP_DEG;
      if (key === 'ArrowRight') aim.azimuthDeg += STEP_DEG;
      if (key === 'ArrowUp') aim.elevationDeg += STEP_DEG;
      if (key === 'ArrowDown') aim.elevationDeg -= STEP_DEG;
      aim.elevationDeg = clamp(aim.elevationDeg, -90, 90);
      attitude.set(attitudeToward(aim));
    }

    attitude.set(attitudeToward(aim));
    addEventListener('keydown', turn);
    return () => removeEventListener('keydown', turn);
  }, [attitude]);
  return null;
}

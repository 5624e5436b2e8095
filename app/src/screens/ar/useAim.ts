import { useEffect, useMemo, useState } from 'react';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { poseOf, type Pose, type Quaternion } from '../../model/ar/pose';

/** The sensor does not say whether it exists, so this long without a reading means that it does not. */
const FIRST_READING_MS = 3000;

/** Where the phone points. These values live on the UI thread, and a change renders nothing. */
export interface Aim {
  attitude: SharedValue<Quaternion | null>;
  alignmentDeg: SharedValue<number>;
  pose: DerivedValue<Pose | null>;
  hasCompass: boolean;
}

export function useAim(declinationDeg: number, alignmentDeg: SharedValue<number>): Aim {
  const attitude = useSharedValue<Quaternion | null>(null);
  const pose = useDerivedValue(() => {
    const current = attitude.get();
    return current && poseOf(current, declinationDeg + alignmentDeg.get());
  });

  const [hasCompass, setHasCompass] = useState(true);
  useEffect(() => {
    const timer = setInterval(() => setHasCompass(attitude.get() !== null), FIRST_READING_MS);
    return () => clearInterval(timer);
  }, [attitude]);

  return useMemo(
    () => ({ attitude, alignmentDeg, pose, hasCompass }),
    [attitude, alignmentDeg, pose, hasCompass],
  );
}

import { MINUTE_MS } from '@sighting/core';
import { useEffect, useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useServices } from '../../services/ServicesContext';

/** People align, then pocket the phone until the pass. By another night, the compass errs differently. */
const KEPT_MS = 30 * MINUTE_MS;

/** The compass's error in degrees, as the user dragged it away. */
export function useAlignment(isInView: boolean): SharedValue<number> {
  const { clock } = useServices();
  const alignmentDeg = useSharedValue(0);
  const leftAtMs = useRef(0);

  useEffect(() => {
    if (!isInView) return;
    if (clock.nowMs() - leftAtMs.current > KEPT_MS) alignmentDeg.set(0);
    return () => {
      leftAtMs.current = clock.nowMs();
    };
  }, [alignmentDeg, clock, isInView]);

  return alignmentDeg;
}

import { useEffect, useState } from 'react';

import { isCompassPoor, type EarthField } from '../../model/ar/magnetism';
import { useServices } from '../../services/ServicesContext';

/** Compasses start out poor and settle, so only a lasting fault is worth a prompt. */
const POOR_FOR_MS = 4000;

export function useNeedsCalibrating(earthField: EarthField): boolean {
  const { compass, clock } = useServices();
  const [needsCalibrating, setNeedsCalibrating] = useState(false);

  useEffect(() => {
    let lastGoodMs = clock.nowMs();
    return compass.watchQuality((quality) => {
      if (!isCompassPoor(quality, earthField)) lastGoodMs = clock.nowMs();
      setNeedsCalibrating(clock.nowMs() - lastGoodMs >= POOR_FOR_MS);
    });
  }, [clock, compass, earthField]);

  return needsCalibrating;
}

import type { Coordinates } from '@sighting/core';
import { model } from 'geomagnetism';

import type { CompassQuality } from '../../services/sensors';

export interface EarthField {
  /** True azimuth = magnetic azimuth + declination. */
  declinationDeg: number;
  strengthMicrotesla: number;
}

/** A field this far from the Earth's own means a magnet or steel nearby, or a stale calibration. */
const DISTURBED_SHARE = 0.3;

/** By the World Magnetic Model. Past its last year it drifts slowly, which beats having none. */
export function earthFieldAt({ lat, lon }: Coordinates, timeMs: number): EarthField {
  const { decl, f } = model(new Date(timeMs), { allowOutOfBoundsModel: true }).point([lat, lon]);
  return { declinationDeg: decl, strengthMicrotesla: f / 1000 };
}

export function isCompassPoor(
  { isAccurate, fieldMicrotesla }: CompassQuality,
  earth: EarthField,
): boolean {
  const isDisturbed =
    fieldMicrotesla !== undefined &&
    Math.abs(fieldMicrotesla / earth.strengthMicrotesla - 1) > DISTURBED_SHARE;
  return isAccurate === false || isDisturbed;
}

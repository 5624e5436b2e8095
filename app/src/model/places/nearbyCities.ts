import type { Coordinates } from '@sighting/core';

import { cityAt, cityTable, type City } from './cityTable';
import { distanceKm } from './place';

const NEAR_KM = 50;
const KM_PER_DEG_OF_LATITUDE = 111;

/** The nearest city within 50 km. It names a place without any geocoder seeing it. */
export function nearestCity(point: Coordinates): City | null {
  const { lat, lon } = cityTable();
  let nearest: { row: number; km: number } | null = null;

  for (let row = 0; row < lat.length; row++) {
    if (Math.abs(lat[row]! - point.lat) * KM_PER_DEG_OF_LATITUDE > NEAR_KM) continue;
    const km = distanceKm(point, { lat: lat[row]!, lon: lon[row]! });
    if (km < (nearest?.km ?? NEAR_KM)) nearest = { row, km };
  }
  return nearest && cityAt(nearest.row);
}

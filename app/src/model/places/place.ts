import { EARTH_RADIUS_KM, type Coordinates } from '@sighting/core';
import { geoDistance } from 'd3-geo';
import { z } from 'zod';

import type { Precision } from '../settings';

export const MAX_NAME_LENGTH = 40;
export const DEVICE_PLACE_ID = 'device';

export const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  timeZone: z.string(),
  isDevice: z.boolean(),
  createdAt: z.string(),
});
export type Place = z.infer<typeof placeSchema>;

/** What a person gives of a place. */
export type PlaceDetails = Pick<Place, 'name' | 'lat' | 'lon' | 'timeZone'>;

/** Rounded precision cuts coordinates to 0.1°, about 11 km. */
export function atPrecision<T extends Coordinates>(point: T, precision: Precision): T {
  if (precision === 'exact') return point;
  return { ...point, lat: Math.trunc(point.lat * 10) / 10, lon: Math.trunc(point.lon * 10) / 10 };
}

export function distanceKm(a: Coordinates, b: Coordinates): number {
  return geoDistance([a.lon, a.lat], [b.lon, b.lat]) * EARTH_RADIUS_KM;
}

/** Within 50 km, even an overhead pass looks at most 7° different. */
export function sharesSky(a: Coordinates, b: Coordinates): boolean {
  return distanceKm(a, b) <= 50;
}

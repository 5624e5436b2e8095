import type { Coordinates } from '@sighting/core';

import { cityAt, cityTable, type City } from './cityTable';
import { distanceKm } from './place';

const KM_PER_DEG_OF_LATITUDE = 111;
const NAMED_WITHIN_KM = 50;

/** A large city names its own outskirts, though a suburb's centre may be this much nearer. */
const OUTSKIRTS_KM = 4;

/** The most populous first. */
export function citiesWithin(radiusKm: number, point: Coordinates): (City & { km: number })[] {
  const { lat, lon } = cityTable();
  const cities = [];
  for (let row = 0; row < lat.length; row++) {
    if (Math.abs(lat[row]! - point.lat) * KM_PER_DEG_OF_LATITUDE > radiusKm) continue;
    const km = distanceKm(point, { lat: lat[row]!, lon: lon[row]! });
    if (km <= radiusKm) cities.push({ ...cityAt(row), km });
  }
  return cities;
}

/** Names a spot without any geocoder seeing it. Empty if no city is near. */
export function nameOf(point: Coordinates): string {
  const cities = citiesWithin(NAMED_WITHIN_KM, point);
  const nearestKm = Math.min(...cities.map(({ km }) => km));
  return cities.find(({ km }) => km <= nearestKm + OUTSKIRTS_KM)?.name ?? '';
}

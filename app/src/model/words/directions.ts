import type { Coordinates } from '@sighting/core';

import type { Wording } from '../../i18n/wording';
import type { HemisphereLetters } from '../places/coordinates';

export const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export const DEG_PER_COMPASS_POINT = 360 / COMPASS_POINTS.length;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function compassPointOf(azimuthDeg: number): CompassPoint {
  return COMPASS_POINTS.at(Math.round(azimuthDeg / DEG_PER_COMPASS_POINT) % COMPASS_POINTS.length)!;
}

/** "SW" */
export function compassCode({ t }: Wording, azimuthDeg: number): string {
  return t(`compass.code.${compassPointOf(azimuthDeg)}`);
}

/** "in the south-west" */
export function compassPhrase({ t }: Wording, azimuthDeg: number): string {
  return t(`compass.in.${compassPointOf(azimuthDeg)}`);
}

export function degreesText(degrees: number): string {
  return `${Math.round(degrees)}°`;
}

/** "SW 67°" */
export function directionCode(wording: Wording, azimuthDeg: number, elevationDeg: number): string {
  return `${compassCode(wording, azimuthDeg)} ${degreesText(elevationDeg)}`;
}

export function hemisphereLetters({ t }: Wording): HemisphereLetters {
  return {
    n: t('compass.code.n'),
    e: t('compass.code.e'),
    s: t('compass.code.s'),
    w: t('compass.code.w'),
  };
}

const TWO_DECIMALS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };

/** "45.50° N" */
export function latitudeText({ t }: Wording, lat: number): string {
  return t(lat < 0 ? 'units.south' : 'units.north', { value: Math.abs(lat), ...TWO_DECIMALS });
}

export function longitudeText({ t }: Wording, lon: number): string {
  return t(lon < 0 ? 'units.west' : 'units.east', { value: Math.abs(lon), ...TWO_DECIMALS });
}

export function coordinatesText(wording: Wording, { lat, lon }: Coordinates): string {
  return `${latitudeText(wording, lat)}, ${longitudeText(wording, lon)}`;
}

import {
  Body,
  Equator,
  EquatorFromVector,
  Horizon,
  Illumination,
  MakeTime,
  Observer,
  RotateVector,
  Rotation_EQJ_EQD,
  Spherical,
  VectorFromSphere,
  type AstroTime,
  type EquatorialCoordinates,
} from 'astronomy-engine';

import type { Coordinates, SkyDirection } from '../geometry';
import { BRIGHT_STARS } from './stars';

const WANDERERS = [
  { id: 'moon', kind: 'moon', body: Body.Moon },
  { id: 'venus', kind: 'planet', body: Body.Venus },
  { id: 'mars', kind: 'planet', body: Body.Mars },
  { id: 'jupiter', kind: 'planet', body: Body.Jupiter },
  { id: 'saturn', kind: 'planet', body: Body.Saturn },
] as const;

/** Something bright in the night sky to find one's way by. */
export interface Landmark extends SkyDirection {
  id: (typeof WANDERERS)[number]['id'] | (typeof BRIGHT_STARS)[number]['id'];
  kind: 'moon' | 'planet' | 'star';
  magnitude: number;
}

/** The Moon, the bright planets and the brightest stars that are above the horizon, brightest first. */
export function landmarksAt(place: Coordinates, timeMs: number): Landmark[] {
  const time = MakeTime(new Date(timeMs));
  const observer = new Observer(place.lat, place.lon, 0);
  return [...wanderers(time, observer), ...stars(time, observer)]
    .filter(({ elevationDeg }) => elevationDeg > 0)
    .sort((a, b) => a.magnitude - b.magnitude);
}

function wanderers(time: AstroTime, observer: Observer): Landmark[] {
  return WANDERERS.map(({ id, kind, body }) => ({
    id,
    kind,
    magnitude: Illumination(body, time).mag,
    ...inSky(Equator(body, time, observer, true, true), time, observer),
  }));
}

function stars(time: AstroTime, observer: Observer): Landmark[] {
  const precession = Rotation_EQJ_EQD(time);
  return BRIGHT_STARS.map(({ id, rightAscensionDeg, declinationDeg, magnitude }) => {
    const inJ2000 = VectorFromSphere(new Spherical(declinationDeg, rightAscensionDeg, 1), time);
    const ofDate = EquatorFromVector(RotateVector(precession, inJ2000));
    return { id, kind: 'star', magnitude, ...inSky(ofDate, time, observer) };
  });
}

function inSky(
  { ra, dec }: EquatorialCoordinates,
  time: AstroTime,
  observer: Observer,
): SkyDirection {
  const { azimuth, altitude } = Horizon(time, observer, ra, dec, 'normal');
  return { azimuthDeg: azimuth, elevationDeg: altitude };
}

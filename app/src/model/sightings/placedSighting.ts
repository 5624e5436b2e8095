import {
  findSamePass,
  predictSightings,
  SAME_PASS_MS,
  SECOND_MS,
  stationDirectionAt,
  trustedOrbitAt,
  type Ephemeris,
  type Prediction,
  type Sighting,
  type SkyDirection,
} from '@sighting/core';

import type { Place } from '../places/place';

/** A sighting as screens and alerts know it. */
export interface PlacedSighting extends Sighting {
  id: string;
  place: Place;
  mayShift: boolean;
  isTest: boolean;
  /** Where the station is in this place's sky during the pass. */
  directionAt: (timeMs: number) => SkyDirection;
}

/** Names a pass in a way that outlives new orbit data, which moves its start. */
export interface PassRef {
  placeId: string;
  startMs: number;
}

export function sightingIdOf({ placeId, startMs }: PassRef): string {
  return `${placeId}@${Math.floor(startMs / SECOND_MS)}`;
}

export function passRefOf(sightingId: string): PassRef {
  const [placeId = '', startUnix] = sightingId.split('@');
  return { placeId, startMs: Number(startUnix) * SECOND_MS };
}

export function placeSighting({ orbit, ...sighting }: Prediction, place: Place): PlacedSighting {
  return {
    ...sighting,
    id: sightingIdOf({ placeId: place.id, startMs: Date.parse(sighting.start) }),
    place,
    isTest: false,
    directionAt: (timeMs) => stationDirectionAt(orbit, place, timeMs),
  };
}

/** The pass once foreseen for `startMs`, as it is foreseen now, be it past or ahead. Null if it is gone. */
export function findPassAgain(
  ephemeris: Ephemeris,
  place: Place,
  startMs: number,
): PlacedSighting | null {
  if (!trustedOrbitAt(ephemeris, startMs)) return null;
  const window = { fromMs: startMs - SAME_PASS_MS, toMs: startMs + SAME_PASS_MS };
  const prediction = findSamePass(predictSightings(ephemeris, place, window), startMs);
  return prediction ? placeSighting(prediction, place) : null;
}

/** Which of these sightings a reference means. */
export function resolvePass(
  sightings: PlacedSighting[],
  { placeId, startMs }: PassRef,
): PlacedSighting | undefined {
  return findSamePass(
    sightings.filter(({ place }) => place.id === placeId),
    startMs,
  );
}

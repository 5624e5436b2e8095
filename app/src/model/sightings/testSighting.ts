import { MINUTE_MS, type SkyDirection } from '@sighting/core';

import type { Place } from '../places/place';
import { sightingIdOf, type PlacedSighting } from './placedSighting';

/** Stands for the place in a test sighting's id, so that it is never taken for a real pass. */
export const TEST_PLACE_ID = 'test';

const DURATION_MIN = 4;

/** A made-up pass from west to east, 50° up in the south, for trying out alerts. */
export function testSightingAt(place: Place, startMs: number): PlacedSighting {
  const durationMs = DURATION_MIN * MINUTE_MS;
  const directionAt = (timeMs: number): SkyDirection => {
    const progress = (timeMs - startMs) / durationMs;
    return { azimuthDeg: 270 - 180 * progress, elevationDeg: 10 + 160 * progress * (1 - progress) };
  };
  return {
    id: sightingIdOf({ placeId: TEST_PLACE_ID, startMs }),
    place,
    isTest: true,
    mayShift: false,
    directionAt,
    start: new Date(startMs).toISOString(),
    maxAt: new Date(startMs + durationMs / 2).toISOString(),
    end: new Date(startMs + durationMs).toISOString(),
    durationMin: DURATION_MIN,
    appearAzDeg: 270,
    appearElevDeg: 10,
    maxAzDeg: 180,
    maxElevationDeg: 50,
    disappearAzDeg: 90,
    disappearElevDeg: 10,
    startEdge: 'horizon',
    endEdge: 'horizon',
    timeOfDay: 'evening',
    magnitude: -3,
  };
}

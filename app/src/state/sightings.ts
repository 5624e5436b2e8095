import { useMemo } from 'react';
import { useStore } from 'zustand';

import { findPlace } from '../model/places/placeList';
import {
  findPassAgain,
  passRefOf,
  type PassRef,
  type PlacedSighting,
} from '../model/sightings/placedSighting';
import { TEST_PLACE_ID, testSightingAt } from '../model/sightings/testSighting';
import type { AppData } from './appData';
import { useAppData } from './AppDataContext';
import type { Forecast } from './liveStores';
import { placeForUse } from './places';

/** Null while there is no place. */
export function useForecast(): Forecast | null {
  return useStore(useAppData().forecast);
}

/** The active place's sightings that have not ended. */
export function useUpcomingSightings(): PlacedSighting[] {
  const sightings = useForecast()?.sightings;
  const firstIndex = useStore(
    useAppData().moment,
    ({ nowMs }) => sightings?.findIndex(({ end }) => Date.parse(end) >= nowMs) ?? -1,
  );
  return useMemo(
    () => (sightings && firstIndex >= 0 ? sightings.slice(firstIndex) : []),
    [sightings, firstIndex],
  );
}

/** The sighting that an id meant, even if its start has moved, it is over, or its place is not the active one. */
export function useSighting(sightingId: string | undefined): PlacedSighting | null {
  const data = useAppData();
  // The forecast is renewed whenever a place or the orbit changes.
  const forecast = useForecast();
  return useMemo(
    () => (forecast && sightingId ? lookUpPass(data, passRefOf(sightingId)) : null),
    [data, forecast, sightingId],
  );
}

export function lookUpPass(data: AppData, { placeId, startMs }: PassRef): PlacedSighting | null {
  if (placeId === TEST_PLACE_ID) {
    const forecast = data.forecast.getState();
    return forecast && testSightingAt(forecast.place, startMs);
  }
  const saved = findPlace(data.places.getState().places, placeId);
  return saved && findPassAgain(data.orbit.getState().ephemeris, placeForUse(data, saved), startMs);
}

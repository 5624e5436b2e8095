import { chooseEphemeris, type Ephemeris, type Outlook } from '@sighting/core';
import { createStore, type StoreApi } from 'zustand';

import { wordingFor, type Wording } from '../i18n/wording';
import type { PlannedAlert } from '../model/alerts/plannedAlert';
import type { Place } from '../model/places/place';
import type { PlacedSighting } from '../model/sightings/placedSighting';
import type { PermissionStatus } from '../services/sensors';
import type { Services } from '../services/services';
import type { Region } from '../services/system';
import type { SavedStores } from './savedStores';

/** What the active place has coming. */
export interface Forecast {
  place: Place;
  outlook: Outlook;
  sightings: PlacedSighting[];
}

export interface AlertStatus {
  permission: PermissionStatus | 'unread';
  hasExactTiming: boolean;
  plan: PlannedAlert[];
  schedulingFailed: boolean;
}

/** What is read from the phone or derived, and so never saved. */
export interface LiveStores {
  moment: StoreApi<{ nowMs: number; isForeground: boolean }>;
  locale: StoreApi<{ region: Region; wording: Wording }>;
  orbit: StoreApi<{ ephemeris: Ephemeris; refreshFailed: boolean }>;
  location: StoreApi<{ lastFixFailed: boolean }>;
  forecast: StoreApi<Forecast | null>;
  alertStatus: StoreApi<AlertStatus>;
}

export function createLiveStores(
  saved: SavedStores,
  { clock, lifecycle, readRegion }: Pick<Services, 'clock' | 'lifecycle' | 'readRegion'>,
): LiveStores {
  const region = readRegion();
  const ephemeris = chooseEphemeris(
    saved.elements.getState(),
    saved.trajectory.getState().trajectory,
  );
  const storeOf = <T>(state: NoInfer<T>): StoreApi<T> => createStore<T>(() => state);
  return {
    moment: storeOf({ nowMs: clock.nowMs(), isForeground: lifecycle.isForeground() }),
    locale: storeOf({ region, wording: wordingFor(region) }),
    orbit: storeOf({ ephemeris, refreshFailed: false }),
    location: storeOf({ lastFixFailed: false }),
    forecast: storeOf(null),
    alertStatus: storeOf({
      permission: 'unread',
      hasExactTiming: true,
      plan: [],
      schedulingFailed: false,
    }),
  };
}

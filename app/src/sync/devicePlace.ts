import type { Coordinates } from '@sighting/core';

import { nameOf } from '../model/places/nearbyCities';
import { atPrecision, DEVICE_PLACE_ID, distanceKm, type Place } from '../model/places/place';
import { findPlace } from '../model/places/placeList';
import type { Precision } from '../model/settings';
import type { Services } from '../services/services';
import type { AppData } from '../state/appData';
import { removePlace, savePlace } from '../state/places';

type LocationServices = Pick<Services, 'location' | 'clock'>;

/** A shorter move shifts no sighting by as much as a second. */
const NEGLIGIBLE_MOVE_KM = 1;

/** Brings the device's place up to date, without prompting. False if there is no fix. */
export async function renewDevicePlace(
  data: AppData,
  { location, clock }: LocationServices,
): Promise<boolean> {
  const exactFix = await location.currentFix();
  data.location.setState({ lastFixFailed: !exactFix });
  if (!exactFix) return false;

  const fix = atPrecision(exactFix, data.settings.getState().precision);
  const held = devicePlaceOf(data);
  const isUnchanged =
    held?.timeZone === data.locale.getState().region.timeZone &&
    distanceKm(held, fix) < NEGLIGIBLE_MOVE_KM;
  if (!isUnchanged) savePlace(data, devicePlaceAt(data, fix, clock.nowMs()));
  return true;
}

/** Asks for permission, and makes the device's place the active one. */
export async function switchToDevicePlace(
  data: AppData,
  services: LocationServices,
): Promise<'done' | 'denied' | 'noFix'> {
  const { activeId } = data.places.getState();
  if ((await services.location.permission.request()) !== 'granted') return 'denied';
  if (!(await renewDevicePlace(data, services))) return 'noFix';
  // A place chosen while the fix was awaited stays.
  if (data.places.getState().activeId === activeId)
    data.places.setState({ activeId: DEVICE_PLACE_ID });
  return 'done';
}

/** False, with nothing deleted, if it is the last place and the device's location cannot take over. */
export async function deletePlace(
  data: AppData,
  services: LocationServices,
  placeId: string,
): Promise<boolean> {
  const isLast = data.places.getState().places.length === 1;
  if (isLast && !(await renewDevicePlace(data, services))) return false;
  removePlace(data, placeId);
  return true;
}

/** With rounded precision, the exact fix is not even kept. */
export function setPrecision(data: AppData, precision: Precision): void {
  data.settings.setState({ precision });
  const held = devicePlaceOf(data);
  if (!held) return;
  const point = atPrecision(held, precision);
  savePlace(data, { ...point, name: nameOf(point) });
}

function devicePlaceOf({ places }: AppData): Place | null {
  return findPlace(places.getState().places, DEVICE_PLACE_ID);
}

function devicePlaceAt({ locale }: AppData, { lat, lon }: Coordinates, nowMs: number): Place {
  return {
    id: DEVICE_PLACE_ID,
    name: nameOf({ lat, lon }),
    lat,
    lon,
    timeZone: locale.getState().region.timeZone,
    isDevice: true,
    createdAt: new Date(nowMs).toISOString(),
  };
}

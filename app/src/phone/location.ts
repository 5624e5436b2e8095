import { MINUTE_MS, type Coordinates } from '@sighting/core';
import * as Location from 'expo-location';
import pTimeout from 'p-timeout';

import type { DeviceLocation } from '../services/sensors';
import { permissionFrom } from './permission';

const FIX_TIMEOUT_MS = 12_000;
const RECENT_FIX_MS = 10 * MINUTE_MS;

const permission = permissionFrom(
  Location.getForegroundPermissionsAsync,
  Location.requestForegroundPermissionsAsync,
);

export const location: DeviceLocation = {
  permission,
  async currentFix() {
    if ((await permission.status()) !== 'granted') return null;
    // It also rejects when location is switched off for the whole phone.
    return pTimeout(findFix(), { milliseconds: FIX_TIMEOUT_MS }).catch(() => null);
  },
};

async function findFix(): Promise<Coordinates> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lon: coords.longitude };
}

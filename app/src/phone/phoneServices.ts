import AsyncStorage from '@react-native-async-storage/async-storage';
import { nativeApplicationVersion } from 'expo-application';

import { backendServices } from '../backend/backendServices';
import bundledElements from '../data/elements.generated.json';
import type { Services } from '../services/services';
import { phoneAlerts } from './alerts';
import { AttitudeSensor } from './AttitudeSensor';
import { cameraPermission, CameraPreview } from './camera';
import { compass } from './compass';
import { feedback } from './feedback';
import { KeepAwake } from './KeepAwake';
import { lifecycle } from './lifecycle';
import { location } from './location';
import { mapboxMap } from './mapbox/mapboxMap';
import { clearPictureCache, Picture } from './Picture';
import { PLATFORM } from './platform';
import { pushToken } from './pushToken';
import { readRegion } from './region';
import { StreamPlayer } from './stream/StreamPlayer';
import { systemUi } from './systemUi';

export function phoneServices(backendUrl: string): Services {
  const TileMap = mapboxMap(process.env.EXPO_PUBLIC_MAPBOX_TOKEN);
  return {
    ...backendServices(backendUrl, pushToken),
    bundledElements,
    app: { platform: PLATFORM, version: nativeApplicationVersion ?? '' },
    clock: { nowMs: Date.now },
    storage: AsyncStorage,
    lifecycle,
    readRegion,
    systemUi,
    feedback,
    location,
    compass,
    cameraPermission,
    alerts: phoneAlerts(),
    views: { AttitudeSensor, CameraPreview, KeepAwake, Picture, StreamPlayer, TileMap },
    clearPictureCache,
  };
}

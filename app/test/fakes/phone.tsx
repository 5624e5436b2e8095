import { JANUARY_ELEMENTS } from '@sighting/core/test/examples';
import { useEffect } from 'react';
import { Platform, View } from 'react-native';

import { aRegion, fetchedAtEpoch } from '../builders';
import { fakeAlerts } from './alerts';
import { fakeBackend } from './backend';
import { emitter } from './emitter';
import { fakePermission } from './permission';
import { fakeStorage } from './storage';

const MONTREAL = { lat: 45.5088, lon: -73.5878 };

/** The app's services, and the handles by which a test plays the world. */
export function fakePhone({ saved = {}, region = {}, elements = JANUARY_ELEMENTS } = {}) {
  const foreground = emitter();
  const compassQuality = emitter();
  const done = () => jest.fn(async () => {});

  const phone = {
    ...fakeBackend(elements),
    region: aRegion(region),
    fix: MONTREAL,
    foreground,
    compassQuality,
    sensorReadings: emitter(),

    app: { platform: Platform.OS, version: '1.0.0' },
    bundledElements: fetchedAtEpoch(elements),
    clock: { nowMs: () => Date.now() },
    storage: fakeStorage(saved),
    lifecycle: {
      isForeground: () => true,
      onForegroundChange: foreground.subscribe,
      onUncaughtError: emitter().subscribe,
    },
    readRegion: () => ({ ...phone.region }),
    systemUi: {
      confirm: jest.fn(async () => true),
      share: done(),
      addToCalendar: done(),
      openUrl: done(),
      openAppSettings: done(),
    },
    feedback: { hapticTap: jest.fn(), announce: jest.fn() },
    location: {
      permission: fakePermission(),
      currentFix: async () => (phone.location.permission.current === 'granted' ? phone.fix : null),
    },
    compass: { watchQuality: compassQuality.subscribe },
    cameraPermission: fakePermission(),
    alerts: fakeAlerts(),
    clearPictureCache: done(),
    views: {
      AttitudeSensor,
      StreamPlayer,
      CameraPreview: () => <View testID="camera" />,
      KeepAwake: () => <View testID="keep-awake" />,
      Picture: ({ url }) => <View testID={url} />,
      TileMap: null,
    },
  };

  function AttitudeSensor({ attitude }) {
    useEffect(() => phone.sensorReadings.subscribe((reading) => attitude.set(reading)), [attitude]);
    return <View testID="sensor" />;
  }

  function StreamPlayer({ onStatus }) {
    useEffect(() => onStatus(phone.server.isReachable ? 'playing' : 'failed'), [onStatus]);
    return <View testID="player" />;
  }

  return phone;
}

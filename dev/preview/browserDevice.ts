import AsyncStorage from '@react-native-async-storage/async-storage';
import appPackage from '@sighting/app/package.json';
import type { BackendServices } from '@sighting/app/src/backend/backendServices';
import bundledElements from '@sighting/app/src/data/elements.generated.json';
import { lifecycle } from '@sighting/app/src/phone/lifecycle';
import type { Permission, PermissionStatus } from '@sighting/app/src/services/sensors';
import type { Services } from '@sighting/app/src/services/services';
import type { Region, SystemUi } from '@sighting/app/src/services/system';
import type { Coordinates } from '@sighting/core';

import { ArrowKeySensor } from './ArrowKeySensor';
import { browserAlerts } from './browserAlerts';
import { NightSky, Picture, StillStream } from './drawnViews';

export function browserDevice(
  place: Coordinates,
  denied: string[],
): Omit<Services, keyof BackendServices> {
  function permission(name: string): Permission {
    const answer = (): Promise<PermissionStatus> =>
      Promise.resolve(denied.includes(name) ? 'denied' : 'granted');
    return { status: answer, request: answer };
  }

  return {
    bundledElements,
    app: { platform: 'android', version: appPackage.version },
    clock: { nowMs: Date.now },
    storage: AsyncStorage,
    lifecycle: { ...lifecycle, onUncaughtError: () => () => {} },
    readRegion,
    systemUi,
    feedback: { hapticTap() {}, announce() {} },
    location: {
      permission: permission('location'),
      currentFix: () => Promise.resolve(denied.includes('location') ? null : place),
    },
    compass: { watchQuality: () => () => {} },
    cameraPermission: permission('camera'),
    alerts: browserAlerts(permission('notifications')),
    views: {
      AttitudeSensor: ArrowKeySensor,
      CameraPreview: NightSky,
      KeepAwake: () => null,
      Picture,
      StreamPlayer: StillStream,
      TileMap: null,
    },
    clearPictureCache: () => Promise.resolve(),
  };
}

function readRegion(): Region {
  const { timeZone, hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTags: [...navigator.languages],
    timeZone,
    uses24HourClock: !hour12,
    usesMiles: navigator.language === 'en-US',
  };
}

const show = (text: string): Promise<void> => Promise.resolve(alert(text));

const systemUi: SystemUi = {
  confirm: ({ title, message }) => Promise.resolve(confirm(`${title}\n\n${message}`)),
  share: show,
  addToCalendar: (event) => show(Object.values(event).join('\n')),
  openUrl: (url) => show(`A phone would open ${url}`),
  openAppSettings: () => show("A phone would open the app's settings."),
};

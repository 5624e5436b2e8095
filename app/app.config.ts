// Lets this file import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';
import { LANGUAGES } from './src/i18n/languages';
import { TEXTS } from './src/i18n/texts';
import { DARK } from './src/ui/palettes';

const APP_ID = process.env.APP_ID ?? 'app.spacestationsighting';
const easProfile = process.env.EAS_BUILD_PROFILE;
const mapboxToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;

const isRelease = easProfile ? easProfile !== 'development' : process.env.NODE_ENV === 'production';
if (isRelease && !/^https:\/\/\S+$/.test(process.env.EXPO_PUBLIC_BACKEND_URL ?? '')) {
  throw new Error('A release build needs EXPO_PUBLIC_BACKEND_URL to be an https address.');
}
if (mapboxToken && !mapboxToken.startsWith('pk.')) {
  throw new Error(
    'EXPO_PUBLIC_MAPBOX_TOKEN ships in the app, so it must be a public token (pk.…).',
  );
}

function permissionTexts({ permission }: typeof TEXTS.en): Record<string, string> {
  return {
    NSCameraUsageDescription: permission.camera,
    NSLocationWhenInUseUsageDescription: permission.location,
    NSMotionUsageDescription: permission.motion,
    // Shown only before iOS 17.
    NSCalendarsUsageDescription: permission.calendar,
  };
}

/** Firebase would otherwise register with Google at first launch, before anyone has asked for news. */
const withoutPushAutoInit: ConfigPlugin = (base) =>
  withAndroidManifest(base, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return mod;
  });

const config: ExpoConfig = {
  name: TEXTS.en.app.name,
  slug: 'space-station-sighting',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: DARK.background,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: permissionTexts(TEXTS[language]) }]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: permissionTexts(TEXTS.en),
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: DARK.card,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // The template and the libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CALENDAR',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    '@rnmapbox/maps',
    'expo-background-task',
    // Built with Xcode 27, an app without the scene life cycle is stopped at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-calendar',
      { writeOnlyAccess: true, writeOnlyCalendarPermission: false, remindersPermission: false },
    ],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-localization', { supportedLocales: [...LANGUAGES] }],
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: DARK.station }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: DARK.background },
    ],
  ],
};

export default withoutPushAutoInit(config);

/** Reads what `expo prebuild` makes of app.config.ts, which takes neither platform's tools. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

const APP = join(__dirname, '..');
let copy;

function expo(command, env = {}) {
  const settings = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env };
  return execFileSync('npx', ['expo', ...command.split(' '), copy], {
    env: settings,
    stdio: 'pipe',
  });
}

const read = (path) => readFileSync(join(copy, path), 'utf8');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');

// In a copy, so that a developer's own native projects are left alone.
beforeAll(() => {
  mkdirSync(join(APP, '.expo'), { recursive: true });
  copy = mkdtempSync(join(APP, '.expo/prebuild-'));
  for (const path of [
    'app.config.ts',
    'package.json',
    'assets',
    'src/i18n',
    'src/ui/palettes.ts',
  ]) {
    cpSync(join(APP, path), join(copy, path), { recursive: true });
  }
  expo('prebuild --no-install');
});

afterAll(() => rmSync(copy, { recursive: true }));

test('iOS can ask for the camera, location while in use, motion and (before iOS 17) the calendar', () => {
  const texts = read('ios/SpaceStationSighting/Info.plist').match(
    /NS(?!LocalNetwork)\w+UsageDescription/g,
  );

  expect(texts.sort()).toEqual([
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
});

test("the development launcher's local-network text is taken out of release builds", () => {
  expect(read('ios/SpaceStationSighting.xcodeproj/project.pbxproj')).toContain(
    'Strip Local Network Keys for Release',
  );
});

test("no permission text is a library's stock sentence", () => {
  expect(read('ios/SpaceStationSighting/Info.plist')).not.toContain('Allow $(PRODUCT_NAME)');
});

test('permission texts are translated', () => {
  expect(read('ios/SpaceStationSighting/Supporting/de.lproj/InfoPlist.strings')).toMatch(
    /NSCameraUsageDescription.*Kamera/,
  );
});

test('iOS adopts the scene life cycle', () => {
  expect(read('ios/SpaceStationSighting/Info.plist')).toContain('UIApplicationSceneManifest');
});

test('alerts may be time-sensitive', () => {
  expect(read('ios/SpaceStationSighting/SpaceStationSighting.entitlements')).toContain(
    'usernotifications.time-sensitive',
  );
});

test('Android declares only what the app uses', () => {
  const declared = manifest()
    .match(/<uses-permission [^>]+>/g)
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => /permission\.(\w+)/.exec(tag)[1]);

  expect(declared.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test("Android's backup is off", () => {
  expect(manifest()).toContain('android:allowBackup="false"');
});

test('Firebase does not register by itself', () => {
  expect(manifest()).toContain('"firebase_messaging_auto_init_enabled" android:value="false"');
});

test.each([
  { NODE_ENV: 'production', EXPO_PUBLIC_BACKEND_URL: '' },
  { EAS_BUILD_PROFILE: 'preview', EXPO_PUBLIC_BACKEND_URL: 'http://backend.example' },
])('a release is refused with %j', (env) => {
  expect(() => expo('config', env)).toThrow('to be an https address');
});

test('a secret Mapbox token is refused', () => {
  expect(() => expo('config', { EXPO_PUBLIC_MAPBOX_TOKEN: 'sk.secret' })).toThrow(
    'must be a public token',
  );
});

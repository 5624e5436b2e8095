/** Exports both phone bundles as a release would, reports their size, and fails if either holds a stand-in. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { EXPO_ENV } from './expoEnv';

const APP = join(__dirname, '../../app');
const NOT_FOR_RELEASE = /^\/(dev|\w+\/test|node_modules\/(react-native-web|@sighting\/dev))\//;

// A Metro cache of its own, so that the made-up address below cannot get into a real build.
const TMPDIR = join(APP, '.expo/bundle-check');
mkdirSync(TMPDIR, { recursive: true });

execFileSync(
  'npx',
  ['expo', 'export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
  {
    cwd: APP,
    env: {
      ...process.env,
      ...EXPO_ENV,
      TMPDIR,
      EXPO_PUBLIC_BACKEND_URL: 'https://backend.example',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const platform of ['ios', 'android']) {
  const folder = join(APP, 'dist/_expo/static/js', platform);
  const bundle = join(
    folder,
    readdirSync(folder).find((name) => name.endsWith('.hbc'))!,
  );
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as { sources: string[] };

  if (!sources.includes('/app/index.ts'))
    throw new Error(`Cannot tell what the ${platform} bundle holds`);
  const strays = sources.filter((source) => NOT_FOR_RELEASE.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);

  console.log(
    `${platform}: ${(statSync(bundle).size / 1e6).toFixed(2)} MB of Hermes bytecode, with no stand-in.`,
  );
}

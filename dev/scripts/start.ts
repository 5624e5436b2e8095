/** Starts the backend, Metro for phones and the browser preview. When one ends, or on Ctrl-C, all do. */
import { join } from 'node:path';

import concurrently from 'concurrently';

const isOffline = process.argv.includes('--offline');
const expoEnv = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

const { result } = concurrently(
  [
    { name: 'backend', command: `tsx server/main.ts${isOffline ? ' --offline' : ''}` },
    { name: 'phone', command: 'expo start phone --dev-client --port 8081', env: expoEnv },
    { name: 'preview', command: 'expo start preview --web --port 8082', env: expoEnv },
  ],
  { cwd: join(__dirname, '..'), killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

result.catch(() => {
  process.exitCode = 1;
});

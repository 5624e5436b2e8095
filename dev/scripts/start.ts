/** Starts the backend, Metro for phones and the browser preview. When one ends, or on Ctrl-C, all do. */
import { join } from 'node:path';

import concurrently from 'concurrently';

import { EXPO_ENV } from './expoEnv';

const isOffline = process.argv.includes('--offline');

const { result } = concurrently(
  [
    { name: 'backend', command: `tsx server/main.ts${isOffline ? ' --offline' : ''}` },
    { name: 'phone', command: 'expo start phone --dev-client --port 8081', env: EXPO_ENV },
    { name: 'preview', command: 'expo start preview --web --port 8082', env: EXPO_ENV },
  ],
  { cwd: join(__dirname, '..'), killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

result.catch(() => {
  process.exitCode = 1;
});

/** Renews the elements that ship in the app, from the backend that this build will talk to. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { epochMsOf, newerElements } from '@sighting/core';

import { backendClient } from '../src/backend/client';
import { backendOrbitSource } from '../src/backend/orbitSource';
import bundled from '../src/data/elements.generated.json';

async function renewElements(): Promise<void> {
  const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL;
  if (!backendUrl) throw new Error('EXPO_PUBLIC_BACKEND_URL is not set');

  const offered = await backendOrbitSource(backendClient(backendUrl)).fetchElements();
  const elements = newerElements(bundled, offered);
  writeFileSync(join(__dirname, '../src/data/elements.generated.json'), JSON.stringify(elements));
  console.log(`The bundled elements are of ${new Date(epochMsOf(elements)).toISOString()}.`);
}

renewElements().catch((error: Error) => {
  console.error(`Could not renew the bundled elements: ${error.message}`);
  process.exitCode = 1;
});

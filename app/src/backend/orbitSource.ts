import { elementsRecordSchema, trajectorySchema } from '@sighting/core';
import type { KyInstance } from 'ky';

import type { OrbitSource } from '../services/backend';
import { readJson } from './client';

/** Not modified, and none yet. */
const NOTHING_NEW = [304, 404];

export function backendOrbitSource(client: KyInstance): OrbitSource {
  return {
    async fetchElements() {
      return readJson(await client.get('v1/satellites/25544/tles'), elementsRecordSchema);
    },

    async fetchTrajectory(heldEtag) {
      const response = await client.get('v1/satellites/25544/trajectory', {
        headers: heldEtag ? { 'if-none-match': heldEtag } : {},
        throwHttpErrors: (status) => !NOTHING_NEW.includes(status),
      });
      if (!response.ok) return null;
      return {
        trajectory: await readJson(response, trajectorySchema),
        etag: response.headers.get('etag'),
      };
    },
  };
}

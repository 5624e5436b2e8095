import { elementsRecordSchema, trajectorySchema } from '@sighting/core';
import type { KyInstance } from 'ky';

import type { OrbitSource } from '../services/backend';

/** Not modified, and none yet. */
const NOTHING_NEW = [304, 404];

/** ky's own timeout ends when the headers arrive, and this body is large enough to stall. */
const DOWNLOAD_TIMEOUT_MS = 30_000;

export function backendOrbitSource(client: KyInstance): OrbitSource {
  return {
    async fetchElements() {
      return elementsRecordSchema.parse(await client.get('v1/satellites/25544/tles').json());
    },

    async fetchTrajectory(heldEtag) {
      const response = await client.get('v1/satellites/25544/trajectory', {
        headers: heldEtag ? { 'if-none-match': heldEtag } : {},
        throwHttpErrors: (status) => !NOTHING_NEW.includes(status),
        signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
      });
      if (!response.ok) return null;
      return {
        trajectory: trajectorySchema.parse(await response.json()),
        etag: response.headers.get('etag'),
      };
    },
  };
}

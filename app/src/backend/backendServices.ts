import {
  articleSchema,
  bodyUrlOf,
  cloudForecastSchema,
  feedSchema,
  positionRecordSchema,
} from '@sighting/core';

import type { PushToken } from '../services/backend';
import type { Services } from '../services/services';
import { backendClient, readJson } from './client';
import { backendOrbitSource } from './orbitSource';
import { backendPushRegistrar } from './pushRegistrar';

export type BackendServices = Pick<
  Services,
  'orbitSource' | 'positionSource' | 'contentFeed' | 'cloudSource' | 'pushRegistrar' | 'diagnostics'
>;

/** The next position is asked for in 5 s, so a slow one is dropped and not retried. */
const POSITION_OPTIONS = { timeout: 4000, retry: 0 };

export function backendServices(backendUrl: string, pushToken: PushToken): BackendServices {
  const client = backendClient(backendUrl);
  return {
    orbitSource: backendOrbitSource(client),
    pushRegistrar: backendPushRegistrar(client, pushToken),
    positionSource: {
      fetchPosition: async () =>
        readJson(await client.get('v1/satellites/25544', POSITION_OPTIONS), positionRecordSchema),
    },
    contentFeed: {
      fetchFeed: async () => readJson(await client.get('v1/feed'), feedSchema),
      // ky wants a path without its leading slash.
      fetchArticle: async (postId) =>
        readJson(await client.get(bodyUrlOf(postId).slice(1)), articleSchema),
    },
    cloudSource: {
      fetchForecast: async (cell) =>
        readJson(await client.post('v1/clouds', { json: cell }), cloudForecastSchema),
    },
    diagnostics: {
      async send(diagnostic) {
        await client.post('v1/diagnostics', { json: diagnostic });
      },
    },
  };
}

import type { Config } from '@sighting/server/src/config';
import { migrate } from '@sighting/server/src/database/migrate';
import { importPosts } from '@sighting/server/src/feed/importPosts';
import { refreshElements } from '@sighting/server/src/orbit/refreshElements';
import { refreshTrajectory } from '@sighting/server/src/orbit/refreshTrajectory';
import { createServices, type Services } from '@sighting/server/src/services';

import { REPLAY_START_MS } from '../fakes/recordedElements';
import { createDatabaseIfMissing, dropDatabase, siblingDatabaseUrl } from './databases';
import { startStandIn } from './standIns/loopback';
import { replayUpstreams } from './standIns/upstreams';

/**
 * Stand-ins for the outside services, and a clock started on the date of the recorded elements.
 * Each run has a new database: replayed data must not mix with real data, nor with that of an
 * earlier run, whose clock got farther.
 */
export async function openReplayServices(config: Config): Promise<Services> {
  const databaseUrl = siblingDatabaseUrl(config.databaseUrl, `replay_${config.port}`);
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);

  const behindMs = Date.now() - REPLAY_START_MS;
  const now = (): number => Date.now() - behindMs;
  const standIn = await startStandIn(replayUpstreams(now));

  const services = createServices(
    {
      ...config,
      databaseUrl,
      upstreamUrls: standIn.urls,
      contact: 'https://replay.example',
      youtubeApiKey: null,
      apns: null,
      fcm: null,
    },
    now,
  );
  await migrate(services);
  // The jobs would do this too, but only after the first requests had found nothing.
  await Promise.all([
    refreshElements(services),
    refreshTrajectory(services),
    importPosts(services),
  ]);

  return {
    ...services,
    async close() {
      await Promise.all([services.close(), standIn.close()]);
      await dropDatabase(databaseUrl);
    },
  };
}

import { SECOND_MS } from '@sighting/core';
import type { Config } from '@sighting/server/src/config';
import { migrate } from '@sighting/server/src/database/migrate';
import { createLog, reasonOf } from '@sighting/server/src/log';
import { isFresh, refreshElements } from '@sighting/server/src/orbit/refreshElements';
import { loadElements } from '@sighting/server/src/orbit/store';
import { createServices, type Services } from '@sighting/server/src/services';

import { createDatabaseIfMissing } from './databases';

/** For each source. Without a network, the replay should not keep a developer waiting. */
const PATIENCE_MS = 4 * SECOND_MS;

/** The services as they are in production, or null if no fresh elements can be had. */
export async function openLiveServices(
  config: Config,
  now: () => number,
): Promise<Services | null> {
  await createDatabaseIfMissing(config.databaseUrl);
  const services = createServices(config, now);
  await migrate(services);

  const held = await loadElements(services.db);
  if (held && isFresh(held, now())) return services;

  try {
    await refreshElements({
      ...services,
      log: createLog('error'),
      fetchText: (url, request) => services.fetchText(url, { ...request, timeoutMs: PATIENCE_MS }),
    });
    return services;
  } catch (error) {
    console.log(`${reasonOf(error)}, so recorded ones are replayed.`);
    await services.close();
    return null;
  }
}

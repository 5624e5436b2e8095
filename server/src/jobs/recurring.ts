import { HOUR_MS, MINUTE_MS } from '@sighting/core';

import { deleteOldForecasts } from '../clouds/store';
import type { Ration } from '../database/turns';
import { deleteOldCounts } from '../diagnostics/store';
import { findLiveStream } from '../feed/findLiveStream';
import { importPosts } from '../feed/importPosts';
import { deleteOldPosts } from '../feed/store';
import { ELEMENTS_REFRESH, refreshElements } from '../orbit/refreshElements';
import { refreshTrajectory } from '../orbit/refreshTrajectory';
import { announceNews } from '../push/announceNews';
import type { Services } from '../services';
import { deleteFailedJobs } from './queue';

interface RecurringJob extends Ration {
  /** Retries follow within minutes. With one attempt, a failure waits for the next turn. */
  maxAttempts: number;
  run: (services: Services) => Promise<void>;
}

export const RECURRING_JOBS: RecurringJob[] = [
  { ...ELEMENTS_REFRESH, maxAttempts: 1, run: refreshElements },
  { name: 'refresh-trajectory', everyMs: 3 * HOUR_MS, maxAttempts: 4, run: refreshTrajectory },
  { name: 'refresh-news', everyMs: 15 * MINUTE_MS, maxAttempts: 1, run: refreshNews },
  { name: 'find-live-stream', everyMs: HOUR_MS, maxAttempts: 1, run: findLiveStream },
  { name: 'delete-old-rows', everyMs: HOUR_MS, maxAttempts: 1, run: deleteOldRows },
];

async function refreshNews(services: Services): Promise<void> {
  await importPosts(services);
  await announceNews(services);
}

async function deleteOldRows({ db, now }: Services): Promise<void> {
  await deleteOldForecasts(db, now());
  await deleteOldCounts(db, now());
  await deleteOldPosts(db);
  await deleteFailedJobs(db);
}

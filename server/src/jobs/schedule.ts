import { MINUTE_MS } from '@sighting/core';

import { inTransaction } from '../database/pool';
import { takeTurn } from '../database/turns';
import { repeat } from '../repeat';
import type { Services } from '../services';
import { freeAbandonedJobs, queueJob } from './queue';
import { RECURRING_JOBS } from './recurring';

/**
 * graphile-worker's own crontab is not used: it ends the process with an unhandled rejection if
 * the database is down when a job falls due. The result stops the schedule.
 */
export function startSchedule(services: Pick<Services, 'db' | 'log' | 'now'>): () => Promise<void> {
  return repeat(MINUTE_MS, () =>
    queueDueJobs(services).catch((err: unknown) => {
      services.log.error({ err }, 'Due jobs could not be queued');
    }),
  );
}

export async function queueDueJobs({ db, now }: Pick<Services, 'db' | 'now'>): Promise<void> {
  await freeAbandonedJobs(db);
  for (const job of RECURRING_JOBS) {
    await inTransaction(db, async (transaction) => {
      const isDue = await takeTurn(transaction, job, now());
      if (isDue) await queueJob(transaction, job.name, job.maxAttempts);
    });
  }
}

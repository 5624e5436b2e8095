import { z } from 'zod';

import type { Queryable } from '../database/pool';
import { noticeSchema, type Notice, type Platform } from './sender';

const BATCH_TOKENS = 500;

/** For a job that fails as a whole. With graphile-worker's back-off they span 80 minutes. */
const MAX_ATTEMPTS = 9;

/** Lower numbers run first, so a long fan-out does not hold up the recurring jobs at 0. */
const PRIORITY = 1;

export const batchSchema = z.object({
  notice: noticeSchema,
  keys: z.array(z.string()),
  /** How long these recipients have been put off by the push service so far. */
  waitedMs: z.number(),
});
export type Batch = z.infer<typeof batchSchema>;

export function batchJobName(platform: Platform): string {
  return `send-news-${platform}`;
}

/** PostgreSQL deals the tokens into jobs, so none passes through this process. */
export async function queueBatches(
  db: Queryable,
  platform: Platform,
  notice: Notice,
): Promise<void> {
  await db.query(
    `with keys as (
       select push_token_key(token) as key, row_number() over () - 1 as position
       from push_tokens where platform = $1
     ), batches as (
       select json_build_object('notice', $2::json, 'keys', json_agg(key), 'waitedMs', 0) as batch
       from keys group by position / $3
     )
     select count(*)
     from batches, graphile_worker.add_job($4, batch, max_attempts => $5, priority => $6)`,
    [platform, notice, BATCH_TOKENS, batchJobName(platform), MAX_ATTEMPTS, PRIORITY],
  );
}

export async function queueBatchAfter(
  db: Queryable,
  platform: Platform,
  batch: Batch,
  delayMs: number,
): Promise<void> {
  await db.query(
    `select from graphile_worker.add_job(
       $1, $2, run_at => now() + $3::interval, max_attempts => $4, priority => $5
     )`,
    [batchJobName(platform), batch, `${delayMs} milliseconds`, MAX_ATTEMPTS, PRIORITY],
  );
}

import type { Queryable } from '../database/pool';

/** Replaces a waiting job of the same name, so that they cannot pile up. */
export async function queueJob(db: Queryable, name: string, maxAttempts: number): Promise<void> {
  await db.query('select from graphile_worker.add_job($1, job_key => $1, max_attempts => $2)', [
    name,
    maxAttempts,
  ]);
}

/**
 * graphile-worker leaves a killed worker's job locked for four hours. Time-outs end each of ours
 * well within five minutes, and each is safe to run twice.
 */
export async function freeAbandonedJobs(db: Queryable): Promise<void> {
  await db.query(
    `select graphile_worker.force_unlock_workers(array(
       select locked_by from graphile_worker.jobs where locked_at < now() - interval '5 minutes'
     ))`,
  );
}

/** A job that has used all its attempts stays for a week, with its last error. */
export async function deleteFailedJobs(db: Queryable): Promise<void> {
  await db.query(
    `select from graphile_worker.complete_jobs(array(
       select id from graphile_worker.jobs
       where attempts >= max_attempts and run_at < now() - interval '7 days'
     ))`,
  );
}

import { join } from 'node:path';

import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { PG_MIGRATE_LOCK_ID, runner } from 'node-pg-migrate';

import { queueLogOf } from '../jobs/queueLog';
import type { Services } from '../services';

export async function migrate({ db, log }: Pick<Services, 'db' | 'log'>): Promise<void> {
  const client = await db.connect().catch((cause: unknown) => {
    throw new Error('No connection to PostgreSQL at DATABASE_URL', { cause });
  });
  try {
    // One lock for both steps: the job queue has none, and replicas may start together.
    await client.query('select pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);
    await migrateJobQueue({ pgPool: db, logger: queueLogOf(log) });
    await runner({
      dbClient: client,
      dir: join(__dirname, '../../migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      noLock: true,
      log: (message) => log.debug(message),
    });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}

import { Pool, type ClientBase } from 'pg';
import type { Logger } from 'pino';

import { MINUTE_MS, SECOND_MS } from '@sighting/core';

import type { Config } from '../config';

/** The pool, or a transaction. */
export type Queryable = Pick<ClientBase, 'query'>;

/** Beside one for each job that runs at a time. */
const SHARED_CONNECTIONS = 6;

export function createPool({ databaseUrl, jobConcurrency }: Config, log: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: jobConcurrency + SHARED_CONNECTIONS,
    connectionTimeoutMillis: 10 * SECOND_MS,
    query_timeout: 2 * MINUTE_MS,
  });

  // Unheard, the loss of a connection, idle or in use, would end the process.
  function noteLoss(err: Error): void {
    log.warn({ err }, 'A database connection was lost');
  }
  pool.on('error', noteLoss);
  pool.on('connect', (client) => client.on('error', noteLoss));
  return pool;
}

export async function inTransaction<T>(
  pool: Pool,
  work: (transaction: Queryable) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const result = await work(client);
    await client.query('commit');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, and works on a broken one too.
    client.release(true);
    throw error;
  }
}

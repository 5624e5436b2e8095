import { test } from 'node:test';

import { expect } from 'expect';

import { HOUR_MS } from '@sighting/core';

import { administer, dropDatabase } from '../../dev/server/databases';
import { readConfig } from '../src/config';
import { migrate } from '../src/database/migrate';
import { queueJob } from '../src/jobs/queue';
import { startSchedule } from '../src/jobs/schedule';
import { startWorkers } from '../src/jobs/workers';
import { refreshElements } from '../src/orbit/refreshElements';
import { createServices } from '../src/services';
import { createScratchDatabase } from './database';
import { startServer } from './testServer';
import { waitFor } from './waitFor';

/** Cuts every connection to the server's database, and refuses new ones until `during` is done. */
async function withDatabaseDown(server, during) {
  await administer(server.settings.DATABASE_URL, async (client, name) => {
    await client.query(`alter database "${name}" allow_connections false`);
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
      [name],
    );
    try {
      await waitFor(() => server.db.totalCount === 0);
      await during();
    } finally {
      await client.query(`alter database "${name}" allow_connections true`);
    }
  });
}

test('replicas that start together on an empty database all come up', async (t) => {
  const config = readConfig({ DATABASE_URL: await createScratchDatabase() });
  const replicas = Array.from({ length: 4 }, () => createServices(config, Date.now));
  t.after(async () => {
    await Promise.all(replicas.map((replica) => replica.close()));
    await dropDatabase(config.databaseUrl);
  });

  const results = await Promise.allSettled(replicas.map(migrate));

  expect(results).toMatchObject(replicas.map(() => ({ status: 'fulfilled' })));
});

test('a running replica picks up the elements that another one fetched', async (t) => {
  const server = await startServer(t);
  const status = async () => (await server.get('/v1/satellites/25544')).statusCode;
  expect(await status()).toBe(503);

  await refreshElements(server.services);

  await waitFor(async () => (await status()) === 200);
});

test('the orbit and the feed are served while the database is down', async (t) => {
  const server = await startServer(t);
  await server.runJobs();
  await server.get('/health');

  await withDatabaseDown(server, async () => {
    await waitFor(async () => (await server.get('/health')).json().database === 'down');
    server.clock.nowMs += HOUR_MS;

    for (const path of [
      '/health',
      '/v1/satellites/25544',
      '/v1/satellites/25544/tles',
      '/v1/feed',
    ]) {
      expect((await server.get(path)).statusCode).toBe(200);
    }
  });
});

test('the schedule reports a database that is down, and does not throw', async (t) => {
  const server = await startServer(t);

  await withDatabaseDown(server, async () => {
    const stopSchedule = startSchedule(server.services);
    await stopSchedule();
  });

  expect(server.errorLogText()).toContain('Due jobs could not be queued');
});

test('a worker that loses the database in mid-job is replaced', async (t) => {
  const server = await startServer(t, { JOB_CONCURRENCY: '1' });
  // graphile-worker prints the exit of a worker.
  t.mock.method(console, 'trace', () => {});
  let finishDownload;
  server.answers.trajectory = () => new Promise((resolve) => (finishDownload = resolve));
  await queueJob(server.db, 'refresh-trajectory', 1);
  const stopWorkers = startWorkers(server.services);
  await waitFor(() => finishDownload);

  await withDatabaseDown(server, async () => {
    finishDownload({ status: 500 });
    await waitFor(() => server.errorLogText().includes('Worker exited'));
  });
  await queueJob(server.db, 'refresh-elements', 1);

  await waitFor(() => server.requests.celestrak.length > 0).finally(stopWorkers);
  expect((await server.get('/health')).statusCode).toBe(200);
});

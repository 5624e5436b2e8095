import { test } from 'node:test';

import { expect } from 'expect';

import { HOUR_MS } from '@sighting/core';

import { feedOf } from './articles';
import { addPhones, storedTokens } from './database';
import { spawnServer } from './serverProcess';
import { startServer } from './testServer';
import { waitFor } from './waitFor';

const MAIN = 'server/src/main.ts';

/** The production entry point, on the test server's database and stand-ins. */
function spawnReplica(t, server, changes) {
  const replica = spawnServer(MAIN, { ...server.settings, ...changes }, server.apns.certificate);
  t.after(() => replica.stop('SIGKILL'));
  return replica;
}

test('a wrong setting stops the start with one line that names it', async (t) => {
  const replica = spawnReplica(t, await startServer(t), { PORT: 'eighty' });

  expect(await replica.exitCode).toBe(1);
  expect(replica.output()).toMatch(/^The server cannot start\. PORT must be .*\n$/);
});

test("without a platform's credentials, the server runs and says so once", async (t) => {
  const replica = spawnReplica(t, await startServer(t), { FCM_SERVICE_ACCOUNT: '' });

  const reply = await fetch(`${await replica.origin()}/v1/feed`);
  await replica.stop();

  expect(reply.status).toBe(200);
  expect(replica.output().match(/Android gets no news notices/g)).toHaveLength(1);
});

test('asked to stop, the server first finishes the request in hand', async (t) => {
  const server = await startServer(t);
  const replica = spawnReplica(t, server);
  const answer = server.answers.met;
  server.answers.met = async (request) => {
    replica.stop();
    await waitFor(() => replica.output().includes('Shutting down'));
    return answer(request);
  };

  const reply = await fetch(`${await replica.origin()}/v1/clouds`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ lat: 0, lon: 0 }),
  });

  expect(reply.status).toBe(200);
  expect(await replica.exitCode).toBe(0);
});

test('a worker killed in mid-send loses nobody', async (t) => {
  const server = await startServer(t);
  const { apns, db } = server;
  await addPhones(db, 'ios', 1200);
  server.clock.nowMs = Date.now() - HOUR_MS;
  server.answers.blog = feedOf({ title: 'First import', publishedMs: server.clock.nowMs });
  await server.runJobs();
  server.answers.blog = feedOf({ title: 'News', publishedMs: Date.now() });

  apns.answer = () => (apns.received.length < 100 ? null : new Promise(() => {}));
  const doomed = spawnReplica(t, server);
  await waitFor(() => apns.received.length >= 100);
  await doomed.stop('SIGKILL');
  expect(apns.received.length).toBeLessThan(1200);

  // Six minutes pass, which is far from the four hours after which graphile-worker frees a job.
  await db.query(
    `update graphile_worker._private_jobs set locked_at = locked_at - interval '6 min'`,
  );
  apns.answer = () => null;
  spawnReplica(t, server);
  const unsent = `select from graphile_worker.jobs where task_identifier = 'send-news-ios'`;
  await waitFor(async () => (await db.query(unsent)).rowCount === 0);

  expect(new Set(apns.received.map(({ token }) => token))).toEqual(new Set(await storedTokens(db)));
});

import { after } from 'node:test';

import { runOnce } from 'graphile-worker';

import { REPLAY_START_MS } from '../../dev/fakes/recordedElements';
import { dropDatabase } from '../../dev/server/databases';
import { buildApp } from '../src/app';
import { readConfig } from '../src/config';
import { migrate } from '../src/database/migrate';
import { queueLogOf } from '../src/jobs/queueLog';
import { queueDueJobs } from '../src/jobs/schedule';
import { taskListOf } from '../src/jobs/workers';
import { createLog } from '../src/log';
import { createServices } from '../src/services';
import { createScratchDatabase } from './database';
import { startSurroundings } from './surroundings';

/** One database serves a test file, and is emptied for each test. */
let databaseUrl;
after(() => databaseUrl && dropDatabase(databaseUrl));

/** The server among stand-ins, with an empty database and a clock that stands still. */
export async function startServer(t, extraSettings = {}) {
  databaseUrl ??= await createScratchDatabase();
  const clock = { nowMs: REPLAY_START_MS };
  const now = () => clock.nowMs;

  const surroundings = await startSurroundings(databaseUrl, now);
  const settings = { ...surroundings.settings, ...extraSettings };
  const config = readConfig(settings);
  if (config.apns) config.apns.ca = [surroundings.apns.certificate];

  const logLines = [];
  const log = createLog('trace', { write: (line) => logLines.push(line) });
  const services = createServices(config, now, log);
  const { db } = services;
  await migrate(services);
  await emptyTables(db);

  let app;
  t.after(async () => {
    await (await app)?.close();
    await services.close();
    await surroundings.close();
  });

  const openApp = () => (app ??= buildApp(services));
  const inject = async (request) => (await openApp()).inject(request);

  /** Moves the clock, runs the jobs then due, and restarts the app so that it sees their work. */
  async function runJobs({ afterMs = 0 } = {}) {
    clock.nowMs += afterMs;
    await queueDueJobs(services);
    await runOnce(
      { pgPool: db, logger: queueLogOf(log), noHandleSignals: true },
      taskListOf(services),
    );
    await (await app)?.close();
    app = undefined;
  }

  return {
    ...surroundings,
    services,
    settings,
    db,
    clock,
    runJobs,
    listen: async () => (await openApp()).listen({ host: '127.0.0.1', port: 0 }),
    inject,
    get: (url, headers) => inject({ url, headers }),
    post: (url, body) => inject({ method: 'POST', url, body }),
    logText: () => logLines.join(''),
    errorLogText: () => logLines.filter((line) => JSON.parse(line).level >= 50).join(''),
  };
}

async function emptyTables(db) {
  const { rows } = await db.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'migrations'`,
  );
  await db.query(rows.map(({ tablename }) => `delete from ${tablename}`).join(';'));
  await db.query(
    'select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
  );
}

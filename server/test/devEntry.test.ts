import { test } from 'node:test';

import { expect } from 'expect';

import { DAY_MS, HOUR_MS } from '@sighting/core';

import { RECORDED_ELEMENTS, REPLAY_START_MS } from '../../dev/fakes/recordedElements';
import { SAMPLE_ARTICLES } from '../../dev/fakes/sampleArticles';
import { dropDatabase } from '../../dev/server/databases';
import { openLiveServices } from '../../dev/server/live';
import { openReplayServices } from '../../dev/server/replay';
import { readConfig } from '../src/config';
import { scratchDatabaseUrl } from './database';
import { spawnServer } from './serverProcess';
import { startUpstreams } from './upstreams';

/** Settings for a database that does not exist yet, with stand-ins as the "real" services. */
async function setUp(t) {
  const upstreams = await startUpstreams(() => REPLAY_START_MS);
  const settings = { ...upstreams.settings, DATABASE_URL: scratchDatabaseUrl() };
  const config = readConfig({ ...settings, LOG_LEVEL: 'silent' });
  t.mock.method(console, 'log', () => {});
  t.after(() => Promise.all([upstreams.close(), dropDatabase(settings.DATABASE_URL)]));

  async function startsLiveAt(nowMs) {
    const services = await openLiveServices(config, () => nowMs);
    await services?.close();
    return services !== null;
  }
  return { ...upstreams, settings, config, startsLiveAt };
}

function spawnOffline(t, settings) {
  const server = spawnServer('dev/server/main.ts --offline', settings);
  t.after(() => server.stop());
  const request = async (path, options) => fetch((await server.origin()) + path, options);
  return { ...server, request, json: async (path) => (await request(path)).json() };
}

test('an offline replay', async (t) => {
  const { settings, requests } = await setUp(t);
  const server = spawnOffline(t, settings);

  await t.test('has its data from the first request on', async () => {
    expect(await server.json('/v1/satellites/25544/tles')).toMatchObject(RECORDED_ELEMENTS);
    expect((await server.json('/v1/satellites/25544/trajectory')).xKm).toHaveLength(5401);
    expect((await server.json('/v1/feed')).posts).toHaveLength(SAMPLE_ARTICLES.length);
  });

  await t.test('tells the time on the date of the recorded elements', async () => {
    const { nowMs, isReplay } = await server.json('/dev/clock');

    expect(isReplay).toBe(true);
    expect(Math.floor(nowMs / HOUR_MS)).toBe(Math.floor(REPLAY_START_MS / HOUR_MS));
  });

  await t.test('lets a browser use DELETE and ETags', async () => {
    const { headers } = await server.request('/v1/push-tokens', {
      method: 'OPTIONS',
      headers: {
        origin: 'http://preview.example',
        'access-control-request-method': 'DELETE',
        'access-control-request-headers': 'if-none-match',
      },
    });

    expect(Object.fromEntries(headers)).toMatchObject({
      'access-control-allow-methods': expect.stringContaining('DELETE'),
      'access-control-allow-headers': 'if-none-match',
      'access-control-expose-headers': 'etag',
    });
  });

  await t.test('lets a browser read the position', async () => {
    const { headers } = await server.request('/v1/satellites/25544');

    expect(headers.get('access-control-allow-origin')).toBe('*');
  });

  await t.test('starts again after it was killed', async (t) => {
    await server.stop('SIGKILL');

    expect(await spawnOffline(t, settings).json('/health')).toMatchObject({ status: 'ok' });
  });

  await t.test('has called none of the outside services', () => {
    expect(Object.values(requests).flat()).toEqual([]);
  });
});

test('with no PostgreSQL, the entry says so in one line', async (t) => {
  const { settings } = await setUp(t);
  const DATABASE_URL = `postgres:///sighting?host=${__dirname}/no-socket-here`;

  const server = spawnOffline(t, { ...settings, DATABASE_URL });

  expect(await server.exitCode).toBe(1);
  expect(server.output()).toMatch(/^No connection to PostgreSQL.*\n$/);
});

test('fresh elements give the real sky, and a restart does not fetch them again', async (t) => {
  const { startsLiveAt, requests } = await setUp(t);

  expect(await startsLiveAt(REPLAY_START_MS)).toBe(true);
  expect(await startsLiveAt(REPLAY_START_MS + DAY_MS)).toBe(true);
  expect(requests.celestrak).toHaveLength(1);
});

test('old elements do not give the real sky', async (t) => {
  const { startsLiveAt } = await setUp(t);

  expect(await startsLiveAt(REPLAY_START_MS + 10 * DAY_MS)).toBe(false);
});

test("a replay's elements are never taken for real ones", async (t) => {
  const { startsLiveAt, answers, config } = await setUp(t);
  answers.celestrak = answers.satnogs = () => Promise.reject(new Error('No network'));
  const replay = await openReplayServices(config);
  t.after(replay.close);

  expect(await startsLiveAt(REPLAY_START_MS)).toBe(false);
});

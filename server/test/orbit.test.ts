import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { expect } from 'expect';

import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  orbitFromElements,
  SECOND_MS,
  stationPositionAt,
  trajectorySchema,
} from '@sighting/core';

import { RECORDED_ELEMENTS, REPLAY_START_MS } from '../../dev/fakes/recordedElements';
import { oemOf } from '../../dev/server/standIns/oem';
import { celestrakReply, satnogsReply } from '../../dev/server/standIns/upstreams';
import { refreshElements } from '../src/orbit/refreshElements';
import { startServer } from './testServer';

const POSITION = '/v1/satellites/25544';
const ELEMENTS = `${POSITION}/tles`;
const TRAJECTORY = `${POSITION}/trajectory`;

const OCTOBER_MS = 1792738861 * SECOND_MS;
const OCTOBER_ELEMENTS = {
  line1: '1 25544U 98067A   26294.04791053  .00009575  00000+0  18188-3 0  9996',
  line2: '2 25544  51.6327  37.2623 0006759 289.5321  70.4938 15.48967427591263',
};

function offerElements({ answers }, elements) {
  answers.celestrak = () => celestrakReply(elements);
  answers.satnogs = () => satnogsReply(elements);
}

function offerTrajectory({ answers }, issuedAtMs, elements = RECORDED_ELEMENTS) {
  const body = oemOf(elements, { fromMs: issuedAtMs, toMs: issuedAtMs + 2 * HOUR_MS });
  answers.trajectory = () => ({ body });
}

test('the position is the one that wheretheiss.at gave for the same elements', async (t) => {
  const server = await startServer(t);
  server.clock.nowMs = OCTOBER_MS;
  offerElements(server, OCTOBER_ELEMENTS);
  await server.runJobs();

  expect((await server.get(POSITION)).json()).toMatchObject({
    name: 'iss',
    id: 25544,
    latitude: expect.closeTo(-49.6347, 3),
    longitude: expect.closeTo(-178.6602, 3),
    altitude: expect.closeTo(432.08, 1),
    timestamp: 1792738861,
    units: 'kilometers',
  });
});

test('the shortcut gives the same position as the route', async (t) => {
  const server = await startServer(t);
  await server.runJobs();

  const reply = await fetch((await server.listen()) + POSITION);

  expect(await reply.json()).toEqual((await server.get(POSITION)).json());
});

test('the shortcut leaves it to the route to say that there is no position', async (t) => {
  const server = await startServer(t);

  expect((await fetch((await server.listen()) + POSITION)).status).toBe(503);
});

test('the position moves on with each second', async (t) => {
  const server = await startServer(t);
  await server.runJobs();
  const url = (await server.listen()) + POSITION;
  const before = await (await fetch(url)).json();

  server.clock.nowMs += SECOND_MS;
  const after = await (await fetch(url)).json();

  expect(after.timestamp).toBe(before.timestamp + 1);
  expect(after.longitude).not.toBe(before.longitude);
});

test('the position follows a newer trajectory where it differs from the elements', async (t) => {
  const server = await startServer(t);
  offerTrajectory(server, REPLAY_START_MS - HOUR_MS, OCTOBER_ELEMENTS);
  await server.runJobs();

  const planned = stationPositionAt(orbitFromElements(OCTOBER_ELEMENTS), REPLAY_START_MS);
  expect((await server.get(POSITION)).json().latitude).toBeCloseTo(planned.lat, 2);
});

test('the elements come with the time of their fetch, in seconds', async (t) => {
  const server = await startServer(t);
  await server.runJobs();

  expect((await server.get(ELEMENTS)).json()).toEqual({
    ...RECORDED_ELEMENTS,
    fetchedAt: REPLAY_START_MS / SECOND_MS,
  });
});

test("the health check gives the data's age", async (t) => {
  const server = await startServer(t);
  await server.runJobs();

  expect((await server.get('/health')).json()).toEqual({
    status: 'ok',
    database: 'up',
    elementsAgeS: 63538,
    trajectoryAgeS: 3600,
  });
});

for (const path of [POSITION, ELEMENTS, TRAJECTORY]) {
  test(`a CDN may cache ${path}`, async (t) => {
    const server = await startServer(t);
    await server.runJobs();

    expect((await server.get(path)).headers['cache-control']).toMatch(/^public, max-age=\d+$/);
  });
}

for (const path of [POSITION, ELEMENTS, '/health']) {
  test(`${path} is a 503 that no CDN keeps while there are no elements`, async (t) => {
    const server = await startServer(t);

    const reply = await server.get(path);

    expect([reply.statusCode, reply.headers['cache-control']]).toEqual([503, 'no-store']);
    expect(reply.json().message).toContain('no orbit elements');
  });

  test(`${path} is a 503 when elements just fetched are 40 days old`, async (t) => {
    const server = await startServer(t);
    await server.runJobs({ afterMs: 40 * DAY_MS });

    const reply = await server.get(path);

    expect(reply.statusCode).toBe(503);
    expect(reply.json().message).toContain('out of date');
  });
}

test('SatNOGS is the source when CelesTrak sends nonsense', async (t) => {
  const server = await startServer(t);
  server.answers.celestrak = () => ({ body: 'No GP data found' });
  await server.runJobs();

  expect((await server.get(ELEMENTS)).json()).toMatchObject(RECORDED_ELEMENTS);
});

test('SatNOGS is the source when CelesTrak is stuck on an old set', async (t) => {
  const server = await startServer(t);
  server.answers.celestrak = () => celestrakReply(OCTOBER_ELEMENTS);
  await server.runJobs();

  expect((await server.get(ELEMENTS)).json()).toMatchObject(RECORDED_ELEMENTS);
});

for (const [name, offered] of [
  ['older', OCTOBER_ELEMENTS],
  ['damaged', { ...RECORDED_ELEMENTS, line2: RECORDED_ELEMENTS.line2.slice(0, 60) }],
]) {
  test(`${name} elements leave the last good set`, async (t) => {
    const server = await startServer(t);
    await server.runJobs();

    offerElements(server, offered);
    await server.runJobs({ afterMs: 7 * HOUR_MS });

    expect(server.requests.celestrak).toHaveLength(2);
    expect((await server.get(ELEMENTS)).json()).toMatchObject(RECORDED_ELEMENTS);
  });
}

test('elements dated in the future do not shut out those of today', async (t) => {
  const server = await startServer(t);
  server.clock.nowMs = OCTOBER_MS;
  await server.runJobs();

  offerElements(server, OCTOBER_ELEMENTS);
  await server.runJobs({ afterMs: HOUR_MS });

  expect((await server.get(ELEMENTS)).json()).toMatchObject(OCTOBER_ELEMENTS);
});

test('CelesTrak is asked four times a day', async (t) => {
  const server = await startServer(t);

  for (let hour = 0; hour < 24; hour++) await server.runJobs({ afterMs: HOUR_MS });

  expect(server.requests.celestrak).toHaveLength(4);
});

test('of replicas that refresh together, one asks CelesTrak', async (t) => {
  const server = await startServer(t);

  await Promise.all(Array.from({ length: 5 }, () => refreshElements(server.services)));

  expect(server.requests.celestrak).toHaveLength(1);
});

test('even with no elements at all, CelesTrak is not asked twice in two hours', async (t) => {
  const server = await startServer(t);
  offerElements(server, { line1: '', line2: '' });
  await server.runJobs();

  await server.runJobs({ afterMs: 119 * MINUTE_MS });

  expect(server.requests.satnogs).toHaveLength(2);
  expect(server.requests.celestrak).toHaveLength(1);
});

for (const status of [301, 403]) {
  test(`after a ${status}, CelesTrak is left alone and the log tells a human`, async (t) => {
    const server = await startServer(t);
    server.answers.celestrak = () => ({ status, headers: { location: '/celestrak' } });
    await server.runJobs();

    await server.runJobs({ afterMs: 23 * HOUR_MS });

    expect(server.requests.celestrak).toHaveLength(1);
    expect(server.errorLogText()).toContain('CelesTrak refused');
  });
}

test('the trajectory is a 404 while there is none', async (t) => {
  const server = await startServer(t);

  expect((await server.get(TRAJECTORY)).statusCode).toBe(404);
});

test('the trajectory is compressed only for a client that accepts it', async (t) => {
  const server = await startServer(t);
  await server.runJobs();

  const plain = await server.get(TRAJECTORY, { 'accept-encoding': 'gzip;q=0' });
  const gzipped = await server.get(TRAJECTORY, { 'accept-encoding': 'br, gzip' });

  expect(gzipped.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'accept-encoding' });
  expect(JSON.parse(gunzipSync(gzipped.rawPayload))).toEqual(trajectorySchema.parse(plain.json()));
});

test("a phone's trajectory is not sent again until there is a new issue", async (t) => {
  const server = await startServer(t);
  await server.runJobs();
  const held = { 'if-none-match': (await server.get(TRAJECTORY)).headers.etag };

  await server.runJobs({ afterMs: 3 * HOUR_MS });
  expect((await server.get(TRAJECTORY, held)).statusCode).toBe(304);

  offerTrajectory(server, server.clock.nowMs);
  await server.runJobs({ afterMs: 3 * HOUR_MS });
  expect((await server.get(TRAJECTORY, held)).statusCode).toBe(200);
});

for (const [name, issuedAtMs] of [
  ['an older issue', REPLAY_START_MS - DAY_MS],
  ['an issue dated in the future', REPLAY_START_MS + 30 * DAY_MS],
]) {
  test(`${name} does not replace the trajectory`, async (t) => {
    const server = await startServer(t);
    await server.runJobs();

    offerTrajectory(server, issuedAtMs);
    await server.runJobs({ afterMs: 3 * HOUR_MS });

    expect(server.requests.trajectory.length).toBeGreaterThan(1);
    expect((await server.get(TRAJECTORY)).json().issuedAtMs).toBe(REPLAY_START_MS - HOUR_MS);
  });
}

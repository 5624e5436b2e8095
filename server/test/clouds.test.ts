import { test } from 'node:test';

import { expect } from 'expect';

import { cloudForecastSchema, HOUR_MS, MINUTE_MS } from '@sighting/core';

import { startServer } from './testServer';

const CLOUDS = '/v1/clouds';
const CELL = { lat: -45.25, lon: -173.75 };

test("a cell's cover comes from MET Norway", async (t) => {
  const server = await startServer(t);

  const { points } = cloudForecastSchema.parse((await server.post(CLOUDS, CELL)).json());

  expect(points[0].timeMs).toBe(server.clock.nowMs);
  expect(String(server.requests.met[0].query)).toBe('lat=-45.25&lon=-173.75');
});

test('anything finer than a cell is refused, and goes no farther', async (t) => {
  const server = await startServer(t);

  const reply = await server.post(CLOUDS, { lat: 45.5, lon: -73.6 });

  expect(reply.json()).toMatchObject({ statusCode: 400, message: expect.stringContaining('0.25') });
  expect(server.requests.met).toEqual([]);
});

test('phones that ask about one cell together cause one request', async (t) => {
  const server = await startServer(t);

  await Promise.all(Array.from({ length: 10 }, () => server.post(CLOUDS, CELL)));

  expect(server.requests.met).toHaveLength(1);
});

test('a forecast is not asked for again before it expires, even after a restart', async (t) => {
  const server = await startServer(t);
  await server.post(CLOUDS, CELL);

  await server.runJobs({ afterMs: 29 * MINUTE_MS });
  await server.post(CLOUDS, CELL);

  expect(server.requests.met).toHaveLength(1);
});

test('an expired forecast is renewed by a conditional request', async (t) => {
  const server = await startServer(t);
  const first = await server.post(CLOUDS, CELL);

  server.clock.nowMs += 31 * MINUTE_MS;
  await server.post(CLOUDS, CELL);
  const renewed = await server.post(CLOUDS, CELL);

  const conditions = server.requests.met.map(({ headers }) => headers['if-modified-since']);
  expect(conditions).toEqual([undefined, 'Sat, 02 Jan 2027 22:00:00 GMT']);
  expect(renewed.json()).toEqual(first.json());
});

test('a rush of cells sends MET Norway at most 20 requests for that second', async (t) => {
  const server = await startServer(t);

  const replies = await Promise.all(
    Array.from({ length: 50 }, (_, lon) => server.post(CLOUDS, { lat: 0, lon })),
  );

  expect(server.requests.met.length).toBeLessThanOrEqual(20);
  expect(new Set(replies.map(({ statusCode }) => statusCode))).toEqual(new Set([200, 503]));
});

test('a 429 stops requests for every cell', async (t) => {
  const server = await startServer(t);
  server.answers.met = () => ({ status: 429 });
  await server.post(CLOUDS, CELL);

  server.clock.nowMs += 5 * MINUTE_MS;
  await server.post(CLOUDS, { lat: 0, lon: 0 });

  expect(server.requests.met).toHaveLength(1);
});

test('a 203 is a forecast, with a warning in the log', async (t) => {
  const server = await startServer(t);
  const answer = server.answers.met;
  server.answers.met = (request) => ({ ...answer(request), status: 203 });

  expect((await server.post(CLOUDS, CELL)).statusCode).toBe(200);
  expect(server.logText()).toContain('retiring');
});

test('while MET Norway fails, an expired forecast serves for some hours', async (t) => {
  const server = await startServer(t);
  await server.post(CLOUDS, CELL);
  server.answers.met = () => ({ status: 500 });

  await server.runJobs({ afterMs: 2 * HOUR_MS });
  expect((await server.post(CLOUDS, CELL)).statusCode).toBe(200);

  await server.runJobs({ afterMs: 5 * HOUR_MS });
  expect((await server.post(CLOUDS, CELL)).statusCode).toBe(503);
});

test('a damaged reply that quotes the cell is logged without it', async (t) => {
  const server = await startServer(t);
  server.answers.met = ({ query }) => ({ body: `${query} is unknown` });

  await server.post(CLOUDS, CELL);

  expect(server.errorLogText()).toContain('MET Norway gave no forecast');
  expect(server.logText()).not.toMatch(/-45\.25|-173\.75/);
});

test('a server that names no contact does not ask MET Norway', async (t) => {
  const server = await startServer(t, { CONTACT: '' });

  expect((await server.post(CLOUDS, CELL)).statusCode).toBe(503);
  expect(server.requests.met).toEqual([]);
});

import { test } from 'node:test';

import { expect } from 'expect';

import { DAY_MS } from '@sighting/core';

import { startServer } from './testServer';

const DIAGNOSTICS = '/v1/diagnostics';
const REPORT = { area: 'screen', errorType: 'TypeError', platform: 'ios', appVersion: '1.0.0' };

async function screenCounts({ db }) {
  const { rows } = await db.query(
    `select day::text, count::int from diagnostic_counts where area = 'screen' order by day`,
  );
  return rows;
}

test('reports are kept as a count for each day', async (t) => {
  const server = await startServer(t);

  await server.post(DIAGNOSTICS, REPORT);
  await server.post(DIAGNOSTICS, REPORT);
  server.clock.nowMs += DAY_MS;
  const reply = await server.post(DIAGNOSTICS, REPORT);

  expect(reply.statusCode).toBe(204);
  expect(await screenCounts(server)).toEqual([
    { day: '2027-01-02', count: 2 },
    { day: '2027-01-03', count: 1 },
  ]);
});

test('a report with anything more in it is refused', async (t) => {
  const server = await startServer(t);

  const reply = await server.post(DIAGNOSTICS, { ...REPORT, place: 'Cabin' });

  expect(reply.json()).toMatchObject({
    statusCode: 400,
    message: expect.stringContaining('place'),
  });
});

test('a day flooded with made-up versions takes no new row, and still counts the old', async (t) => {
  const server = await startServer(t);
  await server.post(DIAGNOSTICS, REPORT);
  await server.db.query(
    `insert into diagnostic_counts
     select '2027-01-02', 'alerts', 'Error', 'ios', generate_series(1, 2000)`,
  );

  await server.post(DIAGNOSTICS, { ...REPORT, appVersion: '9.9.9' });
  await server.post(DIAGNOSTICS, REPORT);

  expect(await screenCounts(server)).toEqual([{ day: '2027-01-02', count: 2 }]);
});

test('counts are deleted after 90 days', async (t) => {
  const server = await startServer(t);
  await server.post(DIAGNOSTICS, REPORT);

  await server.runJobs({ afterMs: 90 * DAY_MS });
  expect(await screenCounts(server)).toHaveLength(1);

  await server.runJobs({ afterMs: DAY_MS });
  expect(await screenCounts(server)).toEqual([]);
});

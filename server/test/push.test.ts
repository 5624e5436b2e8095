import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { test } from 'node:test';

import { expect } from 'expect';

import { bodyUrlOf, DAY_MS, HOUR_MS, MINUTE_MS } from '@sighting/core';

import { feedOf } from './articles';
import { addPhones, storedTokens } from './database';
import { fcmError, pemOf } from './pushServices';
import { startServer } from './testServer';

const TOKENS = '/v1/push-tokens';
const IPHONE = { platform: 'ios', token: 'ab'.repeat(32) };
const ANDROID = { platform: 'android', token: 'installation:rest-of_the.token' };

/** A server that has done its first import, so that a new post is news. */
async function startWithPhones(t, { ios = 0, android = 0 }, settings) {
  const server = await startServer(t, settings);
  await addPhones(server.db, 'ios', ios);
  await addPhones(server.db, 'android', android);
  await server.runJobs();
  return server;
}

async function publish(server, title, changes) {
  server.answers.blog = feedOf({ title, publishedMs: server.clock.nowMs, ...changes });
  await server.runJobs({ afterMs: 15 * MINUTE_MS });
}

function titlesSentBy({ fcm }) {
  return fcm.received.map(({ notification }) => notification.title);
}

/** Runs at once the jobs that were put off, and gives how long each had still to wait. */
async function skipWaits(server) {
  const { rows } = await server.db.query(
    `select id, date_part('epoch', run_at - created_at) * 1000 as "waitMs" from graphile_worker.jobs`,
  );
  await server.db.query('select graphile_worker.reschedule_jobs($1, run_at => now())', [
    rows.map(({ id }) => id),
  ]);
  await server.runJobs();
  return rows.map(({ waitMs }) => waitMs);
}

test('registering twice keeps the token and its platform once, and nothing else', async (t) => {
  const server = await startServer(t);

  await server.post(TOKENS, IPHONE);
  const again = await server.post(TOKENS, IPHONE);

  expect(again.statusCode).toBe(204);
  expect((await server.db.query('select * from push_tokens')).rows).toEqual([IPHONE]);
});

test('the longest token that the API allows can be stored', async (t) => {
  const server = await startServer(t);
  const token = randomBytes(3072).toString('base64url');

  await server.post(TOKENS, { platform: 'android', token });

  expect(await storedTokens(server.db)).toEqual([token]);
});

test('opting out, even twice, removes that token alone', async (t) => {
  const server = await startServer(t);
  await server.post(TOKENS, IPHONE);
  await server.post(TOKENS, ANDROID);

  await server.inject({ method: 'DELETE', url: TOKENS, body: IPHONE });
  const again = await server.inject({ method: 'DELETE', url: TOKENS, body: IPHONE });

  expect(again.statusCode).toBe(204);
  expect(await storedTokens(server.db)).toEqual([ANDROID.token]);
});

test('a new item in the feed reaches both push services as a notice that opens it', async (t) => {
  const server = await startWithPhones(t, {});
  await server.post(TOKENS, IPHONE);
  await server.post(TOKENS, ANDROID);

  await publish(server, 'A spacewalk begins');

  const [toIphone] = server.apns.received;
  const [toAndroid] = server.fcm.received;
  expect([toIphone.token, toAndroid.token]).toEqual([IPHONE.token, ANDROID.token]);
  for (const { postId } of [toIphone.payload.body, JSON.parse(toAndroid.data.body)]) {
    expect((await server.get(bodyUrlOf(postId))).json().title).toBe('A spacewalk begins');
  }
});

test('the first import sends no notice', async (t) => {
  const server = await startServer(t);
  await server.post(TOKENS, ANDROID);

  await publish(server, 'Just now');
  await server.runJobs({ afterMs: HOUR_MS });

  expect(titlesSentBy(server)).toEqual([]);
});

test('an old post that turns up in the feed is not news', async (t) => {
  const server = await startWithPhones(t, { android: 1 });

  await publish(server, 'Last week', { publishedMs: server.clock.nowMs - 7 * DAY_MS });

  expect(titlesSentBy(server)).toEqual([]);
});

test('a burst of posts gives one notice that day, and one of its last post the next', async (t) => {
  const server = await startWithPhones(t, { android: 1 });

  for (const title of ['Lift-off', 'Staging', 'In orbit']) await publish(server, title);
  await server.runJobs({ afterMs: 23 * HOUR_MS });
  expect(titlesSentBy(server)).toEqual(['Lift-off']);

  await server.runJobs({ afterMs: HOUR_MS });
  await server.runJobs({ afterMs: DAY_MS });
  expect(titlesSentBy(server)).toEqual(['Lift-off', 'In orbit']);
});

test('a post is announced only once', async (t) => {
  const server = await startWithPhones(t, { android: 1 });
  await publish(server, 'News');

  await server.runJobs({ afterMs: 25 * HOUR_MS });

  expect(titlesSentBy(server)).toEqual(['News']);
});

test("the longest post's notice fits in 4,096 bytes", async (t) => {
  const server = await startWithPhones(t, { ios: 1 });
  const text = '🚀'.repeat(2000);

  await publish(server, text, { blocks: [{ type: 'paragraph', text }] });

  expect(Buffer.byteLength(JSON.stringify(server.apns.received[0].payload))).toBeLessThan(4096);
});

test('across several batches, every phone gets the notice once', async (t) => {
  const server = await startWithPhones(t, { ios: 1001 });

  await publish(server, 'News');

  const reached = server.apns.received.map(({ token }) => token);
  expect(reached.sort()).toEqual((await storedTokens(server.db)).sort());
});

test('the token of an app that was removed is deleted', async (t) => {
  const server = await startWithPhones(t, { ios: 1, android: 1 });
  server.apns.answer = () => [410, 'Unregistered'];
  server.fcm.answer = () => fcmError(404, 'UNREGISTERED');

  await publish(server, 'News');

  expect(await storedTokens(server.db)).toEqual([]);
});

test('a bad token is deleted while the others get through', async (t) => {
  const server = await startWithPhones(t, { ios: 3 });
  const [bad, ...good] = await storedTokens(server.db);
  server.apns.answer = (token) => (token === bad ? [400, 'BadDeviceToken'] : null);

  await publish(server, 'News');

  expect(await storedTokens(server.db)).toEqual(good);
});

test("the wrong environment deletes no token, though a developer's gets through", async (t) => {
  const server = await startWithPhones(t, { ios: 3 });
  const [developers] = await storedTokens(server.db);
  server.apns.answer = (token) => (token === developers ? null : [400, 'BadDeviceToken']);

  await publish(server, 'News');

  expect(await storedTokens(server.db)).toHaveLength(3);
  expect(server.errorLogText()).toContain('BadDeviceToken');
});

for (const [name, value, reason] of [
  ['APNS_KEY', pemOf(generateKeyPairSync('ec', { namedCurve: 'P-256' })), 'InvalidProviderToken'],
  ['APNS_TOPIC', 'org.example.other', 'DeviceTokenNotForTopic'],
]) {
  test(`the wrong ${name} deletes no token, and is reported without one`, async (t) => {
    const server = await startWithPhones(t, { ios: 1 }, { [name]: value });
    const [token] = await storedTokens(server.db);

    await publish(server, 'News');

    expect(await storedTokens(server.db)).toEqual([token]);
    expect(server.errorLogText()).toContain(reason);
    expect(server.logText()).not.toContain(token);
  });
}

test('only the phone that was put off is tried again, after the wait that Apple asks', async (t) => {
  const server = await startWithPhones(t, { ios: 2 });
  const [late, prompt] = await storedTokens(server.db);
  server.apns.answer = (token) => (token === late ? [503, 'ServiceUnavailable'] : null);
  await publish(server, 'News');

  server.apns.answer = () => null;
  const [waitMs] = await skipWaits(server);

  expect(waitMs).toBeGreaterThanOrEqual(15 * MINUTE_MS);
  expect(server.apns.received.map(({ token }) => token)).toEqual([prompt, late]);
});

test('a service that stays down is given up after ever longer waits of an hour in all', async (t) => {
  const server = await startWithPhones(t, { android: 1 });
  server.fcm.answer = () => fcmError(503, 'UNAVAILABLE');
  await publish(server, 'News');

  const waitsMs = [];
  for (let round = 0; round < 12; round++) waitsMs.push(...(await skipWaits(server)));

  expect(waitsMs).toEqual(waitsMs.toSorted((a, b) => a - b));
  expect(waitsMs.reduce((sum, waitMs) => sum + waitMs)).toBeGreaterThanOrEqual(HOUR_MS);
  expect(server.errorLogText()).toContain('Notices were given up');
});

test('a phone that opts out while its notice waits does not get it', async (t) => {
  const server = await startWithPhones(t, {});
  await server.post(TOKENS, ANDROID);
  server.fcm.answer = () => fcmError(503);
  await publish(server, 'News');

  await server.inject({ method: 'DELETE', url: TOKENS, body: ANDROID });
  server.fcm.answer = () => null;

  expect(await skipWaits(server)).toHaveLength(1);
  expect(titlesSentBy(server)).toEqual([]);
});

test('a notice that has waited a day is dropped', async (t) => {
  const server = await startWithPhones(t, { android: 1 });
  server.fcm.answer = () => fcmError(503);
  await publish(server, 'News');

  server.clock.nowMs += DAY_MS;
  server.fcm.answer = () => null;

  expect(await skipWaits(server)).toHaveLength(1);
  expect(titlesSentBy(server)).toEqual([]);
});

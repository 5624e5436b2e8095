import { test } from 'node:test';

import { expect } from 'expect';

import { MINUTE_MS } from '@sighting/core';

import { startApns } from '../../test/pushServices';
import { readConfig } from '../config';
import { createApnsSender } from './apns';

const NOTICE = {
  title: 'Title',
  body: 'Summary',
  payload: { type: 'post', postId: 'abc' },
  expiresAtMs: 1_800_000_000_500,
};

async function send(t, answer) {
  const apns = Object.assign(await startApns(), { answer });
  const config = readConfig({ DATABASE_URL: 'postgres://unused', ...apns.settings });
  const sender = createApnsSender({ ...config.apns, ca: [apns.certificate] });
  t.after(() => sender.close().then(apns.close));

  const sendTo = await sender.prepare(NOTICE);
  return { apns, outcome: await sendTo('a1b2') };
}

test('a notice is silent, collapses, and has its data where expo-notifications reads it', async (t) => {
  const { apns } = await send(t, () => null);

  expect(apns.received).toEqual([
    {
      token: 'a1b2',
      headers: expect.objectContaining({
        'apns-push-type': 'alert',
        'apns-priority': '10',
        'apns-collapse-id': 'news',
        'apns-expiration': '1800000000',
      }),
      payload: {
        aps: { alert: { title: 'Title', body: 'Summary' }, 'interruption-level': 'passive' },
        body: { type: 'post', postId: 'abc' },
      },
    },
  ]);
});

test('the library does not retry by itself', async (t) => {
  const { apns } = await send(t, () => [503, 'ServiceUnavailable']);

  expect(apns.attempts).toBe(1);
});

test('a broken stream is retried', async (t) => {
  const { outcome } = await send(t, () => Promise.reject(new Error('Gone')));

  expect(outcome.type).toBe('retry');
});

for (const [status, reason, expected] of [
  [410, 'Unregistered', { type: 'unregistered' }],
  [410, 'ExpiredToken', { type: 'unregistered' }],
  [400, 'BadDeviceToken', { type: 'rejected' }],
  [400, 'DeviceTokenNotForTopic', { type: 'rejected' }],
  [400, 'BadTopic', { type: 'ourFault' }],
  [403, 'InvalidProviderToken', { type: 'ourFault' }],
  [413, 'PayloadTooLarge', { type: 'ourFault' }],
  [429, 'TooManyProviderTokenUpdates', { type: 'ourFault' }],
  [403, 'ExpiredProviderToken', { type: 'retry', afterMs: MINUTE_MS }],
  [429, 'TooManyRequests', { type: 'retry', afterMs: MINUTE_MS }],
  [500, 'InternalServerError', { type: 'retry', afterMs: 15 * MINUTE_MS }],
  [503, 'ServiceUnavailable', { type: 'retry', afterMs: 15 * MINUTE_MS }],
]) {
  test(`${status} ${reason} has the outcome "${expected.type}"`, async (t) => {
    const { outcome } = await send(t, () => [status, reason]);

    expect(outcome).toMatchObject(expected);
  });
}

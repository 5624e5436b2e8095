import { generateKeyPairSync } from 'node:crypto';
import { test } from 'node:test';

import { expect } from 'expect';

import { fcmError, pemOf, startFcm } from '../../test/pushServices';
import { createFcmSender } from './fcm';

const NOTICE = { title: 'Title', body: 'Summary', payload: { type: 'post', postId: 'abc' } };

async function send(t, answer, accountChanges) {
  const fcm = Object.assign(await startFcm(), { answer });
  t.after(fcm.close);
  const account = { ...JSON.parse(fcm.settings.FCM_SERVICE_ACCOUNT), ...accountChanges };
  const sender = createFcmSender({ url: fcm.settings.FCM_URL, account });

  const sendTo = await sender.prepare(NOTICE);
  return { fcm, outcome: await sendTo('id:rest') };
}

function withRetryAfter(seconds, reply) {
  return { ...reply, headers: { 'retry-after': seconds } };
}

test('a notice names its channel, collapses, and has its data as a JSON string', async (t) => {
  const { fcm } = await send(t, () => null);

  expect(fcm.received).toEqual([
    {
      token: 'id:rest',
      notification: { title: 'Title', body: 'Summary' },
      data: { body: '{"type":"post","postId":"abc"}' },
      android: {
        ttl: '86400s',
        collapse_key: 'news',
        notification: { channel_id: 'news', tag: 'news' },
      },
    },
  ]);
});

test('a key that Google does not know fails before any token is tried', async (t) => {
  const private_key = pemOf(generateKeyPairSync('rsa', { modulusLength: 2048 }));

  await expect(send(t, () => null, { private_key })).rejects.toThrow('invalid_grant');
});

test('a broken connection is retried', async (t) => {
  const { outcome } = await send(t, () => Promise.reject(new Error('Gone')));

  expect(outcome.type).toBe('retry');
});

for (const [name, reply, type, afterMs] of [
  ['UNREGISTERED', fcmError(404, 'UNREGISTERED'), 'unregistered'],
  ['a bare 404', { status: 404, body: '<html>Not found</html>' }, 'ourFault'],
  ['a bad token', fcmError(400, 'INVALID_ARGUMENT'), 'rejected'],
  ['a bad token field', fcmError(400, 'INVALID_ARGUMENT', 'message.token'), 'rejected'],
  ['a bad payload', fcmError(400, 'INVALID_ARGUMENT', 'message.data'), 'ourFault'],
  ['SENDER_ID_MISMATCH', fcmError(403, 'SENDER_ID_MISMATCH'), 'ourFault'],
  ['401', fcmError(401), 'ourFault'],
  ['QUOTA_EXCEEDED', fcmError(429, 'QUOTA_EXCEEDED'), 'retry', 60_000],
  ['500', fcmError(500, 'INTERNAL'), 'retry', 10_000],
  ['503 with a long Retry-After', withRetryAfter('120', fcmError(503)), 'retry', 120_000],
  ['503 with a short Retry-After', withRetryAfter('1', fcmError(503)), 'retry', 10_000],
]) {
  test(`${name} has the outcome "${type}"`, async (t) => {
    const { outcome } = await send(t, () => reply);

    expect([outcome.type, outcome.afterMs]).toEqual([type, afterMs]);
  });
}

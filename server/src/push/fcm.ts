import { JWT } from 'google-auth-library';
import { Pool } from 'undici';
import { z } from 'zod';

import { MINUTE_MS, NEWS_CHANNEL_ID, SECOND_MS } from '@sighting/core';

import { jsonText } from '../json';
import { reasonOf } from '../log';
import type { FcmSettings } from './credentials';
import { COLLAPSE_KEY, NOTICE_LIFE_MS, SEND_TIMEOUT_MS } from './sender';
import type { Notice, Outcome, PushSender } from './sender';

const MAX_REPLY_BYTES = 64 * 1024;
const SHORTEST_WAIT_MS = 10 * SECOND_MS;

const errorDetailSchema = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
});
const errorReplySchema = jsonText.pipe(
  z.object({ error: z.object({ details: z.array(errorDetailSchema) }) }),
);

export function createFcmSender({ url, account }: FcmSettings): PushSender {
  // FCM takes one request a phone, and `fetch` spends far more time and memory on each.
  const connections = new Pool(new URL(url).origin, {
    headersTimeout: SEND_TIMEOUT_MS,
    bodyTimeout: SEND_TIMEOUT_MS,
    maxResponseSize: MAX_REPLY_BYTES,
  });
  const credentials = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
    transporterOptions: {
      timeout: SEND_TIMEOUT_MS,
      // The library ignores the key file's token_uri.
      fetchImplementation: (_googleUrl, request) => fetch(account.token_uri, request),
    },
  });

  async function send(message: object, authorization: string): Promise<Outcome> {
    try {
      const { statusCode, headers, body } = await connections.request({
        method: 'POST',
        path: `/v1/projects/${account.project_id}/messages:send`,
        headers: { authorization, 'content-type': 'application/json' },
        body: JSON.stringify({ message }),
      });
      return outcomeOf(statusCode, await body.text(), Number(headers['retry-after']));
    } catch (error) {
      return { type: 'retry', reason: reasonOf(error), afterMs: SHORTEST_WAIT_MS };
    }
  }

  return {
    platform: 'android',
    async prepare(notice) {
      const { token: accessToken } = await credentials.getAccessToken();
      const message = messageOf(notice);
      return (token) => send({ token, ...message }, `Bearer ${accessToken}`);
    },
    close: () => connections.close(),
  };
}

/** The app makes the channel a silent one. */
function messageOf({ title, body, payload }: Notice): object {
  return {
    notification: { title, body },
    // expo-notifications takes the notice's data from this JSON string.
    data: { body: JSON.stringify(payload) },
    android: {
      ttl: `${NOTICE_LIFE_MS / SECOND_MS}s`,
      collapse_key: COLLAPSE_KEY,
      notification: { channel_id: NEWS_CHANNEL_ID, tag: COLLAPSE_KEY },
    },
  };
}

/** Follows firebase.google.com/docs/cloud-messaging/error-codes. */
function outcomeOf(status: number, text: string, retryAfterS: number): Outcome {
  if (status === 200) return { type: 'sent' };

  const details = errorReplySchema.safeParse(text).data?.error.details ?? [];
  const reason = details.find(({ errorCode }) => errorCode)?.errorCode ?? `Status ${status}`;
  const blamesPayload = details
    .flatMap(({ fieldViolations }) => fieldViolations)
    .some(({ field }) => field !== 'message.token');

  if (reason === 'UNREGISTERED') return { type: 'unregistered' };
  if (reason === 'INVALID_ARGUMENT' && !blamesPayload) return { type: 'rejected', reason };
  if (status === 429 || status >= 500) {
    const usualMs = status === 429 ? MINUTE_MS : SHORTEST_WAIT_MS;
    const askedMs = retryAfterS * SECOND_MS || usualMs;
    return { type: 'retry', reason, afterMs: Math.max(askedMs, SHORTEST_WAIT_MS) };
  }
  return { type: 'ourFault', reason };
}

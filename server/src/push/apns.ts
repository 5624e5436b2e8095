import { Notification, Provider, type ResponseFailure } from '@parse/node-apn';

import { MINUTE_MS, SECOND_MS } from '@sighting/core';

import type { ApnsSettings } from './credentials';
import {
  COLLAPSE_KEY,
  SEND_TIMEOUT_MS,
  type Notice,
  type Outcome,
  type PushSender,
} from './sender';

const HTTPS_PORT = 443;

export function createApnsSender({ url, topic, ca, ...token }: ApnsSettings): PushSender {
  const { hostname, port } = new URL(url);
  const provider = new Provider({
    token,
    address: hostname,
    port: Number(port) || HTTPS_PORT,
    ca,
    requestTimeout: SEND_TIMEOUT_MS,
    // The library's retries come within milliseconds, where Apple asks for minutes.
    connectionRetryLimit: 0,
  });

  return {
    platform: 'ios',
    prepare(notice) {
      const notification = notificationOf(notice, topic);
      return Promise.resolve(async (deviceToken) => {
        const { failed } = await provider.send(notification, deviceToken);
        return failed[0] ? outcomeOf(failed[0]) : { type: 'sent' };
      });
    },
    // Its types promise a promise, but it only calls back.
    close: () => new Promise((resolve) => void provider.shutdown(resolve)),
  };
}

function notificationOf(
  { title, body, payload, expiresAtMs }: Notice,
  topic: string,
): Notification {
  return new Notification({
    topic,
    pushType: 'alert',
    collapseId: COLLAPSE_KEY,
    expiry: Math.floor(expiresAtMs / SECOND_MS),
    rawPayload: {
      // A passive notice neither sounds nor wakes the screen.
      aps: { alert: { title, body }, 'interruption-level': 'passive' },
      // expo-notifications takes a remote notice's data from this key alone.
      body: payload,
    },
  });
}

/** Follows Apple's "Handling notification responses from APNs". */
function outcomeOf({ status, response, error }: ResponseFailure): Outcome {
  // For some statuses the library moves the reason into an error.
  const reason = response?.reason ?? error?.message ?? `Status ${status}`;

  if (status === 410) return { type: 'unregistered' };
  if (reason === 'BadDeviceToken' || reason === 'DeviceTokenNotForTopic') {
    return { type: 'rejected', reason };
  }
  // An expired provider token has been renewed by the library.
  if (typeof status !== 'number' || ['ExpiredProviderToken', 'TooManyRequests'].includes(reason)) {
    return { type: 'retry', reason, afterMs: MINUTE_MS };
  }
  if (status >= 500) return { type: 'retry', reason, afterMs: 15 * MINUTE_MS };
  return { type: 'ourFault', reason };
}

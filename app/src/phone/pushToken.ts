import { pushRegistrationSchema } from '@sighting/core';
import { getDevicePushTokenAsync, unregisterForNotificationsAsync } from 'expo-notifications';
import pTimeout from 'p-timeout';

import type { PushToken } from '../services/backend';

/** Offline, iOS neither gives a token nor fails. */
const TOKEN_TIMEOUT_MS = 15_000;

export const pushToken: PushToken = {
  async obtain() {
    const token = await pTimeout(getDevicePushTokenAsync(), { milliseconds: TOKEN_TIMEOUT_MS });
    return pushRegistrationSchema.parse({ platform: token.type, token: String(token.data) });
  },
  giveUp: unregisterForNotificationsAsync,
};

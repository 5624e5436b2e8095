import { pushRegistrationSchema } from '@sighting/core';
import { getDevicePushTokenAsync, unregisterForNotificationsAsync } from 'expo-notifications';

import type { PushToken } from '../services/backend';
import { withinMs } from './withinMs';

/** Offline, iOS neither gives a token nor fails. */
const TOKEN_TIMEOUT_MS = 15_000;

export const pushToken: PushToken = {
  async obtain() {
    const token = await withinMs(TOKEN_TIMEOUT_MS, getDevicePushTokenAsync());
    return pushRegistrationSchema.parse({ platform: token.type, token: String(token.data) });
  },
  giveUp: unregisterForNotificationsAsync,
};

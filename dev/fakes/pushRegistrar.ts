import type { PushRegistrar, PushToken } from '@sighting/app/src/services/backend';

export const fakePushToken: PushToken = {
  obtain: () => Promise.resolve({ platform: 'android', token: 'stand-in:for-a-device-token' }),
  giveUp: () => Promise.resolve(),
};

export const fakePushRegistrar: PushRegistrar = {
  register: fakePushToken.obtain,
  unregister: fakePushToken.giveUp,
};

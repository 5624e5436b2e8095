import type { KyInstance } from 'ky';

import type { PushRegistrar, PushToken } from '../services/backend';

export function backendPushRegistrar(client: KyInstance, token: PushToken): PushRegistrar {
  return {
    async register() {
      const registration = await token.obtain();
      await client.post('v1/push-tokens', { json: registration });
      return registration;
    },

    // Either half stops the notices, so neither waits for the other to succeed.
    async unregister(registration) {
      await Promise.all([
        token.giveUp(),
        registration && client.delete('v1/push-tokens', { json: registration }),
      ]);
    },
  };
}

import { emitter } from './emitter';
import { fakePermission } from './permission';

/** Like Android, it gives the last tap again at every launch. */
export function fakeAlerts() {
  const taps = emitter();
  let lastTap = null;
  let all = [];
  const delivered = () => all.filter(({ fireAtMs }) => fireAtMs <= Date.now());

  return {
    permission: fakePermission(),
    createChannels: async () => {},
    hasExactTiming: jest.fn(async () => true),
    openExactTimingSettings: jest.fn(async () => {}),
    dismissDelivered: async () => {},
    replaceAll: jest.fn(async (plan) => {
      all = [...delivered(), ...plan];
    }),
    onTap(listener) {
      if (lastTap) listener(lastTap);
      return taps.subscribe(listener);
    },

    delivered,
    pending: () => all.filter(({ fireAtMs }) => fireAtMs > Date.now()),
    tap(notification) {
      lastTap = notification;
      taps.emit(notification);
    },
  };
}

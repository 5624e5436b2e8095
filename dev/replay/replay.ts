import type { Services } from '@sighting/app/src/services/services';
import type { Storage } from '@sighting/app/src/services/system';

import { RECORDED_ELEMENTS } from '../fakes/recordedElements';

const REPLAY_PREFIX = 'replay/';

/** The time on the backend's clock if it is replaying. Null if it is live, or cannot be reached. */
export async function fetchReplayTimeMs(backendUrl: string): Promise<number | null> {
  try {
    const response = await fetch(`${backendUrl}/dev/clock`, { signal: AbortSignal.timeout(4000) });
    const { nowMs, isReplay } = (await response.json()) as { nowMs: number; isReplay: boolean };
    return isReplay ? nowMs : null;
  } catch {
    return null;
  }
}

/** The same services, on a clock that runs on from `startMs`. */
export function inReplay(services: Services, startMs: number): Services {
  const shiftMs = startMs - Date.now();
  const { alerts, storage } = services;
  return {
    ...services,
    clock: { nowMs: () => Date.now() + shiftMs },
    bundledElements: { ...RECORDED_ELEMENTS, fetchedAt: 0 },
    storage: keptApart(storage),
    alerts: {
      ...alerts,
      // The system's alarms go by the real clock.
      replaceAll: (plan) =>
        alerts.replaceAll(plan.map((alert) => ({ ...alert, fireAtMs: alert.fireAtMs - shiftMs }))),
    },
  };
}

/** Real elements are newer than the recorded ones, and would never give way to them. */
function keptApart(storage: Storage): Storage {
  return {
    getItem: (key) => storage.getItem(REPLAY_PREFIX + key),
    setItem: (key, value) => storage.setItem(REPLAY_PREFIX + key, value),
    removeItem: (key) => storage.removeItem(REPLAY_PREFIX + key),
    getAllKeys: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(REPLAY_PREFIX))
        .map((key) => key.slice(REPLAY_PREFIX.length)),
  };
}

import type { PlannedAlert } from '@sighting/app/src/model/alerts/plannedAlert';
import type { Alerts, Tap } from '@sighting/app/src/services/alerts';
import type { Permission } from '@sighting/app/src/services/sensors';

/** An alert arrives as a browser dialog, and its OK is the tap. */
export function browserAlerts(permission: Permission): Alerts {
  let pending: PlannedAlert[] = [];
  const listeners = new Set<(tap: Tap) => void>();

  setInterval(() => {
    const due = pending.find(({ fireAtMs }) => fireAtMs <= Date.now());
    if (!due) return;
    pending = pending.filter((alert) => alert !== due);
    if (confirm(`${due.title}\n\n${due.body}`)) listeners.forEach((listener) => listener(due));
  }, 1000);

  return {
    permission,
    createChannels: () => Promise.resolve(),
    hasExactTiming: () => Promise.resolve(true),
    openExactTimingSettings: () => Promise.resolve(),
    dismissDelivered: () => Promise.resolve(),
    replaceAll(plan) {
      pending = plan;
      return Promise.resolve();
    },
    onTap(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

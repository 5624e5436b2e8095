import { HOUR_MS, NEWS_CHANNEL_ID } from '@sighting/core';
import * as Notifications from 'expo-notifications';
import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';

import type { PlannedAlert } from '../model/alerts/plannedAlert';
import type { Alerts, ChannelNames, Tap } from '../services/alerts';
import type { Unsubscribe } from '../services/system';
import { permissionFrom } from './permission';
import { PLATFORM } from './platform';

const SIGHTINGS_CHANNEL_ID = 'sightings';
const QUIET_CHANNEL_ID = 'sightings-quiet';

/** Android drops an alert whose time has come, and iOS refuses it. */
const TOO_SOON_MS = 3000;

export function phoneAlerts(): Alerts {
  // Without a handler nothing shows while the app is open. A silent alert has no sound to play.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    permission: permissionFrom(Notifications.getPermissionsAsync, () =>
      Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    ),
    hasExactTiming: async () => PLATFORM === 'ios' || canScheduleExactAlarms(),
    openExactTimingSettings: () => openSettings('alarms'),
    dismissDelivered: Notifications.dismissAllNotificationsAsync,
    createChannels,
    replaceAll,
    onTap,
  };
}

/** On Android the channel, and not the alert, decides whether there is a sound. */
async function createChannels(names: ChannelNames): Promise<void> {
  if (PLATFORM !== 'android') return;
  const { HIGH, LOW } = Notifications.AndroidImportance;
  await Promise.all([
    Notifications.setNotificationChannelAsync(SIGHTINGS_CHANNEL_ID, {
      name: names.sightings,
      importance: HIGH,
      enableVibrate: true,
    }),
    Notifications.setNotificationChannelAsync(QUIET_CHANNEL_ID, {
      name: names.quiet,
      importance: LOW,
    }),
    Notifications.setNotificationChannelAsync(NEWS_CHANNEL_ID, {
      name: names.news,
      importance: LOW,
    }),
  ]);
}

/**
 * Scheduling an identifier again replaces it, and makes it exact once that is allowed. Nothing is
 * cancelled until the new alerts are set, so none is lost if the system stops the app halfway.
 */
async function replaceAll(plan: PlannedAlert[]): Promise<void> {
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  const pendingIds = pending.map(({ identifier }) => identifier);
  const earliestMs = Date.now() + TOO_SOON_MS;

  const isAboutToFire = ({ id, fireAtMs }: PlannedAlert): boolean =>
    fireAtMs < earliestMs && pendingIds.includes(id);
  const toSet = plan.filter((alert) => !isAboutToFire(alert));
  await Promise.all(toSet.map((alert) => schedule(alert, Math.max(alert.fireAtMs, earliestMs))));

  // An empty plan, as when alerts are switched off, spares nothing.
  const toCancel = pending
    .filter(({ identifier }) => !plan.some(({ id }) => id === identifier))
    .filter((request) => plan.length === 0 || !isRunningLate(request));
  await Promise.all(
    toCancel.map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
  );
}

/** Without exact timing, Android can hold a due alert for up to an hour. It lists a date trigger's time as `value`. */
function isRunningLate({ trigger }: Notifications.NotificationRequest): boolean {
  const lateMs = trigger && 'value' in trigger ? Date.now() - Number(trigger.value) : -1;
  return 0 <= lateMs && lateMs < HOUR_MS;
}

function schedule(
  { id, title, body, silent, payload }: PlannedAlert,
  date: number,
): Promise<string> {
  const urgency = payload.type === 'sighting' ? 'timeSensitive' : 'active';
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: payload,
      sound: !silent,
      interruptionLevel: silent ? 'passive' : urgency,
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: silent ? QUIET_CHANNEL_ID : SIGHTINGS_CHANNEL_ID,
    },
  });
}

function onTap(listener: (tap: Tap) => void): Unsubscribe {
  function deliver({ notification: { request, date } }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener({ id: `${request.identifier} ${date}`, payload: request.content.data });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) deliver(launchedBy);
  return () => subscription.remove();
}

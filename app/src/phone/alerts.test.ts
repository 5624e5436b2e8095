/** expo-notifications' own JavaScript runs here, so these tests see what reaches its native side. */
import * as Notifications from 'expo-notifications';
import scheduler from 'expo-notifications/build/NotificationScheduler';
import { Platform } from 'react-native';

import { phoneAlerts } from './alerts';

jest.mock('react-native-permissions', () => ({ canScheduleExactAlarms: async () => false }));
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/scheduleNotificationAsync'),
  ...jest.requireActual('expo-notifications/build/cancelScheduledNotificationAsync'),
  ...jest.requireActual('expo-notifications/build/getAllScheduledNotificationsAsync'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const NOW_MS = Date.parse('2027-01-07T12:00Z');
const payload = { type: 'sighting', sightingId: 'cabin@1' };
const anAlert = (changes) => ({
  id: 'cabin@1',
  fireAtMs: NOW_MS + 60_000,
  title: 'Title',
  body: 'Body',
  silent: false,
  payload,
  ...changes,
});
const setPending = (...ids) =>
  scheduler.getAllScheduledNotificationsAsync.mockResolvedValue(
    ids.map((identifier) => ({ identifier, content: {} })),
  );

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  setPending();
});

test('an alert is time-sensitive, with a sound and a date trigger', async () => {
  await phoneAlerts().replaceAll([anAlert()]);

  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'cabin@1',
    {
      title: 'Title',
      body: 'Body',
      data: payload,
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    { type: 'date', timestamp: NOW_MS + 60_000, channelId: 'sightings' },
  );
});

test('a silent alert is passive, on the quiet channel', async () => {
  await phoneAlerts().replaceAll([anAlert({ silent: true })]);

  expect(scheduler.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    'cabin@1',
    { sound: false, interruptionLevel: 'passive' },
    { channelId: 'sightings-quiet' },
  ]);
});

test('only what has left the plan is cancelled', async () => {
  setPending('cabin@1', 'cabin@2');

  await phoneAlerts().replaceAll([anAlert()]);

  expect(scheduler.cancelScheduledNotificationAsync.mock.calls).toEqual([['cabin@2']]);
});

test('a pending alert that is about to fire is left alone', async () => {
  setPending('cabin@1');

  await phoneAlerts().replaceAll([anAlert({ fireAtMs: NOW_MS + 500 })]);

  expect(scheduler.scheduleNotificationAsync).not.toHaveBeenCalled();
  expect(scheduler.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
});

test('an alert that Android is late with is left to arrive', async () => {
  const late = {
    identifier: 'cabin@0',
    content: {},
    trigger: { type: 'date', value: NOW_MS - 60_000 },
  };
  scheduler.getAllScheduledNotificationsAsync.mockResolvedValue([late]);

  await phoneAlerts().replaceAll([anAlert()]);

  expect(scheduler.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
});

test('a new alert that is due at once gets time to be set', async () => {
  await phoneAlerts().replaceAll([anAlert({ fireAtMs: NOW_MS + 500 })]);

  expect(scheduler.scheduleNotificationAsync.mock.lastCall[2].timestamp).toBe(NOW_MS + 3000);
});

test('Android gets one loud channel and two quiet ones, and iOS none', async () => {
  await phoneAlerts().createChannels({ sightings: 'A', quiet: 'B', news: 'C' });

  const { HIGH, LOW } = Notifications.AndroidImportance;
  const created = Notifications.setNotificationChannelAsync.mock.calls.map(
    ([id, { importance }]) => [id, importance],
  );
  expect(Object.fromEntries(created)).toEqual(
    Platform.select({ ios: {}, android: { sightings: HIGH, 'sightings-quiet': LOW, news: LOW } }),
  );
});

test('only Android can lack exact timing', async () => {
  expect(await phoneAlerts().hasExactTiming()).toBe(Platform.OS === 'ios');
});

test('a "denied" that the system would still ask about is no refusal', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await phoneAlerts().permission.status()).toBe('askable');
});

test('alerts show while the app is open', async () => {
  phoneAlerts();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('the tap that launched the app is passed on and cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { date: 5, request: { identifier: 'cabin@1', content: { data: payload } } },
  });
  const listener = jest.fn();

  phoneAlerts().onTap(listener);

  expect(listener).toHaveBeenCalledWith({ id: 'cabin@1 5', payload });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

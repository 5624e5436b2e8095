import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { systemUi } from './systemUi';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const event = {
  title: 'Title',
  location: 'Cabin',
  notes: 'Notes',
  start: '2027-01-14T22:54:44.000Z',
  end: '2027-01-14T22:59:44.000Z',
};

test.each(
  Platform.select({
    ios: [
      ['16.7', 1],
      ['17.0', 0],
    ],
    android: [[34, 0]],
  }),
)("on version %s the calendar's dialog takes %d prompts", async (version, prompts) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await systemUi.addToCalendar(event);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(prompts);
  expect(createEventInCalendarAsync.mock.lastCall).toMatchObject([
    { startDate: event.start, endDate: event.end },
  ]);
});

import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

test('a fix is only its coordinates', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 45.5, longitude: -73.6, speed: 3 },
  });

  expect(await location.currentFix()).toEqual({ lat: 45.5, lon: -73.6 });
});

test('without permission none is sought', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: 'undetermined',
    canAskAgain: true,
  });

  expect(await location.currentFix()).toBeNull();
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a fix that never comes is given up on', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const fix = location.currentFix();
  await jest.advanceTimersByTimeAsync(12_000);

  expect(await fix).toBeNull();
});

import { CABIN, NOW_MS, SYDNEY } from '../../test/examples';
import { landmarksAt } from './landmarks';
import { subsolarPointAt } from './sun';

const find = (id, place, timeMs) =>
  landmarksAt(place, timeMs).find((landmark) => landmark.id === id);

test('the Pole Star stands as high as the latitude', () => {
  expect(Math.abs(find('polaris', CABIN, NOW_MS).elevationDeg - CABIN.lat)).toBeLessThan(0.7);
});

test('what is below the horizon is left out', () => {
  expect(find('polaris', SYDNEY, NOW_MS)).toBeUndefined();
});

test('the Moon stood 65° up in the south when it eclipsed the Sun over Dallas', () => {
  const moon = find('moon', { lat: 32.78, lon: -96.8 }, Date.parse('2024-04-08T18:42:30Z'));

  expect(moon.elevationDeg).toBeCloseTo(65, 0);
  expect(moon.azimuthDeg).toBeCloseTo(188, 0);
});

test('at noon on the June solstice the Sun is over the tropic, south of Greenwich', () => {
  const { lat, lon } = subsolarPointAt(Date.parse('2026-06-21T12:02Z'));

  expect(lat).toBeCloseTo(23.44, 1);
  expect(lon).toBeCloseTo(0, 0);
});

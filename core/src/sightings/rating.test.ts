import { aSighting } from '../../test/examples';
import { ratingOf } from './rating';

test('a bright, high and long sighting is great', () => {
  expect(ratingOf(aSighting({ magnitude: -3.5, maxElevationDeg: 67, seconds: 300 }))).toBe('great');
});

test.each([
  [{ magnitude: -2 }, 'good'],
  [{ maxElevationDeg: 30 }, 'good'],
  [{ seconds: 90 }, 'good'],
  [{ magnitude: -0.5 }, 'poor'],
  [{ maxElevationDeg: 15 }, 'poor'],
  [{ seconds: 40 }, 'poor'],
])('one weakness, %j, brings it down to %s', (weakness, rating) => {
  expect(ratingOf(aSighting(weakness))).toBe(rating);
});

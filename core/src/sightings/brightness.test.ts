import { daysFrom } from '../../test/examples';
import { orbitFromElements } from '../orbit/elements';
import { brightnessOf, magnitudeOf } from './brightness';
import { findSightings } from './search';

test('half lit at 1,000 km, the station is magnitude -1.8', () => {
  expect(magnitudeOf(1000, 0)).toBeCloseTo(-1.8);
});

test('a low pass toward the sunset is as faint as Heavens-Above has it, -1.4', () => {
  const orbit = orbitFromElements({
    line1: '1 25544U 98067A   22021.68747065 -.00000457  00000-0  00000+0 0  9996',
    line2: '2 25544  51.6270 342.0904 0006847  44.2808  14.3181 15.49598315322461',
  });
  const zurich = { lat: 47.3744, lon: 8.541 };

  const [sighting] = findSightings(orbit, zurich, daysFrom(Date.parse('2022-01-22T18:00Z'), 1));

  expect(Math.abs(sighting.magnitude + 1.4)).toBeLessThan(0.3);
});

test('it is called brighter than any star only when it outshines Sirius', () => {
  expect(brightnessOf(-2)).toBe('brighterThanStars');
  expect(brightnessOf(-1.4)).toBe('brightStar');
});

import fc from 'fast-check';

import {
  AFTER_REBOOST,
  aTrajectory,
  CABIN,
  daysFrom,
  JANUARY_ELEMENTS,
  LONDON,
  SYDNEY,
  TOKYO,
} from '../../test/examples';
import { plainScan } from '../../test/plainScan';
import { epochMsOf, orbitFromElements } from '../orbit/elements';
import { orbitFromTrajectory } from '../orbit/trajectory';
import { DAY_MS } from '../time';
import { findSightings } from './search';
import { durationMsOf, isBrief } from './sighting';

const orbit = orbitFromElements(JANUARY_ELEMENTS);
const firstSighting = (place, from) =>
  findSightings(orbit, place, daysFrom(Date.parse(from), 1))[0];

test('jumping over steps finds exactly what the plain scan finds', () => {
  const places = fc.record({
    lat: fc.noBias(fc.integer({ min: -6600, max: 6600 })).map((hundredths) => hundredths / 100),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const sets = fc.constantFrom(JANUARY_ELEMENTS, AFTER_REBOOST);
  const offsets = fc.noBias(fc.integer({ min: -90 * DAY_MS, max: 90 * DAY_MS }));

  fc.assert(
    fc.property(sets, places, offsets, (elements, place, offsetMs) => {
      const anyOrbit = orbitFromElements(elements);
      const window = daysFrom(epochMsOf(elements) + offsetMs, 1);

      expect(findSightings(anyOrbit, place, window)).toEqual(plainScan(anyOrbit, place, window));
    }),
  );
});

test('the peak of an overhead pass is found between two steps', () => {
  const sighting = firstSighting(CABIN, '2027-01-14T12:00Z');

  expect(Math.round(sighting.maxElevationDeg)).toBe(89);
});

test('a sighting under way keeps its true start', () => {
  const sighting = firstSighting(CABIN, '2027-01-14T22:56Z');

  expect(sighting.start).toMatch('2027-01-14T22:54:44');
});

test('a sighting of 27 seconds is brief, and counts as a minute', () => {
  const sighting = firstSighting(LONDON, '2027-01-11T19:00Z');

  expect(durationMsOf(sighting) / 1000).toBeCloseTo(27, 0);
  expect(isBrief(sighting)).toBe(true);
  expect(sighting.durationMin).toBe(1);
});

test('a sighting that comes out of shadow starts where it lights up', () => {
  const sighting = firstSighting(SYDNEY, '2027-01-16T17:00Z');

  expect(sighting.startEdge).toBe('shadow');
  expect(Math.round(sighting.appearElevDeg)).toBe(35);
});

test('evening goes by the Sun at the place, not by UTC', () => {
  expect(firstSighting(TOKYO, '2027-01-10T08:00Z').timeOfDay).toBe('evening');
});

test('the poles have no sightings', () => {
  expect(firstSighting({ lat: 90, lon: 0 }, '2027-01-07T00:00Z')).toBeUndefined();
});

test('a trajectory gives no sightings past its end', () => {
  const fromMs = Date.parse('2027-01-11T12:00Z');
  const oneDay = orbitFromTrajectory(aTrajectory(JANUARY_ELEMENTS, daysFrom(fromMs, 1)));

  const sightings = findSightings(oneDay, CABIN, daysFrom(fromMs, 10));

  expect(sightings.map(({ start }) => start.slice(0, 13))).toEqual(['2027-01-11T23']);
});

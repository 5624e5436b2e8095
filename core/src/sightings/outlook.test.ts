import { CABIN, JANUARY_ELEMENTS, NOW_MS, SYDNEY } from '../../test/examples';
import { chooseEphemeris } from '../orbit/ephemeris';
import { DAY_MS } from '../time';
import { outlookFor } from './outlook';

const ephemeris = chooseEphemeris(JANUARY_ELEMENTS, null);
const daysAfterEpoch = (days) => ephemeris.epochMs + days * DAY_MS;

test.each([
  { lat: 0, lon: 0 },
  { lat: 0, lon: 180 },
])('$lat, $lon has sightings', (place) => {
  expect(outlookFor(ephemeris, place, NOW_MS).kind).toBe('sightings');
});

test.each([78.3, -78.3])('the station is never visible at latitude %d', (lat) => {
  expect(outlookFor(ephemeris, { lat, lon: 15 }, NOW_MS).kind).toBe('neverVisible');
});

test('elements 40 days old give no times', () => {
  expect(outlookFor(ephemeris, CABIN, daysAfterEpoch(40))).toMatchObject({
    kind: 'outOfDate',
    sightings: [],
  });
});

test('the list stops 21 days after the epoch', () => {
  const outlook = outlookFor(ephemeris, CABIN, daysAfterEpoch(18));

  expect(outlook.isCutShort).toBe(true);
  expect(Date.parse(outlook.sightings.at(-1).start)).toBeLessThan(daysAfterEpoch(21));
});

test('an empty list that was cut short blames the data, not the season', () => {
  const midsummerSouth = { lat: -64, lon: 0 };

  expect(outlookFor(ephemeris, midsummerSouth, daysAfterEpoch(18)).kind).toBe('outOfDate');
});

test('an empty list says when sightings return', () => {
  const outlook = outlookFor(ephemeris, SYDNEY, daysAfterEpoch(0));

  expect(new Date(outlook.returnsAroundMs).toISOString()).toMatch('2027-01-13');
});

test('the return may lie past the life of the elements', () => {
  const outlook = outlookFor(ephemeris, { lat: -63, lon: 0 }, daysAfterEpoch(0));

  expect(outlook.returnsAroundMs).toBeGreaterThan(daysAfterEpoch(21));
});

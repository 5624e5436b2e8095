import fc from 'fast-check';

import { parseCoordinate, splitPair } from './coordinates';

const ENGLISH = { n: 'N', e: 'E', s: 'S', w: 'W' };

test.each([
  '52,63',
  '52.63',
  ' 52.63° ',
  '52.63 N',
  'N 52.63',
  '+52.63',
  `52°37'48"N`,
  '52º 37′ 48″ N',
  '52°37’48”',
  '52 37.8',
  '５２．６３',
])('%s is latitude 52.63', (text) => {
  expect(parseCoordinate(text, 'lat', ENGLISH)).toEqual({ degrees: 52.63 });
});

test.each(['-73.6', '−73.6', '– 73.6', '73.6 W', '73,6w', '-73.6 W', `73°36'W`])(
  '%s is longitude -73.6',
  (text) => {
    expect(parseCoordinate(text, 'lon', ENGLISH)).toEqual({ degrees: -73.6 });
  },
);

test.each([
  ['', 'empty'],
  ['.', 'notANumber'],
  ['4x', 'notANumber'],
  ['1e1', 'notANumber'],
  [`45°61'`, 'notANumber'],
  ['95', 'outOfRange'],
  ['45 E', 'wrongAxis'],
  ['-45 N', 'twoDirections'],
])('the latitude "%s" is refused as %s', (text, fault) => {
  expect(parseCoordinate(text, 'lat', ENGLISH)).toEqual({ fault });
});

test('O is east in German and west in Spanish', () => {
  expect(parseCoordinate('13,4 O', 'lon', { ...ENGLISH, e: 'O' })).toEqual({ degrees: 13.4 });
  expect(parseCoordinate('13,4 O', 'lon', { ...ENGLISH, w: 'O' })).toEqual({ degrees: -13.4 });
});

test('a saved coordinate reads the same when its place is opened again', () => {
  fc.assert(
    fc.property(fc.integer({ min: -180e6, max: 180e6 }), (millionths) => {
      const degrees = millionths / 1e6;

      expect(parseCoordinate(String(degrees), 'lon', ENGLISH)).toEqual({ degrees });
    }),
  );
});

test('whatever is typed gives a fault or a latitude in range', () => {
  const keys = fc.constantFrom(...`0123456789.,-+ °'"NSEW`);

  fc.assert(
    fc.property(fc.string({ unit: keys }), (text) => {
      const { fault, degrees } = parseCoordinate(text, 'lat', ENGLISH);

      expect(fault !== undefined || Math.abs(degrees) <= 90).toBe(true);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['45.5, -73.6', '45.5', '-73.6'],
  ['(45.5,-73.6)', '45.5', '-73.6'],
  ['45,5 -73,6', '45,5', '-73,6'],
  ['52,52; 13,40', '52,52', '13,40'],
  ['45.5° N, 73.6° W', '45.5° N', '73.6° W'],
  [`45°30'00"N 73°36'00"W`, `45°30'00"N`, `73°36'00"W`],
])('%s is a pair', (text, lat, lon) => {
  expect(splitPair(text, ENGLISH)).toEqual({ lat, lon });
});

test('a decimal comma does not make a pair', () => {
  expect(splitPair('52,63', ENGLISH)).toBeNull();
  expect(splitPair('73,6w', ENGLISH)).toBeNull();
});

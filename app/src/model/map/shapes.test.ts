import {
  DAY_MS,
  orbitFromElements,
  stationDirectionAt,
  stationPositionAt,
  subsolarPointAt,
} from '@sighting/core';
import { JANUARY_ELEMENTS, NOW_MS } from '@sighting/core/test/examples';
import { geoArea, geoContains } from 'd3-geo';
import fc from 'fast-check';

import { groundTrack, nightAt, stationShapes } from './shapes';

const orbit = orbitFromElements(JANUARY_ELEMENTS);
const station = stationPositionAt(orbit, NOW_MS);
const times = fc.noBias(fc.nat(365 * 24 * 60)).map((minutes) => NOW_MS + minutes * 60_000);

test('no line runs across the map where it passes 180°', () => {
  fc.assert(
    fc.property(times, (timeMs) => {
      const { pastTrack, futureTrack, footprintEdge } = stationShapes(
        stationPositionAt(orbit, timeMs),
        groundTrack(orbit, timeMs),
      );
      const lines = [pastTrack, futureTrack, footprintEdge].flatMap(
        ({ coordinates }) => coordinates,
      );
      const stepsDeg = lines.flatMap((line) =>
        line.slice(1).map(([lon], index) => Math.abs(lon - line[index][0])),
      );

      expect(Math.max(...stepsDeg)).toBeLessThan(10);
    }),
  );
});

test('a footprint on 180° is two pieces with the area of one', () => {
  const whole = stationShapes({ ...station, lon: 0 }, []).footprint;
  const split = stationShapes({ ...station, lon: 178 }, []).footprint;

  expect(split.coordinates).toHaveLength(2);
  expect(geoArea(split)).toBeCloseTo(geoArea(whole), 5);
});

test('from the edge of the footprint, the station stands 10° up', () => {
  for (const [lon, lat] of stationShapes(station, []).footprintEdge.coordinates.flat()) {
    expect(stationDirectionAt(orbit, { lat, lon }, NOW_MS).elevationDeg).toBeCloseTo(10, 0);
  }
});

test('the track runs from 45 minutes ago to 90 minutes ahead', () => {
  const minutes = groundTrack(orbit, NOW_MS).map(({ timeMs }) => (timeMs - NOW_MS) / 60_000);

  expect([minutes[0], minutes.at(-1)]).toEqual([-45, 90]);
});

test('night is the half of the globe that faces away from the Sun', () => {
  fc.assert(
    fc.property(times, (timeMs) => {
      const sun = subsolarPointAt(timeMs);

      expect(geoArea(nightAt(timeMs))).toBeCloseTo(2 * Math.PI, 3);
      expect(geoContains(nightAt(timeMs), [sun.lon, sun.lat])).toBe(false);
    }),
  );
});

test.each([
  [0, 90],
  [180, -90],
])('%d days after 7 January, night is closed over latitude %d', (days, poleLat) => {
  const latitudes = nightAt(NOW_MS + days * DAY_MS)
    .coordinates.flat(2)
    .map(([, lat]) => lat);

  expect(latitudes).toContainEqual(expect.closeTo(poleLat));
});

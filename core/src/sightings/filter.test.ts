import { aSighting } from '../../test/examples';
import { matchesFilter, NO_FILTER } from './filter';

test.each([
  [{ timeOfDay: 'evening' }, { timeOfDay: 'evening' }, true],
  [{ timeOfDay: 'evening' }, { timeOfDay: 'morning' }, false],
  [{ seconds: 240 }, { minDurationMin: 4 }, true],
  [{ seconds: 180 }, { minDurationMin: 4 }, false],
  [{ maxElevationDeg: 39.6 }, { minMaxElevDeg: 40 }, true],
  [{ maxElevationDeg: 39.4 }, { minMaxElevDeg: 40 }, false],
])('a sighting with %j against the filter %j: %s', (sighting, filter, matches) => {
  expect(matchesFilter(aSighting(sighting), { ...NO_FILTER, ...filter })).toBe(matches);
});

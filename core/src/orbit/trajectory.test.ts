import fc from 'fast-check';

import { aTrajectory, daysFrom, JANUARY_ELEMENTS, NOW_MS } from '../../test/examples';
import { trajectorySchema } from '../api/orbit';
import { length, subtract } from '../geometry';
import { orbitFromElements } from './elements';
import { orbitFromTrajectory } from './trajectory';

const day = daysFrom(NOW_MS, 1);
const trajectory = aTrajectory(JANUARY_ELEMENTS, day);

test('between its rows, a trajectory stays within 100 m of the path they came from', () => {
  const path = orbitFromElements(JANUARY_ELEMENTS);
  const interpolated = orbitFromTrajectory(trajectory);

  fc.assert(
    fc.property(fc.integer({ min: day.fromMs, max: day.toMs }), (timeMs) => {
      const missKm = length(subtract(interpolated.positionKmAt(timeMs), path.positionKmAt(timeMs)));

      expect(missKm).toBeLessThan(0.1);
    }),
  );
});

test('a trajectory with a short column is refused', () => {
  expect(() => trajectorySchema.parse({ ...trajectory, zKm: trajectory.zKm.slice(1) })).toThrow(
    'differ in length',
  );
});

test('a trajectory whose rows go back in time is refused', () => {
  const offsetsS = [...trajectory.offsetsS].reverse();

  expect(() => trajectorySchema.parse({ ...trajectory, offsetsS })).toThrow('not in order');
});

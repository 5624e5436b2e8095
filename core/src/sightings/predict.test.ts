import fc from 'fast-check';

import {
  AFTER_REBOOST,
  aTrajectory,
  BEFORE_REBOOST,
  CABIN,
  daysFrom,
  JANUARY_ELEMENTS,
  NOW_MS,
} from '../../test/examples';
import { chooseEphemeris } from '../orbit/ephemeris';
import { DAY_MS, MINUTE_MS } from '../time';
import { predictSightings } from './predict';

test('a sighting over 10 days past the epoch may shift', () => {
  const sightings = predictSightings(
    chooseEphemeris(JANUARY_ELEMENTS, null),
    CABIN,
    daysFrom(NOW_MS, 10),
  );

  expect(sightings.findLast(({ mayShift }) => !mayShift).start).toMatch('2027-01-11T23');
  expect(sightings.find(({ mayShift }) => mayShift).start).toMatch('2027-01-12T22');
});

test('a sighting that the plan covers is firm, however old the elements are', () => {
  const plan = aTrajectory(JANUARY_ELEMENTS, daysFrom(NOW_MS, 15));

  const sightings = predictSightings(
    chooseEphemeris(JANUARY_ELEMENTS, plan),
    CABIN,
    daysFrom(NOW_MS, 10),
  );

  expect(sightings.at(-1).mayShift).toBe(false);
});

// The two sets put this pass over three minutes apart.
test.each([
  ['later', AFTER_REBOOST, BEFORE_REBOOST],
  ['earlier', BEFORE_REBOOST, AFTER_REBOOST],
])(
  'a pass at the seam is listed once when the plan has it %s than the elements',
  (_, planned, elements) => {
    const passMs = Date.parse('2026-07-07T03:07Z');
    const window = { fromMs: passMs - 45 * MINUTE_MS, toMs: passMs + 45 * MINUTE_MS };

    fc.assert(
      fc.property(fc.integer({ min: -20 * MINUTE_MS, max: 50 * MINUTE_MS }), (endsAfterPassMs) => {
        const plan = aTrajectory(planned, daysFrom(passMs + endsAfterPassMs - DAY_MS, 1));

        expect(predictSightings(chooseEphemeris(elements, plan), CABIN, window)).toHaveLength(1);
      }),
    );
  },
);

import { AFTER_REBOOST, aTrajectory, BEFORE_REBOOST, daysFrom } from '../../test/examples';
import { DAY_MS, HOUR_MS } from '../time';
import { epochMsOf } from './elements';
import { chooseEphemeris, trustedOrbitAt } from './ephemeris';

const beforeMs = epochMsOf(BEFORE_REBOOST);
const fortnight = daysFrom(beforeMs - HOUR_MS, 15);
const planWithoutBurn = aTrajectory(BEFORE_REBOOST, fortnight);

test('the plan serves where it reaches, and the elements beyond it', () => {
  const ephemeris = chooseEphemeris(BEFORE_REBOOST, planWithoutBurn);

  expect(trustedOrbitAt(ephemeris, beforeMs + 14 * DAY_MS)).toBe(ephemeris.plan.orbit);
  expect(trustedOrbitAt(ephemeris, beforeMs + 16 * DAY_MS)).toBe(ephemeris.fromElements);
});

test('newer elements far from the plan overrule it', () => {
  expect(chooseEphemeris(AFTER_REBOOST, planWithoutBurn).plan).toBeNull();
});

test('elements older than the plan never overrule it', () => {
  const laterPlan = aTrajectory(AFTER_REBOOST, fortnight, beforeMs + HOUR_MS);

  expect(chooseEphemeris(BEFORE_REBOOST, laterPlan).plan).not.toBeNull();
});

test('a burn that is planned for after the epoch does not count against the plan', () => {
  const afterBurn = aTrajectory(AFTER_REBOOST, fortnight);
  const joined = (column) => [
    ...planWithoutBurn[column].slice(0, 400),
    ...afterBurn[column].slice(400),
  ];
  const planWithBurn = {
    ...planWithoutBurn,
    xKm: joined('xKm'),
    yKm: joined('yKm'),
    zKm: joined('zKm'),
  };

  expect(chooseEphemeris(BEFORE_REBOOST, planWithBurn).plan).not.toBeNull();
});

test('elements over 21 days old give no orbit', () => {
  expect(trustedOrbitAt(chooseEphemeris(BEFORE_REBOOST, null), beforeMs + 22 * DAY_MS)).toBeNull();
});

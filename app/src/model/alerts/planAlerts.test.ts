import { HOUR_MS, MINUTE_MS } from '@sighting/core';

import { aSighting, aWording, CABIN, realSightings, SYDNEY } from '../../../test/builders';
import { DEFAULT_SETTINGS } from '../settings';
import { testSightingAt } from '../sightings/testSighting';
import { planAlerts } from './planAlerts';

const nowMs = Date.parse('2027-01-07T12:00Z');

function plan({ settings = {}, ...changes }) {
  return planAlerts({
    nowMs,
    settings: { ...DEFAULT_SETTINGS, notificationsOn: true, ...settings },
    wording: aWording(),
    sightings: [],
    reminders: [],
    testSighting: null,
    scheduled: [],
    runsOutAtMs: null,
    ...changes,
  });
}

const passOf = ({ place, start }, shiftMin = 0) => ({
  placeId: place.id,
  startMs: Date.parse(start) + shiftMin * MINUTE_MS,
});
const reminderFor = (sighting, isOn = true) => ({ ...passOf(sighting), isOn });
const manySightings = Array.from({ length: 30 }, (_, index) =>
  aSighting({ start: new Date(nowMs + (index + 1) * 6 * HOUR_MS).toISOString() }),
);

test('an alert comes the lead time before its sighting', () => {
  const [alert] = plan({ sightings: [aSighting({ start: '2027-01-14T22:54:44Z' })] });

  expect(alert.fireAtMs).toBe(Date.parse('2027-01-14T22:44:44Z'));
});

test('its text is enough on a lock screen', () => {
  const [alert] = plan({ sightings: [aSighting()], wording: aWording({ uses24HourClock: false }) });

  expect(alert.title).toBe('Space station at 5:54 PM over Cabin');
  expect(alert.body).toBe(
    'Appears 10° up in the south-west. Reaches 67° and lasts 5 minutes. Rating: Great.',
  );
});

test('a sighting below the threshold has no alert', () => {
  expect(
    plan({ sightings: [aSighting({ maxElevationDeg: 30 })], settings: { notifyMinElevDeg: 40 } }),
  ).toEqual([]);
});

test('a pass that has alerted does not alert again when its start moves later', () => {
  const sighting = aSighting();

  expect(
    plan({ sightings: [sighting], scheduled: [{ ...passOf(sighting, -3), fireAtMs: nowMs }] }),
  ).toEqual([]);
});

test('a pending alert still comes when a longer lead puts its time in the past', () => {
  const sighting = aSighting({ start: '2027-01-07T12:40Z' });
  const fireAtMs = Date.parse('2027-01-07T12:30Z');

  const alerts = plan({
    sightings: [sighting],
    scheduled: [{ ...passOf(sighting), fireAtMs }],
    settings: { leadMin: 60 },
  });

  expect(alerts).toMatchObject([{ fireAtMs }]);
});

describe('quiet hours', () => {
  const beforeDawn = {
    sightings: realSightings(SYDNEY, '2027-01-07T12:00Z'),
    wording: aWording({ timeZone: SYDNEY.timeZone }),
  };
  const silences = (changes) => plan({ ...beforeDawn, ...changes }).map(({ silent }) => silent);

  test('by default, four alerts before dawn make no sound', () => {
    expect(silences({})).toEqual([true, true, true, true]);
  });

  test('one set by hand does sound', () => {
    expect(silences({ reminders: [reminderFor(beforeDawn.sightings[2])] })).toEqual([
      true,
      true,
      false,
      true,
    ]);
  });

  test("they go by the phone's clock, not the place's", () => {
    expect(silences({ wording: aWording({ timeZone: 'Europe/London' }) })).not.toContain(true);
  });

  test('they can be moved', () => {
    expect(silences({ settings: { quietFromHour: 1, quietUntilHour: 5 } })).toEqual([
      false,
      true,
      false,
      true,
    ]);
  });

  test('a test ignores them, and the threshold', () => {
    const testSighting = testSightingAt(CABIN, Date.parse('2027-01-08T08:00Z'));

    expect(plan({ testSighting, settings: { notifyMinElevDeg: 60 } })).toMatchObject([
      { silent: false },
    ]);
  });
});

describe('a reminder', () => {
  const low = aSighting({ maxElevationDeg: 15 });
  const highOnly = { sightings: [low], settings: { notifyMinElevDeg: 60 } };

  test('switched on overrides the threshold', () => {
    expect(plan({ ...highOnly, reminders: [reminderFor(low)] })).toHaveLength(1);
  });

  test('switched off overrides the threshold', () => {
    expect(plan({ sightings: [low], reminders: [reminderFor(low, false)] })).toEqual([]);
  });

  test.each([
    [20, 1],
    [21, 0],
  ])('whose pass moved %d minutes gives %d alerts', (shiftMin, count) => {
    expect(
      plan({ ...highOnly, reminders: [{ ...passOf(low, shiftMin), isOn: true }] }),
    ).toHaveLength(count);
  });

  test('loses to the master switch', () => {
    expect(
      plan({
        sightings: [low],
        reminders: [reminderFor(low)],
        settings: { notificationsOn: false },
      }),
    ).toEqual([]);
  });

  test('gets its slot before earlier sightings', () => {
    const last = manySightings.at(-1);

    expect(plan({ sightings: manySightings, reminders: [reminderFor(last)] }).at(-1).id).toBe(
      last.id,
    );
  });
});

describe('the notice to open the app', () => {
  const noticeTime = (changes) =>
    new Date(plan(changes).find(({ id }) => id === 'refresh').fireAtMs).toISOString();

  test('takes one of the 20 slots', () => {
    const alerts = plan({ sightings: manySightings });

    expect(alerts).toHaveLength(20);
    expect(alerts.filter(({ payload }) => payload.type === 'sighting')).toHaveLength(19);
  });

  test('comes at the noon before the first sighting that found no slot', () => {
    expect(noticeTime({ sightings: manySightings })).toBe('2027-01-11T17:00:00.000Z');
  });

  test('comes at the noon before the list runs out', () => {
    expect(noticeTime({ runsOutAtMs: Date.parse('2027-01-17T12:00Z') })).toBe(
      '2027-01-16T17:00:00.000Z',
    );
  });

  test('comes at the next noon if the list runs out sooner', () => {
    expect(noticeTime({ runsOutAtMs: nowMs + HOUR_MS })).toBe('2027-01-07T17:00:00.000Z');
  });
});

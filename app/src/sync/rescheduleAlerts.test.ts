import { HOUR_MS, MINUTE_MS, SAME_PASS_MS } from '@sighting/core';
import { AFTER_REBOOST, BEFORE_REBOOST } from '@sighting/core/test/examples';
import fc from 'fast-check';

import { CABIN, LONDON, SVALBARD, SYDNEY } from '../../test/builders';
import { phoneInUse, setClock } from '../../test/renderApp';
import { ALERT_HEIGHTS_DEG, LEAD_TIMES_MIN } from '../model/settings';
import { passRefOf } from '../model/sightings/placedSighting';
import { placeTestSighting, setReminder } from '../state/reminders';
import { closeAppData, openAppData } from '../state/appData';
import { clearAllData } from './clearAllData';
import { startReactions } from './reactions';
import { refreshInBackground } from './refreshInBackground';
import { refreshOrbit } from './refreshOrbit';

const NEXT_DOOR = { ...CABIN, id: 'next-door', name: 'Next door', lat: 45.52 };
const PLACES = [CABIN, NEXT_DOOR, LONDON, SYDNEY, SVALBARD];
const settled = () => jest.advanceTimersByTimeAsync(0);

/** The app without its screens, a few days before a reboost. */
async function launch(settings = {}) {
  setClock('2026-07-01T12:00Z');
  const phone = phoneInUse({
    places: PLACES,
    elements: BEFORE_REBOOST,
    settings: { notificationsOn: true, ...settings },
  });
  const data = await openAppData(phone);
  const stop = startReactions(data, phone);
  await settled();
  return { phone, data, stop };
}

function remindOf(data, start) {
  setReminder(
    data,
    data.forecast.getState().sightings.find((sighting) => sighting.start.startsWith(start)),
    true,
  );
}

const titles = ({ alerts }) => alerts.pending().map(({ title }) => title);

test('a reminder and its alert follow the pass when a reboost moves it', async () => {
  const { phone, data } = await launch({ quietFromHour: 13, quietUntilHour: 11 });
  remindOf(data, '2026-07-07T03:05');

  phone.server.elements = AFTER_REBOOST;
  await refreshOrbit(data, phone);
  await settled();

  const sounding = phone.alerts
    .pending()
    .filter(({ silent, payload }) => !silent && payload.type === 'sighting');
  expect(sounding).toMatchObject([
    { fireAtMs: expect.closeTo(Date.parse('2026-07-07T03:08:48.5Z') - 10 * MINUTE_MS, -3) },
  ]);
});

test('a reminder stays when another place becomes active', async () => {
  const { phone, data } = await launch();
  remindOf(data, '2026-07-07T03:05');

  data.places.setState({ activeId: SVALBARD.id });
  await settled();

  expect(titles(phone)).toEqual(['Space station at 23:05 over Cabin']);
});

test('a reminded pass alerts once when the place next door becomes active', async () => {
  const { phone, data } = await launch();
  remindOf(data, '2026-07-02T05:31');

  data.places.setState({ activeId: NEXT_DOOR.id });
  await settled();

  const isForThatPass = ({ fireAtMs }) =>
    new Date(fireAtMs).toISOString().startsWith('2026-07-02T05');
  expect(phone.alerts.pending().filter(isForThatPass)).toMatchObject([{ silent: false }]);
});

test('a test alert that has come does not come again with a shorter lead', async () => {
  const { phone, data } = await launch({ leadMin: 60 });
  placeTestSighting(data, Date.now());
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

  data.settings.setState({ leadMin: 10 });
  await settled();

  expect(titles(phone).filter((title) => title.startsWith('Test'))).toEqual([]);
});

test('a background run that starts during "Clear all data" brings nothing back', async () => {
  const { phone, data } = await launch();

  await Promise.all([clearAllData(data, phone), refreshInBackground(phone)]);

  expect(phone.alerts.pending()).toEqual([]);
  expect([...phone.storage.items.keys()]).toEqual([]);
});

test('a test alert survives a restart', async () => {
  const { phone, data, stop } = await launch();
  placeTestSighting(data, Date.now());
  stop();
  closeAppData(phone);

  await refreshInBackground(phone);

  expect(titles(phone)[0]).toBe('Test: space station at 08:11 over Cabin');
});

test('the background task renews the elements and the plan', async () => {
  const { phone, stop } = await launch();
  stop();
  closeAppData(phone);
  setClock('2026-07-06T12:00Z');
  phone.server.elements = AFTER_REBOOST;

  await refreshInBackground(phone);

  expect(titles(phone)).toContain('Space station at 23:08 over Cabin');
});

test('with an empty list, the notice to reopen the app is timed for the return', async () => {
  setClock('2027-01-02T12:00Z');
  const phone = phoneInUse({
    places: [SYDNEY],
    region: { timeZone: SYDNEY.timeZone },
    settings: { notificationsOn: true },
  });

  await refreshInBackground(phone);

  expect(phone.alerts.pending()).toMatchObject([
    { id: 'refresh', fireAtMs: Date.parse('2027-01-13T12:00+11:00') },
  ]);
});

test('a run waits for a slow one before it', async () => {
  const { phone, data } = await launch();
  phone.alerts.replaceAll.mockClear().mockReturnValueOnce(new Promise(() => {}));

  data.settings.setState({ leadMin: 5 });
  data.settings.setState({ leadMin: 60 });
  await settled();

  expect(phone.alerts.replaceAll).toHaveBeenCalledTimes(1);
});

/** Alerts for a pass that an earlier one was for too. The two neighbours see the same passes. */
function countRepeats(alerts) {
  const passes = alerts.map(({ id }) => passRefOf(id.replace(NEXT_DOOR.id, CABIN.id)));
  const isSame = (a, b) =>
    a.placeId === b.placeId && Math.abs(a.startMs - b.startMs) <= SAME_PASS_MS;
  return passes.filter((pass, index) =>
    passes.slice(0, index).some((earlier) => isSame(earlier, pass)),
  ).length;
}

test('whatever changes, at most 20 alerts are pending, none in the past and none twice', async () => {
  const changes = fc.oneof(
    fc.record({ activeId: fc.constantFrom(...PLACES.map(({ id }) => id)) }),
    fc.record({
      settings: fc.record({
        leadMin: fc.constantFrom(...LEAD_TIMES_MIN),
        notifyMinElevDeg: fc.constantFrom(...ALERT_HEIGHTS_DEG),
      }),
    }),
    fc.record({ laterMs: fc.noBias(fc.integer({ min: 1, max: 72 * HOUR_MS })) }),
    fc.record({ elements: fc.constantFrom(BEFORE_REBOOST, AFTER_REBOOST) }),
    fc.record({ remindedRow: fc.nat(40) }),
  );

  async function apply({ activeId, settings, laterMs, elements, remindedRow }, { phone, data }) {
    const reminded = data.forecast.getState().sightings[remindedRow];
    if (reminded) setReminder(data, reminded, true);
    if (activeId) data.places.setState({ activeId });
    if (settings) data.settings.setState(settings);
    if (laterMs) {
      jest.setSystemTime(Date.now() + laterMs);
      phone.foreground.emit(true);
    }
    if (elements) {
      phone.server.elements = elements;
      await refreshOrbit(data, phone);
    }
    await settled();
  }

  await fc.assert(
    fc.asyncProperty(fc.array(changes, { minLength: 4 }), async (sequence) => {
      const app = await launch();
      for (const change of sequence) {
        await apply(change, app);

        const [plan] = app.phone.alerts.replaceAll.mock.lastCall;
        expect(plan.length).toBeLessThanOrEqual(20);
        expect(plan.filter(({ fireAtMs }) => fireAtMs <= Date.now())).toEqual([]);
        expect(countRepeats([...app.phone.alerts.delivered(), ...plan])).toBe(0);
      }
      app.stop();
    }),
    { numRuns: 25 },
  );
});

import { AFTER_REBOOST, aTrajectory, BEFORE_REBOOST, daysFrom } from '@sighting/core/test/examples';
import { screen } from '@testing-library/react-native';

import { fakePhone } from '../../test/fakes/phone';
import {
  killAndReopen,
  phoneInUse,
  pullToRefresh,
  renderApp,
  returnToApp,
  setClock,
} from '../../test/renderApp';

test('nothing is fetched before the welcome is done', async () => {
  const { orbitSource } = await renderApp(fakePhone());

  expect(orbitSource.fetchElements).not.toHaveBeenCalled();
});

test.each([
  ['2027-01-08T11:00Z', 1],
  ['2027-01-08T13:00Z', 2],
])(
  'fetched at noon and reopened at %s, the app has made %d requests',
  async (reopenedAt, requests) => {
    const phone = await renderApp();

    setClock(reopenedAt);
    await killAndReopen(phone);

    expect(phone.orbitSource.fetchElements).toHaveBeenCalledTimes(requests);
  },
);

test('older elements from the backend do not replace newer ones', async () => {
  const phone = await renderApp();

  phone.server.elements = AFTER_REBOOST;
  await pullToRefresh();

  expect(screen.getByText('18:45')).toBeOnTheScreen();
});

test('sightings are marked as estimated from a failed refresh until one succeeds', async () => {
  const phone = phoneInUse();
  phone.server.isReachable = false;
  await renderApp(phone);
  expect(screen.getByText(/Times are estimated/)).toBeOnTheScreen();

  phone.server.isReachable = true;
  await returnToApp(phone);
  expect(screen.queryByText(/Times are estimated/)).toBeNull();
});

test('elements just fetched but 40 days old give no times and no alerts', async () => {
  setClock('2027-02-11T12:00Z');

  const { alerts } = await renderApp(phoneInUse({ settings: { notificationsOn: true } }));

  expect(screen.getByText('Orbit data is out of date')).toBeOnTheScreen();
  expect(alerts.pending()).toEqual([]);
});

test('a planned burn moves the next sighting, also offline after a restart', async () => {
  setClock('2026-07-07T02:30Z');
  const phone = phoneInUse({ elements: BEFORE_REBOOST });
  phone.server.trajectory = aTrajectory(AFTER_REBOOST, daysFrom(Date.parse('2026-07-06'), 3));
  await renderApp(phone);

  phone.server.isReachable = false;
  await killAndReopen(phone);

  expect(screen.getByText('23:08')).toBeOnTheScreen();
});

test('a trajectory that failed to come is asked for again at the next launch', async () => {
  const phone = phoneInUse();
  phone.orbitSource.fetchTrajectory.mockRejectedValueOnce(new Error('Timed out'));
  await renderApp(phone);

  await killAndReopen(phone);

  expect(phone.orbitSource.fetchTrajectory).toHaveBeenCalledTimes(2);
});

import { screen } from '@testing-library/react-native';

import { openTab, phoneInUse, press, renderApp, setClock } from '../../../test/renderApp';

/** The first pass of 14 January goes overhead, and the second stays low. */
async function openSighting(row = /17:54, rated/, settings = {}) {
  setClock('2027-01-14T12:00Z');
  const phone = await renderApp(phoneInUse({ settings }));
  await openTab('Sightings');
  await press(new RegExp(`January 14 at ${row.source}`));
  return phone;
}

const hasAlertAt = ({ alerts }, fireAt) =>
  alerts.pending().some(({ fireAtMs }) => new Date(fireAtMs).toISOString().startsWith(fireAt));

test('the chart has a description', async () => {
  await openSighting();

  expect(
    screen.getByRole('img', {
      name: /^Sky chart. Appears 10° up in the south-west. Highest at 89°, right overhead/,
    }),
  ).toBeOnTheScreen();
});

test('brightness comes in words first', async () => {
  await openSighting();

  expect(screen.getByText('About as bright as Venus')).toBeOnTheScreen();
  expect(screen.getByText('Magnitude about -3.8')).toBeOnTheScreen();
});

test('"Open in AR" shows that sighting, not the next one', async () => {
  await openSighting(/19:32/);

  await press('Open in AR');
  await press('Station info');

  expect(screen.getByText('19:32')).toBeOnTheScreen();
});

test('AR is about the next sighting again at the visit after', async () => {
  await openSighting(/19:32/);
  await press('Open in AR');

  await openTab('Home');
  await openTab('AR');
  await press('Station info');

  expect(screen.getByText('17:54')).toBeOnTheScreen();
});

test('the toggle adds an alert below the threshold', async () => {
  const phone = await openSighting(/19:32/, { notificationsOn: true, notifyMinElevDeg: 40 });

  await press('Remind me', 'switch');

  expect(screen.getByRole('switch', { name: 'Remind me' })).toBeChecked();
  expect(hasAlertAt(phone, '2027-01-15T00:22')).toBe(true);
});

test('the toggle takes away an alert above the threshold', async () => {
  const phone = await openSighting(/17:54/, { notificationsOn: true });
  expect(hasAlertAt(phone, '2027-01-14T22:44')).toBe(true);

  await press('Remind me', 'switch');
  expect(hasAlertAt(phone, '2027-01-14T22:44')).toBe(false);
});

test('an alert in quiet hours can be made to sound', async () => {
  const { alerts } = await openSighting(/17:54/, { notificationsOn: true, quietFromHour: 17 });
  expect(alerts.pending()[0].silent).toBe(true);

  await press('Play a sound in quiet hours', 'switch');
  expect(alerts.pending()[0].silent).toBe(false);
});

test('the toggle says when the master switch is off', async () => {
  await openSighting();

  expect(screen.getByRole('switch', { name: /All alerts are off/ })).not.toBeChecked();
});

test("sharing gives a sentence with the place's name and no coordinates", async () => {
  const { systemUi } = await openSighting();

  await press('Share');

  expect(systemUi.share).toHaveBeenCalledWith(
    'The space station passes over Cabin on Thursday, January 14 at 17:54: it appears in the south-west, reaches 89° and is visible for 5 minutes.',
  );
});

test("the calendar gets the sighting's times and its place's name", async () => {
  const { systemUi } = await openSighting();

  await press('Add to calendar');

  expect(systemUi.addToCalendar.mock.lastCall).toMatchObject([
    {
      location: 'Cabin',
      start: expect.stringMatching('2027-01-14T22:54:44'),
      end: expect.stringMatching('2027-01-14T22:59'),
    },
  ]);
});

test('a calendar that cannot be opened says so', async () => {
  const { systemUi } = await openSighting();
  systemUi.addToCalendar.mockRejectedValue(new Error('No activity found'));

  await press('Add to calendar');

  expect(screen.getByText(/calendar could not be opened/)).toBeOnTheScreen();
});

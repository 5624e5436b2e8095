import { screen } from '@testing-library/react-native';

import { LONDON, SVALBARD, SYDNEY, TOKYO } from '../../../test/builders';
import { phoneInUse, press, renderApp, returnToApp, setClock, wait } from '../../../test/renderApp';

test('a sighting under way keeps its start, and says until when it lasts', async () => {
  setClock('2027-01-14T22:56Z');

  await renderApp();

  expect(screen.getByText('17:54')).toBeOnTheScreen();
  expect(screen.getByText('Visible now, until 17:59')).toBeOnTheScreen();
});

test('when a sighting ends, the next one takes its place', async () => {
  setClock('2027-01-14T22:58Z');
  await renderApp();

  await wait(115_000);

  expect(screen.getByText('19:32')).toBeOnTheScreen();
});

test('a place abroad shows its own clock, and says so', async () => {
  setClock('2027-01-10T08:00Z');

  await renderApp(phoneInUse({ places: [TOKYO], region: { timeZone: 'America/Los_Angeles' } }));

  expect(screen.getByText('17:59')).toBeOnTheScreen();
  expect(screen.getByText('Tokyo time')).toBeOnTheScreen();
});

test('a sighting under a minute is "1 min", and marked as brief', async () => {
  setClock('2027-01-11T19:00Z');

  await renderApp(phoneInUse({ places: [LONDON] }));

  expect(screen.getByText('1 min')).toBeOnTheScreen();
  expect(screen.getByText('Brief')).toBeOnTheScreen();
});

test('a poor next sighting comes with a pointer to the next good one', async () => {
  await renderApp();

  await press('Next good sighting');

  expect(screen.getByText('Monday, January 11')).toBeOnTheScreen();
});

test('in the Arctic it says that the station is never visible', async () => {
  await renderApp(phoneInUse({ places: [SVALBARD] }));

  expect(screen.getByText('The station is never visible this far north')).toBeOnTheScreen();
});

test('out of season it says when sightings return', async () => {
  setClock('2027-01-02T12:00Z');

  await renderApp(phoneInUse({ places: [SYDNEY] }));

  expect(screen.getByText(/No visible passes soon/)).toBeOnTheScreen();
  expect(screen.getByText('Sightings return around January 14.')).toBeOnTheScreen();
});

test("the map's marker moves without any request", async () => {
  const { positionSource } = await renderApp();
  const description = () => screen.getByLabelText(/World map/).props.accessibilityLabel;
  const before = description();

  await wait(5000);

  expect(description()).not.toBe(before);
  expect(positionSource.fetchPosition).not.toHaveBeenCalled();
});

describe('the offer of alerts', () => {
  test('is not made while there is no sighting', async () => {
    await renderApp(phoneInUse({ places: [SVALBARD] }));

    expect(screen.queryByText('Turn on alerts')).toBeNull();
  });

  test('asks the system only when it is taken', async () => {
    const { alerts } = await renderApp();
    expect(alerts.permission.request).not.toHaveBeenCalled();

    await press('Turn on alerts');
    expect(alerts.pending()[0].title).toBe('Space station at 18:45 over Cabin');
  });

  test("after a refusal, alerts begin once the system's settings allow them", async () => {
    const phone = await renderApp();
    phone.alerts.permission.answer = 'denied';
    await press('Turn on alerts');
    await press('Allow in system settings');

    phone.alerts.permission.current = 'granted';
    await returnToApp(phone);

    expect(phone.alerts.pending()).not.toEqual([]);
  });

  test('without exact timing, alerts are still set and that page is opened', async () => {
    const { alerts } = await renderApp();
    alerts.hasExactTiming.mockResolvedValue(false);

    await press('Turn on alerts');

    expect(alerts.pending()).not.toEqual([]);
    expect(alerts.openExactTimingSettings).toHaveBeenCalled();
  });
});

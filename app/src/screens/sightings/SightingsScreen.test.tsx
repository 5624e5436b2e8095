import { NOW_MS } from '@sighting/core/test/examples';
import { screen } from '@testing-library/react-native';

import {
  openTab,
  phoneInUse,
  press,
  renderApp,
  setClock,
  sightingRows,
} from '../../../test/renderApp';

async function openSightings(phone = phoneInUse()) {
  await renderApp(phone);
  await openTab('Sightings');
  return phone;
}

test('a screen reader gets each sighting as one sentence', async () => {
  await openSightings();

  expect(sightingRows()[1]).toBe(
    'Sunday, January 10 at 17:57, rated Poor, 2 minutes, up to 16°, appears in the south and disappears in the south-east',
  );
});

test('a sighting long after the epoch is marked', async () => {
  await openSightings();

  expect(sightingRows()[4]).toMatch(/January 12.*Time may shift$/);
});

test('a filter leaves Home and the alerts with the true next sighting', async () => {
  const { alerts } = await openSightings(phoneInUse({ settings: { notificationsOn: true } }));
  await press('Filters', 'switch');
  await press('Max height: ≥60°', 'radio');

  await openTab('Home');

  expect(screen.getByText('18:45')).toBeOnTheScreen();
  expect(alerts.pending()[0].title).toContain('18:45');
});

test('a list that the orbit data cuts short says so', async () => {
  setClock('2027-01-21T12:00Z');

  await openSightings();

  expect(screen.getByText(/out of date after January 22/)).toBeOnTheScreen();
});

describe('clouds', () => {
  const withClouds = () => phoneInUse({ settings: { cloudsOn: true } });

  test('are not asked for until they are turned on', async () => {
    const { cloudSource } = await openSightings();

    expect(cloudSource.fetchForecast).not.toHaveBeenCalled();
  });

  test('are asked for by cell, not by place', async () => {
    const { cloudSource } = await openSightings(withClouds());

    expect(cloudSource.fetchForecast.mock.calls).toEqual([[{ lat: 45.5, lon: -73.5 }]]);
  });

  test('show as far as the forecast reaches, with credit', async () => {
    const phone = withClouds();
    phone.server.cloudPoints = [NOW_MS, Date.parse('2027-01-10T12:00Z')].map((timeMs) => ({
      timeMs,
      coverPercent: 40,
    }));

    await openSightings(phone);

    expect(screen.getAllByText('40% cloud')).toHaveLength(1);
    expect(screen.getByText(/MET Norway/)).toBeOnTheScreen();
  });

  test('that fail to load leave the sightings as they are', async () => {
    const phone = withClouds();
    phone.cloudSource.fetchForecast.mockRejectedValue(new Error('503'));

    await openSightings(phone);

    expect(screen.getByText('18:45')).toBeOnTheScreen();
    expect(screen.queryByText(/cloud/i)).toBeNull();
  });
});

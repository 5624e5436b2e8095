import { screen } from '@testing-library/react-native';

import { happen, openSettings, press, renderApp, wait } from '../renderApp';

async function sendTestAlert() {
  const phone = await renderApp();
  await openSettings('Notifications');
  await press('Alerts', 'switch');
  await press('Minutes of notice: 5', 'radio');
  await press('Send a test alert');
  return phone;
}

test('the alert for a test sighting 6 minutes ahead arrives a minute later', async () => {
  const { alerts } = await sendTestAlert();

  await wait(58_000);
  expect(alerts.delivered()).toEqual([]);

  await wait(2000);
  expect(alerts.delivered()).toMatchObject([{ title: 'Test: space station at 07:06 over Cabin' }]);
});

test('tapping it opens AR with the Info sheet on that sighting', async () => {
  const { alerts } = await sendTestAlert();
  await wait(60_000);

  await happen(() => alerts.tap(alerts.delivered()[0]));

  expect(screen.getByTestId('sensor')).toBeOnTheScreen();
  expect(screen.getByText('Test sighting')).toBeOnTheScreen();
  expect(screen.getByText('07:06')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { happen, openTab, phoneInUse, press, renderApp, wait } from '../renderApp';

async function openResources(phone = phoneInUse()) {
  await renderApp(phone);
  await openTab('Resources');
  return phone;
}

test('online, the stream plays', async () => {
  await openResources();

  await press('Live Stream');

  expect(screen.getByTestId('player')).toBeOnTheScreen();
  expect(screen.getByText('Live from the station')).toBeOnTheScreen();
});

test('with the network off, it is unavailable', async () => {
  const phone = await openResources();
  phone.server.isReachable = false;

  await press('Live Stream');

  expect(screen.getByText('Stream unavailable')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open outside the app' })).toBeOnTheScreen();
});

test('on a phone that was never online, "Try again" plays it once there is a network', async () => {
  const phone = phoneInUse();
  phone.server.isReachable = false;
  await openResources(phone);
  await press('Live Stream');

  phone.server.isReachable = true;
  await press('Try again');

  expect(screen.getByText('Live from the station')).toBeOnTheScreen();
});

test('a player that never starts is given up on', async () => {
  const phone = phoneInUse();
  phone.views.StreamPlayer = jest.fn(() => null);
  await openResources(phone);
  await press('Live Stream');

  await wait(20_000);

  expect(screen.getByText('Stream unavailable')).toBeOnTheScreen();
});

test('it stops when the user leaves the app', async () => {
  const phone = await openResources();
  await press('Live Stream');

  await happen(() => phone.foreground.emit(false));

  expect(screen.queryByTestId('player')).toBeNull();
});

import { screen } from '@testing-library/react-native';

import { press, renderApp, wait } from '../renderApp';

const mapDescription = () =>
  screen.getByRole('img', { name: /The station is over/ }).props['aria-label'];

test('offline, the position still moves and is labelled as estimated', async () => {
  const phone = await renderApp();
  phone.server.isReachable = false;
  await press(/World map/);
  const before = mapDescription();

  await wait(10_000);

  expect(mapDescription()).not.toBe(before);
  expect(screen.getByText('Position estimated')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { killAndReopen, openTab, phoneInUse, press, renderApp } from '../renderApp';

test('a tutorial that was seen does not play after a restart', async () => {
  const phone = await renderApp(phoneInUse({ settings: { tutorialHomeDone: false } }));
  await press('Skip');

  await killAndReopen(phone);

  expect(screen.getByText('Next sighting')).toBeOnTheScreen();
  expect(screen.queryByText('1 of 4')).toBeNull();
});

test('"Restart tutorials" plays both again', async () => {
  await renderApp();
  await openTab('Settings');
  await press('Restart tutorials');

  await openTab('Home');
  expect(screen.getByText('1 of 4')).toBeOnTheScreen();

  await press('Skip');
  await openTab('AR');
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { fakePhone } from '../fakes/phone';
import { press, renderApp, type } from '../renderApp';

test('with location denied, a typed place gets its sightings', async () => {
  const phone = await renderApp(fakePhone());
  phone.location.permission.answer = 'denied';
  await press('Use my location');

  await type('Name', 'Cabin');
  await type('Latitude', '45.5');
  await type('Longitude', '−73.6');
  await press('Save place');
  await press('Skip');

  expect(screen.getByText('Cabin')).toBeOnTheScreen();
  expect(screen.getByText('18:45')).toBeOnTheScreen();
});

test('when no fix comes, manual entry says why', async () => {
  const phone = await renderApp(fakePhone());
  phone.fix = null;

  await press('Use my location');

  expect(screen.getByText(/could not find its location/)).toBeOnTheScreen();
});

test('someone who gives no place is prompted on Home', async () => {
  await renderApp(fakePhone());

  for (const button of ['Choose a place', 'Not now', 'Skip']) await press(button);

  expect(screen.getByRole('button', { name: 'Add a place' })).toBeOnTheScreen();
});

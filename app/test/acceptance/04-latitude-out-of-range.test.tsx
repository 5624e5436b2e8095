import { screen } from '@testing-library/react-native';

import { fakePhone } from '../fakes/phone';
import { press, renderApp, type } from '../renderApp';

test('latitude 95 is not saved, and the error gives the range', async () => {
  const phone = await renderApp(fakePhone());
  await press('Choose a place');

  await type('Name', 'Cabin');
  await type('Latitude', '95');
  await type('Longitude', '-73.6');
  await press('Save place');

  expect(screen.getByText('Latitude must be between −90 and 90.')).toBeOnTheScreen();
  expect(phone.storage.items.has('places')).toBe(false);
});

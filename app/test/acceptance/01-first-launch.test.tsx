import { screen } from '@testing-library/react-native';

import { fakePhone } from '../fakes/phone';
import { press, renderApp } from '../renderApp';

beforeEach(async () => {
  await renderApp(fakePhone());
  await press('Use my location');
});

test('allowing location leads to the Home tutorial', () => {
  expect(screen.getByText('1 of 4')).toBeOnTheScreen();
});

test('after the tutorial, Home gives the place, a date and a time to the minute', async () => {
  for (const button of ['Next', 'Next', 'Next', 'Done']) await press(button);

  expect(screen.getByText('Montréal')).toBeOnTheScreen();
  expect(screen.getByText('Saturday, January 9')).toBeOnTheScreen();
  expect(screen.getByText('18:45')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { openTab, press, renderApp } from '../renderApp';

test('filters that exclude everything say so, and offer Reset', async () => {
  await renderApp();
  await openTab('Sightings');
  await press('Filters', 'switch');

  await press('Time of day: Morning', 'radio');

  expect(screen.getByText('No sightings match these filters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reset' })).toBeOnTheScreen();
});

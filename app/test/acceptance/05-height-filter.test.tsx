import { openTab, press, renderApp, sightingRows } from '../renderApp';

const heights = () => sightingRows().map((row) => Number(/up to (\d+)°/.exec(row)[1]));

beforeEach(async () => {
  await renderApp();
  await openTab('Sightings');
  await press('Filters', 'switch');
});

test('with max height at 40° or more, only such rows remain', async () => {
  await press('Max height: ≥40°', 'radio');

  expect(heights()).toEqual([52, 89, 42, 46]);
});

test('Reset brings the full list back', async () => {
  const fullList = sightingRows();
  await press('Max height: ≥40°', 'radio');

  await press('Reset');

  expect(sightingRows()).toEqual(fullList);
});

import { screen } from '@testing-library/react-native';

import { coordinatesUnder } from '../../src/model/map/viewport';
import { ShapesLayer } from '../../src/ui/outlineMap/ShapesLayer';
import { StationDot } from '../../src/ui/sighting/PassPath';
import { press, renderApp, wait } from '../renderApp';

/** Home's small map is still mounted underneath. */
const topmost = (component) => screen.UNSAFE_getAllByType(component).at(-1).props;

function underMarker() {
  const { lat, lon } = coordinatesUnder(topmost(ShapesLayer).frame, topmost(StationDot));
  return [lat.toFixed(3), lon.toFixed(3)];
}

beforeEach(async () => {
  await renderApp();
  await press(/World map/);
});

test('in 10 s the marker moves', async () => {
  const before = topmost(StationDot);

  await wait(10_100);

  expect(topmost(StationDot)).not.toEqual(before);
});

test('in 10 s the timestamp updates', async () => {
  await wait(10_100);

  expect(screen.getByText('Live')).toBeOnTheScreen();
  expect(screen.getByText('Updated 07:00:10')).toBeOnTheScreen();
});

test('the globe shows the same position', async () => {
  const onFlatMap = underMarker();

  await press('View: 3D', 'radio');

  expect(topmost(ShapesLayer).frame.mode).toBe('globe');
  expect(underMarker()).toEqual(onFlatMap);
});

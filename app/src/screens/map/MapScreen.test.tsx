import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { happen, phoneInUse, press, renderApp, setClock, wait } from '../../../test/renderApp';
import { CoastLayer } from '../../ui/outlineMap/CoastLayer';
import { OutlineMap } from '../../ui/outlineMap/OutlineMap';

async function openMap(phone = phoneInUse()) {
  await renderApp(phone);
  await press(/World map/);
  return phone;
}

/** Home's small map is still mounted underneath. */
const topmost = (component) => screen.UNSAFE_getAllByType(component).at(-1).props;

test('the position is asked for every 5 s', async () => {
  const { positionSource } = await openMap();

  await wait(15_000);

  expect(positionSource.fetchPosition).toHaveBeenCalledTimes(4);
});

test('it is not asked for in the background', async () => {
  const { positionSource, foreground } = await openMap();

  await happen(() => foreground.emit(false));
  await wait(15_000);

  expect(positionSource.fetchPosition).toHaveBeenCalledTimes(1);
});

test('after a failure the next request waits 30 s', async () => {
  const phone = phoneInUse();
  phone.server.isReachable = false;
  await openMap(phone);

  await wait(29_000);
  expect(phone.positionSource.fetchPosition).toHaveBeenCalledTimes(1);

  await wait(2000);
  expect(phone.positionSource.fetchPosition).toHaveBeenCalledTimes(2);
});

test('on a failure the marker goes on at once, and is called estimated after 30 s', async () => {
  const { server } = await openMap();
  server.isReachable = false;

  await wait(6000);
  expect(screen.getByText('Updated 07:00:05')).toBeOnTheScreen();
  expect(screen.queryByText('Position estimated')).toBeNull();

  await wait(26_000);
  expect(screen.getByText('Position estimated')).toBeOnTheScreen();
});

test('elements too old to trust give no marker', async () => {
  setClock('2027-02-11T12:00Z');
  const phone = phoneInUse();
  phone.server.isReachable = false;

  await openMap(phone);

  expect(topmost(OutlineMap).shapes.station).toBeNull();
  expect(screen.getByText('Position unknown')).toBeOnTheScreen();
});

test('a tick redraws no coastline', async () => {
  await openMap();
  const before = topmost(CoastLayer.type).frame;

  await wait(5100);

  expect(topmost(CoastLayer.type).frame).toBe(before);
});

test('the map follows the station until the user pans, and again on request', async () => {
  await openMap();

  await happen(() =>
    fireGestureHandler(getByGestureTestId('map-pan'), [
      { state: State.ACTIVE },
      { translationX: 80 },
    ]),
  );
  expect(topmost(OutlineMap).follow).toBeNull();

  await press('Follow the station');
  expect(topmost(CoastLayer.type).frame.viewport.center.lon).toBe(topmost(OutlineMap).follow.lon);
});

test("a region's miles lead, with kilometres beside them", async () => {
  await openMap(phoneInUse({ region: { usesMiles: true } }));

  expect(screen.getAllByText(/mph|km\/h/).map(({ children }) => children[0])).toEqual([
    '17,144 mph',
    '27,590 km/h',
  ]);
});

test('when tiles fail to load, the outline map takes over', async () => {
  const phone = phoneInUse();
  phone.views.TileMap = jest.fn(() => null);
  await openMap(phone);

  await happen(topmost(phone.views.TileMap).onLoadError);

  expect(screen.UNSAFE_queryByType(phone.views.TileMap)).toBeNull();
  expect(screen.UNSAFE_getAllByType(OutlineMap)).toHaveLength(2);
});

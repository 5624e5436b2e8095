import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { orbitFromElements, stationPositionAt } from '@sighting/core';
import { JANUARY_ELEMENTS, NOW_MS } from '@sighting/core/test/examples';
import { act, render, screen } from '@testing-library/react-native';

import { groundTrack, nightAt, pointAt, stationShapes } from '../../model/map/shapes';
import { mapboxMap } from './mapboxMap';

jest.mock('@rnmapbox/maps', () => ({
  ...Object.fromEntries(
    [
      'MapView',
      'Camera',
      'ShapeSource',
      'BackgroundLayer',
      'FillLayer',
      'LineLayer',
      'CircleLayer',
    ].map((name) => [name, name]),
  ),
  setAccessToken: jest.fn(async () => {}),
  setTelemetryEnabled: jest.fn(),
}));

const orbit = orbitFromElements(JANUARY_ELEMENTS);
const position = stationPositionAt(orbit, NOW_MS);
const shapes = {
  night: nightAt(NOW_MS),
  place: pointAt({ lat: 1, lon: 2 }),
  station: stationShapes(position, groundTrack(orbit, NOW_MS)),
};
const propsOf = (type) => screen.UNSAFE_getByType(type).props;

function mount(changes = {}) {
  const MapboxMap = mapboxMap('pk.public');
  const props = {
    mode: 'flat',
    shapes,
    follow: position,
    onPan: jest.fn(),
    onLoadError: jest.fn(),
    ...changes,
  };
  render(<MapboxMap {...props} />);
  return props;
}

const wait = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function show(changes) {
  const props = mount(changes);
  await wait(0);
  return props;
}

beforeEach(() => jest.useFakeTimers());

test.each([undefined, '', 'sk.secret'])('with the token %p there is no map to mount', (token) => {
  expect(mapboxMap(token)).toBeNull();
});

test('no map shows until the token is set and telemetry is off', async () => {
  mount();
  expect(screen.UNSAFE_queryByType('MapView')).toBeNull();

  await wait(0);
  expect(setAccessToken).toHaveBeenCalledWith('pk.public');
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test.each([
  ['flat', 'mercator'],
  ['globe', 'globe'],
])('the %s map uses the %s projection', async (mode, projection) => {
  await show({ mode });

  expect(propsOf('MapView').projection).toBe(projection);
});

test('it draws every shape that it is given', async () => {
  await show();

  const drawn = screen.UNSAFE_getAllByType('ShapeSource').map(({ props }) => props.shape);
  expect(new Set(drawn)).toEqual(
    new Set([shapes.night, shapes.place, ...Object.values(shapes.station)]),
  );
});

test('the camera follows the station', async () => {
  await show();

  expect(propsOf('Camera').centerCoordinate).toEqual([position.lon, position.lat]);
});

test("only the user's own moves count as panning", async () => {
  const { onPan } = await show();

  propsOf('MapView').onCameraChanged({ gestures: { isGestureActive: false } });
  propsOf('MapView').onCameraChanged({ gestures: { isGestureActive: true } });

  expect(onPan).toHaveBeenCalledTimes(1);
});

test('a loading error is passed on', async () => {
  const { onLoadError } = await show();

  propsOf('MapView').onMapLoadingError();

  expect(onLoadError).toHaveBeenCalled();
});

test('a style that never loads is an error', async () => {
  const { onLoadError } = await show();

  await wait(10_000);

  expect(onLoadError).toHaveBeenCalled();
});

test('a style that has loaded is not given up on', async () => {
  const { onLoadError } = await show();

  act(propsOf('MapView').onDidFinishLoadingStyle);
  await wait(10_000);

  expect(onLoadError).not.toHaveBeenCalled();
});

import { aTrajectory, daysFrom, JANUARY_ELEMENTS, NOW_MS } from '@sighting/core/test/examples';

import { EXAMPLE_POSITION } from '../../../dev/fakes/positionSource';
import { fakePushToken } from '../../../dev/fakes/pushRegistrar';
import { backendServices } from './backendServices';

const token = { ...fakePushToken, giveUp: jest.fn(async () => {}) };
const { positionSource, orbitSource, pushRegistrar } = backendServices(
  'https://backend.example/',
  token,
);

const replyWith = (body, init) => fetch.mockImplementation(async () => new Response(body, init));

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn();
});

test('the position comes from its route', async () => {
  replyWith(JSON.stringify(EXAMPLE_POSITION));

  expect(await positionSource.fetchPosition()).toEqual(EXAMPLE_POSITION);
  expect(fetch.mock.lastCall[0].url).toBe('https://backend.example/v1/satellites/25544');
});

test('a position that takes 4 s has failed', async () => {
  fetch.mockReturnValue(new Promise(() => {}));

  const failure = positionSource.fetchPosition().catch((error) => error.name);
  await jest.advanceTimersByTimeAsync(4000);

  expect(await failure).toBe('TimeoutError');
});

test('a rate-limited position is not retried', async () => {
  replyWith('', { status: 429, headers: { 'retry-after': '1' } });

  await expect(positionSource.fetchPosition()).rejects.toThrow('429');
  expect(fetch).toHaveBeenCalledTimes(1);
});

test.each([
  ["a hotel's sign-in page", '<!doctype html><title>Welcome</title>'],
  ['a cut line', JSON.stringify({ ...JANUARY_ELEMENTS, line2: '2 25544  51.6330', fetchedAt: 0 })],
])('%s is refused as elements', async (_, body) => {
  replyWith(body);

  await expect(orbitSource.fetchElements()).rejects.toThrow();
});

test('a trajectory comes with its ETag', async () => {
  const trajectory = aTrajectory(JANUARY_ELEMENTS, daysFrom(NOW_MS, 0.1));
  replyWith(JSON.stringify(trajectory), { headers: { etag: '"new"' } });

  expect(await orbitSource.fetchTrajectory(null)).toEqual({ trajectory, etag: '"new"' });
});

test('a trajectory that is held is not downloaded again', async () => {
  replyWith(null, { status: 304 });

  expect(await orbitSource.fetchTrajectory('"held"')).toBeNull();
  expect(fetch.mock.lastCall[0].headers.get('if-none-match')).toBe('"held"');
});

test('the device gives up its token even if the backend cannot be told', async () => {
  replyWith('', { status: 400 });

  await expect(pushRegistrar.unregister(await token.obtain())).rejects.toThrow();
  expect(token.giveUp).toHaveBeenCalled();
});

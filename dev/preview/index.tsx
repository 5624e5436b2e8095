/**
 * The app in a browser, with stand-ins for the device. URL parameters:
 *   clock=2027-01-08T01:10Z   place=45.5,-73.6   deny=location,camera,notifications   backend=fake
 */
import { backendServices } from '@sighting/app/src/backend/backendServices';
import { registerRootComponent } from 'expo';

import { fakeContentFeed } from '../fakes/contentFeed';
import { fakePositionSource } from '../fakes/positionSource';
import { fakePushRegistrar, fakePushToken } from '../fakes/pushRegistrar';
import { DevApp, devSetup } from '../replay/DevApp';
import { fetchReplayTimeMs } from '../replay/replay';
import { browserDevice } from './browserDevice';

const HOUSTON = '29.76,-95.37';
const FAKE_BACKEND = {
  positionSource: fakePositionSource,
  contentFeed: fakeContentFeed,
  pushRegistrar: fakePushRegistrar,
};

const parameters = new URLSearchParams(location.search);
const [lat = 0, lon = 0] = (parameters.get('place') ?? HOUSTON).split(',').map(Number);
const clock = parameters.get('clock');
const backendUrl = `http://${location.hostname}:${process.env.EXPO_PUBLIC_BACKEND_PORT ?? 3000}`;

const services = {
  ...browserDevice({ lat, lon }, parameters.get('deny')?.split(',') ?? []),
  ...backendServices(backendUrl, fakePushToken),
  ...(parameters.get('backend') === 'fake' && FAKE_BACKEND),
};
const replayStartMs = clock ? Promise.resolve(Date.parse(clock)) : fetchReplayTimeMs(backendUrl);
const setup = replayStartMs.then((startMs) => devSetup(services, startMs));

registerRootComponent(() => <DevApp setup={setup} />);

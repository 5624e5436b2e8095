/** For a development build on a phone: its real services, and the backend on the computer that runs Metro. */
import { runInBackground } from '@sighting/app/src/phone/backgroundTask';
import { phoneServices } from '@sighting/app/src/phone/phoneServices';
import { refreshInBackground } from '@sighting/app/src/sync/refreshInBackground';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { DevApp, devSetup } from '../replay/DevApp';
import { fetchReplayTimeMs } from '../replay/replay';

const metro = new URL(`http://${Constants.expoConfig?.hostUri}`);
const backendUrl = `http://${metro.hostname}:3000`;
const setup = fetchReplayTimeMs(backendUrl).then((startMs) =>
  devSetup(phoneServices(backendUrl), startMs),
);

runInBackground(async () => refreshInBackground((await setup).services));
registerRootComponent(() => <DevApp setup={setup} />);

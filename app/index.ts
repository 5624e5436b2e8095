import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { runInBackground } from './src/phone/backgroundTask';
import { phoneServices } from './src/phone/phoneServices';
import { refreshInBackground } from './src/sync/refreshInBackground';

// Expo writes the address in when it bundles, and app.config.ts refuses a release without one.
const services = phoneServices(process.env.EXPO_PUBLIC_BACKEND_URL!);

runInBackground(() => refreshInBackground(services));
registerRootComponent(() => createElement(App, { services }));

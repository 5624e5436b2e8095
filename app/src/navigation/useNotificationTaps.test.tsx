import { screen } from '@testing-library/react-native';

import { SAMPLE_ARTICLES } from '../../../dev/fakes/sampleArticles';
import { CABIN, TOKYO } from '../../test/builders';
import {
  happen,
  killAndReopen,
  openSettings,
  phoneInUse,
  press,
  renderApp,
  setClock,
} from '../../test/renderApp';
import { sightingIdOf } from '../model/sightings/placedSighting';

function alertFor(start) {
  const sightingId = sightingIdOf({ placeId: CABIN.id, startMs: Date.parse(start) });
  return { id: sightingId, payload: { type: 'sighting', sightingId } };
}

const OVERHEAD_PASS = alertFor('2027-01-14T22:54:44Z');

async function launchByTap(alert, phone = phoneInUse()) {
  phone.alerts.tap(alert);
  return renderApp(phone);
}

test("a tap that launches the app opens that sighting's sheet, and the tutorial waits for it to close", async () => {
  await launchByTap(OVERHEAD_PASS, phoneInUse({ settings: { tutorialArDone: false } }));
  expect(screen.getByText('17:54')).toBeOnTheScreen();
  expect(screen.queryByText('1 of 3')).toBeNull();

  await press('Close');
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('a tap is acted on once, though the system gives it again at the next launch', async () => {
  const phone = await launchByTap(OVERHEAD_PASS);

  await killAndReopen(phone);

  expect(screen.queryByTestId('sensor')).toBeNull();
});

test('a tap reaches AR from deep in another screen', async () => {
  const { alerts } = await renderApp();
  await openSettings('About');

  await happen(() => alerts.tap(OVERHEAD_PASS));

  expect(screen.getByText('17:54')).toBeOnTheScreen();
});

test('a tap works while the app is in the background', async () => {
  const { alerts, foreground } = await renderApp();
  await happen(() => foreground.emit(false));

  await happen(() => alerts.tap(OVERHEAD_PASS));
  await happen(() => foreground.emit(true));

  expect(screen.getByText('17:54')).toBeOnTheScreen();
});

test('the sighting is found though its start has moved and another place is active', async () => {
  await launchByTap(alertFor('2027-01-14T22:50:00Z'), phoneInUse({ places: [TOKYO, CABIN] }));

  expect(screen.getByRole('heading', { name: 'Cabin' })).toBeOnTheScreen();
  expect(screen.getByText('17:54')).toBeOnTheScreen();
});

test('an alert read 20 minutes late says that it is over, and shows the next', async () => {
  setClock('2027-01-14T23:04:44Z');

  await launchByTap(OVERHEAD_PASS);

  expect(screen.getByText('This sighting is over')).toBeOnTheScreen();
  expect(screen.getByText('19:32')).toBeOnTheScreen();
});

test('a news notice opens its post', async () => {
  const [{ id, title }] = SAMPLE_ARTICLES;

  await launchByTap({ id: 'news', payload: { type: 'post', postId: id } });

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { fakePhone } from '../../test/fakes/phone';
import { openSettings, press, renderApp, returnToApp } from '../../test/renderApp';

async function startWithLocation() {
  const phone = await renderApp(fakePhone());
  await press('Use my location');
  await press('Skip');
  return phone;
}

const storedPlaces = ({ storage }) => JSON.parse(storage.items.get('places')).state.places;

test("reopening the app renews the device's place", async () => {
  const phone = await startWithLocation();

  phone.fix = { lat: 29.76, lon: -95.37 };
  await returnToApp(phone);

  expect(screen.getByText('Houston')).toBeOnTheScreen();
});

test('with rounded precision the exact fix is not kept', async () => {
  const phone = await startWithLocation();
  await openSettings('Privacy');

  await press('Location precision: Rounded', 'radio');
  await returnToApp(phone);

  expect(storedPlaces(phone)).toMatchObject([{ lat: 45.5, lon: -73.5 }]);
});

test('after a journey with no new fix, the last place keeps its own clock and says that it is old', async () => {
  const phone = await startWithLocation();

  phone.fix = null;
  phone.region.timeZone = 'Asia/Tokyo';
  await returnToApp(phone);

  expect(screen.getByText('18:45')).toBeOnTheScreen();
  expect(screen.getByText(/the last one known/)).toBeOnTheScreen();
});

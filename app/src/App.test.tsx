import { screen } from '@testing-library/react-native';

import {
  openSettings,
  openTab,
  phoneInUse,
  press,
  renderApp,
  returnToApp,
} from '../test/renderApp';
import { NIGHT_VISION } from './ui/palettes';

async function crashResources(settings = {}) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = phoneInUse({ settings });
  phone.views.Picture = () => {
    throw new TypeError('Cabin is at 45.5, -73.6');
  };
  await renderApp(phone);
  await openTab('Resources');
  return phone;
}

test('a screen that crashes offers a way back', async () => {
  await crashResources();

  await press('Start again');

  expect(screen.getByText('Next sighting')).toBeOnTheScreen();
});

test('by default a crash is not reported', async () => {
  const { diagnostics } = await crashResources();

  expect(diagnostics.send).not.toHaveBeenCalled();
});

test('with diagnostics on, its kind is reported and its message is not', async () => {
  const { diagnostics, app } = await crashResources({ diagnosticsOn: true });

  expect(diagnostics.send).toHaveBeenCalledWith({
    area: 'screen',
    errorType: 'TypeError',
    platform: app.platform,
    appVersion: '1.0.0',
  });
});

test('storage that cannot be read at first is not taken for an empty one', async () => {
  const phone = phoneInUse();
  phone.storage.getItem.mockRejectedValueOnce(new Error('The disk is locked'));
  await renderApp(phone);

  await press('Start again');

  expect(screen.getByText('Cabin')).toBeOnTheScreen();
});

test('a failed save is shown, and can be tried again', async () => {
  const { storage } = await renderApp();
  await openTab('Settings');
  storage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
  await press('Units: Imperial', 'radio');

  await press('Try again');

  expect(storage.items.get('settings')).toContain('imperial');
  expect(screen.queryByText(/could not be saved/)).toBeNull();
});

test("the app follows a change of the system's 24-hour switch", async () => {
  const phone = await renderApp();

  phone.region.uses24HourClock = false;
  await returnToApp(phone);

  expect(screen.getByText('6:45 PM')).toBeOnTheScreen();
});

test("the app speaks the phone's language", async () => {
  await renderApp(phoneInUse({ region: { languageTags: ['de-DE'] } }));

  expect(screen.getByText('Samstag, 9. Januar')).toBeOnTheScreen();
  expect(screen.getByText('Nächster Überflug')).toBeOnTheScreen();
});

test('night vision reaches the other screens', async () => {
  await renderApp();
  await openTab('AR');
  await press('Night vision', 'switch');

  await openSettings('About');

  expect(screen.getByText('How sightings are worked out')).toHaveStyle({
    color: NIGHT_VISION.text,
  });
});

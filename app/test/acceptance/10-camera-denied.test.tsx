import { screen } from '@testing-library/react-native';

import { openTab, press, renderApp, returnToApp } from '../renderApp';

async function refuseCamera(answer = 'denied') {
  const phone = await renderApp();
  phone.cameraPermission.answer = answer;
  await openTab('AR');
  return phone;
}

test('a message takes the place of the camera, and the compass and sky chart still show', async () => {
  await refuseCamera();

  expect(screen.getByText(/Allow camera access/)).toBeOnTheScreen();
  expect(screen.queryByTestId('camera')).toBeNull();
  expect(screen.getByRole('img', { name: 'Compass' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /Sky chart/ })).toBeOnTheScreen();
});

test("its button opens the system's settings", async () => {
  const phone = await refuseCamera();

  await press('Open settings');

  expect(phone.systemUi.openAppSettings).toHaveBeenCalled();
});

test('the camera starts on coming back with permission', async () => {
  const phone = await refuseCamera();

  phone.cameraPermission.current = 'granted';
  await returnToApp(phone);

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('where the system would ask again after a refusal, the app does not', async () => {
  const phone = await refuseCamera('askable');

  await returnToApp(phone);

  expect(phone.cameraPermission.request).toHaveBeenCalledTimes(1);
});

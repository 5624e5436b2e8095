import { screen } from '@testing-library/react-native';

import { happen, openSettings, phoneInUse, press, renderApp, returnToApp } from '../renderApp';

async function clearAllData(phone = phoneInUse({ settings: { notificationsOn: true } })) {
  await renderApp(phone);
  await openSettings('Privacy');
  await press('Clear all data');
  return phone;
}

test('the welcome screen shows', async () => {
  await clearAllData();

  expect(screen.getByText('See the space station with your own eyes')).toBeOnTheScreen();
});

test('nothing stays stored', async () => {
  const phone = await clearAllData();
  await returnToApp(phone);

  expect([...phone.storage.items.keys()]).toEqual([]);
});

test('no alert stays pending', async () => {
  const { alerts } = await clearAllData();

  expect(alerts.replaceAll.mock.calls[0][0]).not.toEqual([]);
  expect(alerts.pending()).toEqual([]);
});

test('the push token is withdrawn', async () => {
  const { pushRegistrar } = await clearAllData();

  expect(pushRegistrar.unregister).toHaveBeenCalledWith(
    await pushRegistrar.register.mock.results[0].value,
  );
});

test('a request that was under way writes nothing back', async () => {
  const phone = phoneInUse({ settings: { notificationsOn: true } });
  let answer;
  phone.orbitSource.fetchElements.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  await clearAllData(phone);

  await happen(() => answer({ ...phone.bundledElements }));

  expect([...phone.storage.items.keys()]).toEqual([]);
  expect(phone.alerts.pending()).toEqual([]);
});

test('a failure is reported, and trying again finishes the job', async () => {
  const phone = phoneInUse();
  jest.spyOn(phone.storage, 'removeItem').mockRejectedValueOnce(new Error('The disk is locked'));

  await clearAllData(phone);

  expect(phone.systemUi.confirm.mock.lastCall[0].message).toBe('Some data could not be cleared.');
  expect([...phone.storage.items.keys()]).toEqual([]);
});

test('declining the question keeps everything', async () => {
  const phone = phoneInUse();
  phone.systemUi.confirm.mockResolvedValue(false);

  await clearAllData(phone);

  expect(phone.storage.items.get('places')).toContain('Cabin');
});

import { killAndReopen, openSettings, phoneInUse, press, renderApp } from '../../test/renderApp';

const storedRegistration = ({ storage }) =>
  JSON.parse(storage.items.get('push')).state.registration;

test('the token is registered only once alerts are allowed', async () => {
  const { pushRegistrar } = await renderApp();
  expect(pushRegistrar.register).not.toHaveBeenCalled();

  await press('Turn on alerts');
  expect(pushRegistrar.register).toHaveBeenCalled();
});

test('a failed registration is retried at the next launch', async () => {
  const phone = phoneInUse({ settings: { notificationsOn: true } });
  phone.server.isReachable = false;
  await renderApp(phone);

  phone.server.isReachable = true;
  await killAndReopen(phone);

  expect(storedRegistration(phone)).toMatchObject({ platform: 'android' });
});

test('opting out while offline reaches the backend at the next launch', async () => {
  const phone = await renderApp(phoneInUse({ settings: { notificationsOn: true } }));
  const registration = storedRegistration(phone);
  phone.server.isReachable = false;
  await openSettings('Notifications');
  await press('Station news', 'switch');

  phone.server.isReachable = true;
  await killAndReopen(phone);

  expect(phone.pushRegistrar.unregister).toHaveBeenLastCalledWith(registration);
  expect(storedRegistration(phone)).toBeNull();
});

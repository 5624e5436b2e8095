import { test } from 'node:test';

import { expect } from 'expect';

import { APNS_CREDENTIALS, SERVICE_ACCOUNT } from '../test/pushServices';
import { readConfig } from './config';

function read(settings) {
  return readConfig({ DATABASE_URL: 'postgres://db.example/sighting', ...settings });
}

test('a database address is all that the server needs', () => {
  expect(read({})).toMatchObject({ port: 3000, trustedProxies: [], apns: null, fcm: null });
});

test('a database may be reached through a socket', () => {
  const DATABASE_URL = 'postgresql:///sighting?host=/var/run/postgresql';

  expect(read({ DATABASE_URL }).databaseUrl).toBe(DATABASE_URL);
});

test('stray spaces and capitals change nothing', () => {
  expect(read({ PORT: ' 8080\r', LOG_LEVEL: 'WARN' })).toMatchObject({
    port: 8080,
    logLevel: 'warn',
  });
});

test('an empty setting counts as unset', () => {
  expect(read({ PORT: '', APNS_KEY: ' ' })).toEqual(read({}));
});

test('proxies may be parted by commas or spaces', () => {
  const { trustedProxies } = read({ TRUSTED_PROXIES: '10.0.0.0/8, ::1 loopback,' });

  expect(trustedProxies).toEqual(['10.0.0.0/8', '::1', 'loopback']);
});

test("Apple's key may be given on one line", () => {
  const APNS_KEY = APNS_CREDENTIALS.APNS_KEY.replaceAll('\n', '\\n');

  expect(read({ ...APNS_CREDENTIALS, APNS_KEY }).apns.key).toBe(APNS_CREDENTIALS.APNS_KEY);
});

test("half of Apple's credentials is a fault, and not push turned off", () => {
  expect(() => read({ ...APNS_CREDENTIALS, APNS_TOPIC: '' })).toThrow('APNS_TOPIC must be set');
});

test('a damaged secret is not quoted', () => {
  const FCM_SERVICE_ACCOUNT = JSON.stringify(SERVICE_ACCOUNT).slice(0, -1);

  expect(() => read({ FCM_SERVICE_ACCOUNT })).toThrow(/^FCM_SERVICE_ACCOUNT is not JSON\.$/);
});

for (const [name, value] of [
  ['DATABASE_URL', ''],
  ['DATABASE_URL', 'localhost:5432'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['WRITES_PER_MINUTE', '1,000'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['CONTACT', 'the night shift'],
  ['CELESTRAK_URL', 'celestrak.example/gp.php'],
  ['LIVE_STREAM_URL', 'http://video.example/live.m3u8'],
  ['APNS_KEY', './AuthKey.p8'],
  ['FCM_SERVICE_ACCOUNT', '{"project_info":{}}'],
]) {
  test(`${name}="${value}" is refused by name`, () => {
    expect(() => read({ [name]: value })).toThrow(new RegExp(`^${name}`));
  });
}

import { test } from 'node:test';

import { expect } from 'expect';

import { createLog, reasonOf } from './log';

function logged(...parts) {
  let line;
  createLog('info', { write: (text) => (line = text) }).error(...parts);
  return JSON.parse(line);
}

for (const address of ['203.0.113.7', '::1', '2001:db8::7', '2001:db8:0:1:2:3:4:5']) {
  test(`the address ${address} is masked`, () => {
    expect(logged(`no route to ${address} today`).msg).toBe('no route to [address] today');
  });
}

test('times, versions and line numbers are not taken for addresses', () => {
  const message = '2027-01-02T22:00:00.000Z 1.0.0 node:net:1611:16';

  expect(logged(message).msg).toBe(message);
});

test('an error is logged without the fields that may quote a row', () => {
  const err = Object.assign(new Error('duplicate key'), { detail: 'Key (token)=(abc) exists' });

  expect(logged({ err }).err).toEqual({ message: 'duplicate key', stack: expect.any(String) });
});

test('a reason includes its causes', () => {
  const cause = new AggregateError([new Error('connection refused')]);

  expect(reasonOf(new Error('fetch failed', { cause }))).toBe('fetch failed: connection refused');
});

import { test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { expect } from 'expect';

import { startStandIn } from '../../../dev/server/standIns/loopback';
import { createFetchText } from './fetchText';

async function fetchFrom(t, answer, request) {
  const { urls, close } = await startStandIn({ answer });
  t.after(close);
  return createFetchText('operator@example.org')(urls.answer, { maxBytes: 1000, ...request });
}

test('a request names the product and a contact', async (t) => {
  const reply = await fetchFrom(t, ({ headers }) => ({ body: headers['user-agent'] }));

  expect(reply.text).toMatch(/^SpaceStationSighting\/[\d.]+ \(operator@example\.org\)$/);
});

test('a reply that is too long once decompressed is refused', async (t) => {
  const reply = { headers: { 'content-encoding': 'gzip' }, body: gzipSync('a'.repeat(1001)) };

  await expect(fetchFrom(t, () => reply)).rejects.toThrow('longer than 1000 bytes');
});

test('a service that never answers is given up', async (t) => {
  const silence = () => new Promise(() => {});

  await expect(fetchFrom(t, silence, { timeoutMs: 20 })).rejects.toThrow('timeout');
});

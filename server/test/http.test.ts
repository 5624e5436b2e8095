import { test } from 'node:test';

import { expect } from 'expect';

import { startServer } from './testServer';

const WRITE = {
  method: 'POST',
  url: '/v1/push-tokens',
  body: { platform: 'ios', token: 'ab'.repeat(32) },
};

/** The statuses of one write for each X-Forwarded-For, all by way of the same peer. */
async function statusesOfWrites(server, forwardedFors) {
  const statuses = [];
  for (const forwardedFor of forwardedFors) {
    const headers = { 'x-forwarded-for': forwardedFor };
    const reply = await server.inject({ ...WRITE, remoteAddress: '192.0.2.1', headers });
    statuses.push(reply.statusCode);
  }
  return statuses;
}

test('a write past the limit is told when to come back', async (t) => {
  const server = await startServer(t, { WRITES_PER_MINUTE: '1' });
  await server.inject(WRITE);

  const reply = await server.inject(WRITE);

  expect(reply.statusCode).toBe(429);
  expect(Number(reply.headers['retry-after'])).toBeGreaterThan(0);
});

test('reads are not limited', async (t) => {
  const server = await startServer(t, { WRITES_PER_MINUTE: '1' });
  await server.get('/v1/feed');

  expect((await server.get('/v1/feed')).statusCode).toBe(200);
});

test('a client cannot escape the limit by claiming another address', async (t) => {
  const server = await startServer(t, { WRITES_PER_MINUTE: '1' });

  expect(await statusesOfWrites(server, ['203.0.113.1', '203.0.113.2'])).toEqual([204, 429]);
});

test('behind a trusted proxy, the limit goes by the address that the proxy saw', async (t) => {
  const server = await startServer(t, { WRITES_PER_MINUTE: '1', TRUSTED_PROXIES: '192.0.2.0/24' });
  const [first, second] = ['203.0.113.1', '203.0.113.2'];
  const firstInDisguise = `198.51.100.9, ${first}`;

  expect(await statusesOfWrites(server, [first, second, firstInDisguise])).toEqual([204, 204, 429]);
});

for (const [name, body, statusCode, cause, type = 'application/json'] of [
  ['broken JSON', '{"platform":', 400, 'not valid JSON'],
  ['an unknown platform', '{"platform":"web","token":"x"}', 400, 'platform'],
  ['a token of the wrong form', '{"platform":"ios","token":"../x"}', 400, 'token'],
  ['a body past the limit', JSON.stringify({ token: 'a'.repeat(9000) }), 413, 'too large'],
  ['plain text', 'hello', 415, 'Unsupported Media Type', 'text/plain'],
]) {
  test(`${name} is a ${statusCode} that names the cause`, async (t) => {
    const server = await startServer(t);

    const reply = await server.inject({ ...WRITE, body, headers: { 'content-type': type } });

    expect(reply.json()).toMatchObject({ statusCode, message: expect.stringContaining(cause) });
  });
}

test('a database error is logged without the token that it quotes', async (t) => {
  const server = await startServer(t);
  await server.db.query('alter table push_tokens add constraint broken check (false)');

  const reply = await server.inject(WRITE);
  await server.db.query('alter table push_tokens drop constraint broken');

  expect(reply.statusCode).toBe(500);
  expect(server.errorLogText()).toContain('violates check constraint');
  expect(reply.body + server.logText()).not.toContain('abababab');
});

test('the OpenAPI description has every route, with its schemas', async (t) => {
  const server = await startServer(t);

  const { paths } = (await server.get('/openapi.json')).json();

  expect(Object.keys(paths).sort()).toEqual([
    '/health',
    '/v1/clouds',
    '/v1/diagnostics',
    '/v1/feed',
    '/v1/posts/{id}',
    '/v1/push-tokens',
    '/v1/satellites/25544',
    '/v1/satellites/25544/tles',
    '/v1/satellites/25544/trajectory',
  ]);
  const { schema } = paths['/v1/clouds'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['lat', 'lon']);
});

import { parseArgs } from 'node:util';

import cors from '@fastify/cors';

import { buildApp } from '@sighting/server/src/app';
import { readConfig } from '@sighting/server/src/config';
import { reasonOf } from '@sighting/server/src/log';
import { serve } from '@sighting/server/src/serve';

import { DATABASE_URL } from './databases';
import { openLiveServices } from './live';
import { openReplayServices } from './replay';

async function main(): Promise<void> {
  const { values: flags } = parseArgs({ options: { offline: { type: 'boolean' } } });
  const config = readConfig({ LOG_LEVEL: 'warn', ...process.env, DATABASE_URL });

  const live = flags.offline ? null : await openLiveServices(config, Date.now);
  const services = live ?? (await openReplayServices(config));

  const app = await buildApp(services);
  await app.register(cors, { methods: ['GET', 'POST', 'DELETE'], exposedHeaders: ['etag'] });
  // The position is answered before any plugin sees the request.
  app.server.prependListener('request', (_request, response) => {
    response.setHeader('access-control-allow-origin', '*');
  });
  app.get('/dev/clock', () => ({ nowMs: services.now(), isReplay: !live }));
  // Or a client's HTTP cache would carry one run's sky into the next, which may be a replay.
  app.addHook('onSend', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  const { port } = await serve(app, services);

  const sky = live ? 'the real sky' : `a replay from ${new Date(services.now()).toUTCString()}`;
  console.log(`The backend is on port ${port}, with ${sky}.`);
  if (!services.config.contact) console.log('Set CONTACT to your e-mail to get cloud forecasts.');
}

main().catch((error: unknown) => {
  console.error(reasonOf(error));
  process.exit(1);
});

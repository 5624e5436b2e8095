import type { AddressInfo } from 'node:net';

import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

import { SECOND_MS } from '@sighting/core';

import { startSchedule } from './jobs/schedule';
import { startWorkers } from './jobs/workers';
import type { Services } from './services';

/** Within the 30 s that most hosts allow between asking a process to stop and killing it. */
const SHUTDOWN_LIMIT_MS = 25 * SECOND_MS;

/** Answers requests and runs jobs until told to stop, then finishes those in hand. */
export async function serve(app: FastifyInstance, services: Services): Promise<{ port: number }> {
  const { config, log } = services;
  await app.listen({ host: config.host, port: config.port });
  const { port } = app.server.address() as AddressInfo;
  log.info(`Listening on port ${port}`);

  if (!config.apns) log.info('APNS_KEY is not set, so iPhones get no news notices');
  if (!config.fcm) log.info('FCM_SERVICE_ACCOUNT is not set, so Android gets no news notices');
  if (!config.contact) log.info('CONTACT is not set, so there are no cloud forecasts');

  const stopWorkers = startWorkers(services);
  const stopSchedule = startSchedule(services);

  closeWithGrace({ delay: SHUTDOWN_LIMIT_MS, logger: log }, async ({ err, signal }) => {
    if (err) log.fatal({ err }, 'Shutting down after an error');
    else log.info({ signal }, 'Shutting down');

    // Or a connection that is busy now would idle on after its reply, and hold up the close.
    app.server.keepAliveTimeout = 1;
    await Promise.all([app.close(), stopSchedule(), stopWorkers()]);
    await services.close();
  });
  return { port };
}

import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { MINUTE_MS, SECOND_MS } from '@sighting/core';

import { version } from '../package.json';
import { addCloudRoutes } from './clouds/routes';
import { addDiagnosticRoutes } from './diagnostics/routes';
import { addFeedRoutes } from './feed/routes';
import { replyToError } from './http/errors';
import { addOrbitRoutes } from './orbit/routes';
import { addPushRoutes } from './push/routes';
import type { Services } from './services';

/** Twice the longest push token. */
const BODY_LIMIT_BYTES = 8192;

/** The rate limit remembers this many clients, and forgets the idlest first. */
const RATE_LIMITED_CLIENTS = 100_000;

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const { config } = services;
  const log: FastifyBaseLogger = services.log;
  const app = fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    // Requests are not logged, so a logger for each would only cost time.
    childLoggerFactory: () => log,
    trustProxy: config.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30 * SECOND_MS,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyToError);
  app.removeContentTypeParser('text/plain');

  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Space Station Sighting', version } },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  await addOrbitRoutes(app, services);
  await addFeedRoutes(app, services);

  await app.register(async (writes) => {
    await writes.register(rateLimit, {
      max: config.writesPerMinute,
      timeWindow: MINUTE_MS,
      cache: RATE_LIMITED_CLIENTS,
    });
    addPushRoutes(writes, services);
    addDiagnosticRoutes(writes, services);
    addCloudRoutes(writes, services);
  });
  return app;
}

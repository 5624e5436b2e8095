import { createServer } from 'node:http';

import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import fastify, { type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { MINUTE_MS, SECOND_MS } from '@sighting/core';

import { version } from '../package.json';
import { addCloudRoutes } from './clouds/routes';
import { keepInMemory } from './database/memoryCopy';
import { addDiagnosticRoutes } from './diagnostics/routes';
import { addFeedRoutes } from './feed/routes';
import { createErrorHandler } from './http/errors';
import { addHealthRoute } from './orbit/health';
import { loadOrbitData, type OrbitData } from './orbit/orbitData';
import { withPositionShortcut } from './orbit/position';
import { addOrbitRoutes } from './orbit/routes';
import { addPushRoutes } from './push/routes';
import type { Services } from './services';

/** Twice the longest push token. */
const BODY_LIMIT_BYTES = 8192;

/** An idle connection outlasts the 60 s after which most load balancers drop theirs. */
const TIMEOUTS = { requestTimeout: 30 * SECOND_MS, keepAliveTimeout: 72 * SECOND_MS };

/** The rate limit remembers this many clients, and forgets the idlest first. */
const RATE_LIMITED_CLIENTS = 100_000;

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const { config, db, log, now } = services;
  const orbitData = await keepInMemory<OrbitData>(log, (held) => loadOrbitData(db, held));

  // Fastify gets no logger, because its own lines tell who asked for what.
  const app = fastify({
    trustProxy: config.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    serverFactory: (handleRequest) =>
      createServer(TIMEOUTS, withPositionShortcut(handleRequest, orbitData, now)),
  });
  app.addHook('onClose', orbitData.stop);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(createErrorHandler(log));
  app.removeContentTypeParser('text/plain');

  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Space Station Sighting', version } },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  addOrbitRoutes(app, orbitData, now);
  addHealthRoute(app, orbitData, now);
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

import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import { cloudCellSchema, cloudForecastSchema } from '@sighting/core';

import { BODY_REFUSALS, errorSchema, sendError } from '../http/errors';
import type { Services } from '../services';
import { createFindForecast } from './forecasts';

const schema = {
  summary: 'Cloud cover over a cell of 0.25°, from MET Norway (CC BY 4.0)',
  body: cloudCellSchema,
  response: { 200: cloudForecastSchema, 503: errorSchema, ...BODY_REFUSALS },
};

/** A POST, although it only reads: proxies log addresses, and the cell is a location. */
export function addCloudRoutes(app: FastifyInstance, services: Services): void {
  const findForecast = createFindForecast(services);

  app
    .withTypeProvider<ZodTypeProvider>()
    .post('/v1/clouds', { schema }, async ({ body }, reply) => {
      // MET Norway's terms forbid a request that names no contact.
      if (!services.config.contact) {
        return sendError(reply, 503, 'This server is not set up for cloud forecasts.');
      }
      const forecast = await findForecast(body);
      if (!forecast) return sendError(reply, 503, 'No cloud forecast is available just now.');
      return reply.send(forecast);
    });
}

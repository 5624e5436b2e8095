import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { diagnosticSchema } from '@sighting/core';

import { BODY_REFUSALS } from '../http/errors';
import type { Services } from '../services';
import { countDiagnostic } from './store';

const schema = {
  summary: 'Count one error in the app',
  body: diagnosticSchema,
  response: { 204: z.undefined().describe('Received'), ...BODY_REFUSALS },
};

export function addDiagnosticRoutes(
  app: FastifyInstance,
  { db, now }: Pick<Services, 'db' | 'now'>,
): void {
  app
    .withTypeProvider<ZodTypeProvider>()
    .post('/v1/diagnostics', { schema }, async ({ body }, reply) => {
      await countDiagnostic(db, body, now());
      return reply.code(204).send();
    });
}

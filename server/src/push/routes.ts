import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { pushRegistrationSchema } from '@sighting/core';

import { BODY_REFUSALS } from '../http/errors';
import type { Services } from '../services';
import { deleteToken, saveToken } from './store';

const CHANGES = [
  { method: 'POST', summary: 'Start sending news notices to a phone', apply: saveToken },
  { method: 'DELETE', summary: 'Stop sending news notices to a phone', apply: deleteToken },
];

/** The token travels in the body of both, since proxies log paths. */
export function addPushRoutes(app: FastifyInstance, { db }: Pick<Services, 'db'>): void {
  for (const { method, summary, apply } of CHANGES) {
    app.withTypeProvider<ZodTypeProvider>().route({
      method,
      url: '/v1/push-tokens',
      schema: {
        summary,
        body: pushRegistrationSchema,
        response: { 204: z.undefined().describe('Done, now or before'), ...BODY_REFUSALS },
      },
      async handler({ body }, reply) {
        await apply(db, body);
        return reply.code(204).send();
      },
    });
  }
}

import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import { z } from 'zod';

export const errorSchema = z.object({
  statusCode: z.number(),
  error: z.string(),
  message: z.string(),
});

/** What any route that takes a body may answer. */
export const BODY_REFUSALS = {
  400: errorSchema.describe('The body does not fit its schema'),
  413: errorSchema.describe('The body is too large'),
  415: errorSchema.describe('The body is not application/json'),
  429: errorSchema.describe('Too many requests; see Retry-After'),
};

export function sendError(reply: FastifyReply, statusCode: number, message: string): FastifyReply {
  return reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .send({ statusCode, error: STATUS_CODES[statusCode], message });
}

/** A client's fault is explained to the client. The server's is explained only to the log. */
export function createErrorHandler(
  log: Logger,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => FastifyReply {
  return (error, request, reply) => {
    const { statusCode = 500 } = error;
    if (statusCode < 500) return sendError(reply, statusCode, error.message);

    log.error({ err: error, route: request.routeOptions.url }, 'A request failed');
    return sendError(reply, 500, 'The server could not handle the request. Try again later.');
  };
}

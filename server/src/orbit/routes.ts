import type { FastifyInstance } from 'fastify';

import { elementsRecordSchema, positionRecordSchema, trajectorySchema } from '@sighting/core';

import type { MemoryCopy } from '../database/memoryCopy';
import { errorSchema, sendError } from '../http/errors';
import { notModifiedSchema, sendPreparedJson } from '../http/preparedJson';
import { usableOrbitAt, whyUnusable, type OrbitData } from './orbitData';
import { POSITION_PATH, positionReplyAt } from './position';

const ORBIT_CACHING = 'public, max-age=600';

const positionRoute = {
  summary: 'Where the station is now',
  response: { 200: positionRecordSchema, 503: errorSchema },
};

const elementsRoute = {
  summary: 'The newest orbit elements',
  response: { 200: elementsRecordSchema, 503: errorSchema },
};

const trajectoryRoute = {
  summary: "NASA's planned path for the coming days",
  response: { 200: trajectorySchema, 304: notModifiedSchema, 404: errorSchema },
};

export function addOrbitRoutes(
  app: FastifyInstance,
  data: MemoryCopy<OrbitData>,
  now: () => number,
): void {
  // Most of these requests are answered sooner, by `withPositionShortcut`.
  app.get(POSITION_PATH, { schema: positionRoute }, (_request, reply) => {
    const position = positionReplyAt(data.value, now());
    if (!position) return sendError(reply, 503, whyUnusable(data.value));
    return reply.headers(position.headers).send(position.body);
  });

  app.get(`${POSITION_PATH}/tles`, { schema: elementsRoute }, (_request, reply) => {
    if (!usableOrbitAt(data.value, now())) return sendError(reply, 503, whyUnusable(data.value));
    return reply.header('cache-control', ORBIT_CACHING).send(data.value.elements);
  });

  app.get(`${POSITION_PATH}/trajectory`, { schema: trajectoryRoute }, (_request, reply) => {
    const { plan } = data.value;
    if (!plan) return sendError(reply, 404, 'The server has no trajectory yet.');
    return sendPreparedJson(reply.header('cache-control', ORBIT_CACHING), plan.json);
  });
}

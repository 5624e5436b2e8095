import type { FastifyInstance } from 'fastify';

import {
  elementsRecordSchema,
  positionRecordSchema,
  SECOND_MS,
  STATION_CATALOGUE_NUMBER,
  trajectorySchema,
} from '@sighting/core';

import { keepInMemory, type MemoryCopy } from '../database/memoryCopy';
import { errorSchema, sendError } from '../http/errors';
import { JSON_TYPE, notModifiedSchema, sendPreparedJson } from '../http/preparedJson';
import type { Services } from '../services';
import { addHealthRoute } from './health';
import { loadOrbitData, usableOrbitAt, whyUnusable, type OrbitData } from './orbitData';
import { positionRecordAt } from './positionRecord';

const STATION_PATH = `/v1/satellites/${STATION_CATALOGUE_NUMBER}`;
const ORBIT_CACHING = 'public, max-age=600';

export async function addOrbitRoutes(
  app: FastifyInstance,
  { db, now }: Pick<Services, 'db' | 'now'>,
): Promise<void> {
  const data = await keepInMemory<OrbitData>(app, (held) => loadOrbitData(db, held));
  addPositionRoute(app, data, now);
  addElementsRoute(app, data, now);
  addTrajectoryRoute(app, data);
  addHealthRoute(app, data, now);
}

/** Every open map asks every few seconds, so all who ask in the same second share one body. */
function addPositionRoute(
  app: FastifyInstance,
  data: MemoryCopy<OrbitData>,
  now: () => number,
): void {
  let latest: { timeMs: number; body: string } | undefined;

  const schema = {
    summary: 'Where the station is now',
    response: { 200: positionRecordSchema, 503: errorSchema },
  };
  app.get(STATION_PATH, { schema }, (_request, reply) => {
    const timeMs = Math.floor(now() / SECOND_MS) * SECOND_MS;
    if (latest?.timeMs !== timeMs) {
      const orbit = usableOrbitAt(data.value, timeMs);
      if (!orbit) return sendError(reply, 503, whyUnusable(data.value));
      latest = { timeMs, body: JSON.stringify(positionRecordAt(orbit, timeMs)) };
    }
    reply.type(JSON_TYPE).header('cache-control', 'public, max-age=1');
    return latest.body;
  });
}

function addElementsRoute(
  app: FastifyInstance,
  data: MemoryCopy<OrbitData>,
  now: () => number,
): void {
  const schema = {
    summary: 'The newest orbit elements',
    response: { 200: elementsRecordSchema, 503: errorSchema },
  };
  app.get(`${STATION_PATH}/tles`, { schema }, (_request, reply) => {
    if (!usableOrbitAt(data.value, now())) return sendError(reply, 503, whyUnusable(data.value));
    return reply.header('cache-control', ORBIT_CACHING).send(data.value.elements);
  });
}

function addTrajectoryRoute(app: FastifyInstance, data: MemoryCopy<OrbitData>): void {
  const schema = {
    summary: "NASA's planned path for the coming days",
    response: { 200: trajectorySchema, 304: notModifiedSchema, 404: errorSchema },
  };
  app.get(`${STATION_PATH}/trajectory`, { schema }, (_request, reply) => {
    const { plan } = data.value;
    if (!plan) return sendError(reply, 404, 'The server has no trajectory yet.');
    return sendPreparedJson(reply.header('cache-control', ORBIT_CACHING), plan.json);
  });
}

import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import { SECOND_MS } from '@sighting/core';

import type { MemoryCopy } from '../database/memoryCopy';
import { usableOrbitAt, whyUnusable, type OrbitData } from './orbitData';

const healthSchema = z.object({
  status: z.enum(['ok', 'unavailable']),
  message: z.string().optional().describe('Why it is unavailable'),
  database: z.enum(['up', 'down']),
  elementsAgeS: z.number().nullable().describe('Seconds since the epoch of the orbit elements'),
  trajectoryAgeS: z.number().nullable().describe('Seconds since NASA issued the trajectory'),
});
type Health = z.infer<typeof healthSchema>;

/** Stays 200 without the database, so that a load balancer keeps sending position requests. */
export function addHealthRoute(
  app: FastifyInstance,
  data: MemoryCopy<OrbitData>,
  now: () => number,
): void {
  const schema = {
    summary: 'Whether the server can tell where the station is',
    response: { 200: healthSchema, 503: healthSchema },
  };
  app.get('/health', { schema }, (_request, reply): Health => {
    const { ephemeris, plan } = data.value;
    const isUsable = usableOrbitAt(data.value, now()) !== null;

    reply.code(isUsable ? 200 : 503).header('cache-control', 'no-store');
    return {
      status: isUsable ? 'ok' : 'unavailable',
      message: isUsable ? undefined : whyUnusable(data.value),
      database: data.isCurrent ? 'up' : 'down',
      elementsAgeS: ephemeris && Math.round((now() - ephemeris.epochMs) / SECOND_MS),
      trajectoryAgeS: plan && Math.round((now() - plan.trajectory.issuedAtMs) / SECOND_MS),
    };
  });
}

import type { RequestListener } from 'node:http';

import {
  SECOND_MS,
  STATION_CATALOGUE_NUMBER,
  stationPositionAt,
  type Orbit,
  type PositionRecord,
} from '@sighting/core';

import type { MemoryCopy } from '../database/memoryCopy';
import { JSON_TYPE } from '../http/preparedJson';
import { usableOrbitAt, type OrbitData } from './orbitData';

export const POSITION_PATH = `/v1/satellites/${STATION_CATALOGUE_NUMBER}`;

interface PositionReply {
  headers: Record<string, string>;
  body: string;
}

/** Null while there is no usable orbit data. */
export function positionReplyAt(data: OrbitData, nowMs: number): PositionReply | null {
  const timeMs = startOfSecondMs(nowMs);
  const orbit = usableOrbitAt(data, timeMs);
  if (!orbit) return null;

  const body = JSON.stringify(positionRecordAt(orbit, timeMs));
  const headers = {
    'content-type': JSON_TYPE,
    'content-length': String(Buffer.byteLength(body)),
    'cache-control': 'public, max-age=1',
  };
  return { headers, body };
}

/**
 * Every open map asks for the position every few seconds, which is nearly all of the traffic. So
 * all who ask in the same second share one reply, sent before Fastify spends anything on them.
 */
export function withPositionShortcut(
  handleRequest: RequestListener,
  data: MemoryCopy<OrbitData>,
  now: () => number,
): RequestListener {
  let latest: { timeMs: number; reply: PositionReply | null } | undefined;

  function currentReply(): PositionReply | null {
    const timeMs = startOfSecondMs(now());
    if (latest?.timeMs !== timeMs) latest = { timeMs, reply: positionReplyAt(data.value, timeMs) };
    return latest.reply;
  }

  return (request, response) => {
    const reply = request.method === 'GET' && request.url === POSITION_PATH && currentReply();
    if (reply) response.writeHead(200, reply.headers).end(reply.body);
    else handleRequest(request, response);
  };
}

function startOfSecondMs(timeMs: number): number {
  return Math.floor(timeMs / SECOND_MS) * SECOND_MS;
}

function positionRecordAt(orbit: Orbit, timeMs: number): PositionRecord {
  const position = stationPositionAt(orbit, timeMs);
  return {
    name: 'iss',
    id: STATION_CATALOGUE_NUMBER,
    latitude: position.lat,
    longitude: position.lon,
    altitude: position.altitudeKm,
    velocity: position.velocityKmh,
    visibility: position.visibility,
    timestamp: position.timestamp,
    units: 'kilometers',
  };
}

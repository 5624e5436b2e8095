import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

export const JSON_TYPE = 'application/json; charset=utf-8';

export const notModifiedSchema = z.undefined().describe('The ETag in If-None-Match is current');

/** A large body, serialised, compressed and tagged once for all who ask. */
export interface PreparedJson {
  plain: Buffer;
  gzipped: Buffer;
  quotedHash: string;
}

export async function prepareJson(value: unknown): Promise<PreparedJson> {
  const plain = Buffer.from(JSON.stringify(value));
  return {
    plain,
    gzipped: await promisify(gzip)(plain),
    quotedHash: `"${createHash('sha256').update(plain).digest('base64url')}"`,
  };
}

export function sendPreparedJson(reply: FastifyReply, json: PreparedJson): FastifyReply {
  const { 'if-none-match': heldTags = '', 'accept-encoding': encodings = '' } =
    reply.request.headers;

  // The tag is weak, because both encodings share it.
  reply.header('etag', `W/${json.quotedHash}`).header('vary', 'accept-encoding');
  if (heldTags.includes(json.quotedHash)) return reply.code(304).send();

  reply.type(JSON_TYPE);
  return negotiate(encodings, ['gzip'])
    ? reply.header('content-encoding', 'gzip').send(json.gzipped)
    : reply.send(json.plain);
}

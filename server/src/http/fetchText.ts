import { text } from 'node:stream/consumers';

import { fetch, type Headers } from 'undici';

import { SECOND_MS } from '@sighting/core';

import { version } from '../../package.json';

/** CelesTrak has taken 21 s over a good reply. */
const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

interface UpstreamRequest {
  redirect?: 'follow' | 'manual';
  headers?: Record<string, string>;
  /** Counted after decompression. */
  maxBytes: number;
  /** For the whole reply, body included. */
  timeoutMs?: number;
}

interface UpstreamReply {
  status: number;
  headers: Headers;
  text: string;
}

/** Asks once. Whether and when to ask again is a rule of each service. */
export type FetchText = (url: string | URL, request: UpstreamRequest) => Promise<UpstreamReply>;

export function createFetchText(contact: string | null): FetchText {
  const product = `SpaceStationSighting/${version}`;
  const userAgent = contact ? `${product} (${contact})` : product;

  return async (url, { headers, redirect, maxBytes, timeoutMs = DEFAULT_TIMEOUT_MS }) => {
    const response = await fetch(url, {
      redirect,
      headers: { 'user-agent': userAgent, ...headers },
      signal: AbortSignal.timeout(timeoutMs),
    });
    return {
      status: response.status,
      headers: response.headers,
      text: response.body ? await text(limited(response.body, maxBytes)) : '',
    };
  };
}

/** The body of a reply that must have status 200. */
export function okText(reply: UpstreamReply): string {
  if (reply.status !== 200) throw new Error(`The reply has status ${reply.status}`);
  return reply.text;
}

export function withQuery(address: string, query: Record<string, string | number>): URL {
  const url = new URL(address);
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));
  return url;
}

async function* limited(
  body: AsyncIterable<Uint8Array>,
  maxBytes: number,
): AsyncIterable<Uint8Array> {
  let readBytes = 0;
  for await (const chunk of body) {
    readBytes += chunk.length;
    if (readBytes > maxBytes) throw new Error(`The reply is longer than ${maxBytes} bytes`);
    yield chunk;
  }
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface StandInRequest {
  query: URLSearchParams;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface StandInReply {
  status?: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

export type Answer = (request: StandInRequest) => StandInReply | Promise<StandInReply>;

interface StandIn<Path extends string> {
  urls: Record<Path, string>;
  close(): Promise<void>;
}

/** Serves each answer at the path that is its key, on a free port of this computer. */
export async function startStandIn<Path extends string>(
  answers: Record<Path, Answer>,
): Promise<StandIn<Path>> {
  const server = createServer((request, response) => {
    respond(answers, request, response).catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.address() as AddressInfo;
  const urls = Object.keys(answers).map((path) => [path, `http://127.0.0.1:${port}/${path}`]);
  return {
    urls: Object.fromEntries(urls) as Record<Path, string>,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

async function respond(
  answers: Record<string, Answer>,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { pathname, searchParams: query } = new URL(request.url ?? '', 'http://127.0.0.1');
  const answer = answers[pathname.slice(1)];
  const reply = answer
    ? await answer({ query, headers: request.headers, body: await text(request) })
    : { status: 404 };
  response.writeHead(reply.status ?? 200, reply.headers).end(reply.body);
}

import ky, { type KyInstance, type KyResponse } from 'ky';
import pTimeout from 'p-timeout';
import type { ZodType } from 'zod';

export function backendClient(backendUrl: string): KyInstance {
  return ky.create({
    prefixUrl: backendUrl,
    credentials: 'omit',
    timeout: 10_000,
    retry: { limit: 1, maxRetryAfter: 2000 },
  });
}

/** ky's own timeout ends when the headers arrive, and on a poor signal the body can stall after that. */
export async function readJson<T>(response: KyResponse, schema: ZodType<T>): Promise<T> {
  return schema.parse(await pTimeout(response.json(), { milliseconds: 20_000 }));
}

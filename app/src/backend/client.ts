import ky, { type KyInstance } from 'ky';

export function backendClient(backendUrl: string): KyInstance {
  return ky.create({
    prefixUrl: backendUrl,
    credentials: 'omit',
    timeout: 10_000,
    retry: { limit: 1, maxRetryAfter: 2000 },
  });
}

import { setTimeout as sleep } from 'node:timers/promises';

/** Gives the first truthy result of `read`. The limit only ends a test that would hang. */
export async function waitFor(read, limitMs = 60_000) {
  const deadline = AbortSignal.timeout(limitMs);
  while (!deadline.aborted) {
    const result = await read();
    if (result) return result;
    await sleep(20);
  }
  throw new Error(`Waited in vain for ${read}`);
}

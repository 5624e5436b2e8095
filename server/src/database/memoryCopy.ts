import type { Logger } from 'pino';

import { SECOND_MS } from '@sighting/core';

import { repeat } from '../repeat';

const RELOAD_EVERY_MS = 3 * SECOND_MS;

export interface MemoryCopy<T> {
  readonly value: T;
  /** False while the database is failing, and the value is the last that it gave. */
  readonly isCurrent: boolean;
  stop: () => Promise<void>;
}

/** Holds what `load` reads, following whichever replica writes it. */
export async function keepInMemory<T>(
  log: Logger,
  load: (held?: T) => Promise<T>,
): Promise<MemoryCopy<T>> {
  const copy = { value: await load(), isCurrent: true };

  const stop = repeat(RELOAD_EVERY_MS, async () => {
    try {
      copy.value = await load(copy.value);
      copy.isCurrent = true;
    } catch (err) {
      if (copy.isCurrent) log.error({ err }, 'The database failed; serving from memory');
      copy.isCurrent = false;
    }
  });
  return Object.assign(copy, { stop });
}

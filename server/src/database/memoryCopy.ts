import type { FastifyInstance } from 'fastify';

import { SECOND_MS } from '@sighting/core';

import { repeat } from '../repeat';

const RELOAD_EVERY_MS = 3 * SECOND_MS;

export interface MemoryCopy<T> {
  readonly value: T;
  /** False while the database is failing, and the value is the last that it gave. */
  readonly isCurrent: boolean;
}

/** Holds what `load` reads while the app is open, following whichever replica writes it. */
export async function keepInMemory<T>(
  app: FastifyInstance,
  load: (held?: T) => Promise<T>,
): Promise<MemoryCopy<T>> {
  const copy = { value: await load(), isCurrent: true };

  const stop = repeat(RELOAD_EVERY_MS, async () => {
    try {
      copy.value = await load(copy.value);
      copy.isCurrent = true;
    } catch (err) {
      if (copy.isCurrent) app.log.error({ err }, 'The database failed; serving from memory');
      copy.isCurrent = false;
    }
  });
  app.addHook('onClose', stop);
  return copy;
}

import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';

import type { Storage } from '../services/system';

/** Raise it with any change of a stored shape, and convert the older shape in `migrate`. */
const FORMAT_VERSION = 1;

export type StoreStorage = Omit<Storage, 'getAllKeys'>;

/**
 * Opens the store kept under one key. What is damaged gives way to `initial`. If the storage cannot
 * be read at all it rejects, so that what is there is never written over.
 */
export function openPersistedStore<T extends object>(
  storage: StoreStorage,
  key: string,
  schema: ZodType<T>,
  initial: NoInfer<T>,
): Promise<StoreApi<T>> {
  return new Promise((resolve, reject) => {
    const store: StoreApi<T> = createStore<T>()(
      persist(() => initial, {
        name: key,
        version: FORMAT_VERSION,
        storage: asJson(storage),
        migrate: (stored) => stored,
        merge: (stored) => schema.safeParse(stored).data ?? initial,
        onRehydrateStorage: () => (_, cause) =>
          cause ? reject(new Error(`Could not read "${key}"`, { cause })) : resolve(store),
      }),
    );
  });
}

function asJson(storage: StoreStorage): PersistStorage<unknown> {
  return {
    async getItem(key) {
      const text = await storage.getItem(key);
      try {
        return JSON.parse(text ?? 'null') as StorageValue<unknown> | null;
      } catch {
        return null;
      }
    },
    setItem: (key, value) => storage.setItem(key, JSON.stringify(value)),
    removeItem: storage.removeItem,
  };
}

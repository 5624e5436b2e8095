import { QueryClient } from '@tanstack/react-query';
import pLimit, { type LimitFunction } from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import type { Services } from '../services/services';
import { createLiveStores, type LiveStores } from './liveStores';
import { openSavedStores, type SavedStores } from './savedStores';

/** All that the app knows, from launch until it ends or its data is cleared. */
export interface AppData extends SavedStores, LiveStores {
  /** The keys whose last write failed. */
  unsaved: StoreApi<{ keys: string[] }>;
  queries: QueryClient;
  /** Runs that change the system's alerts, or the push token, take turns. */
  inTurn: Record<'alerts' | 'push', LimitFunction>;
  /** Once false, nothing more is saved, so a request that was under way writes nothing back. */
  isOpen: () => boolean;
}

const opened = new WeakMap<Services, Promise<AppData>>();
const shutUntil = new WeakMap<Services, Promise<unknown>>();

/** The screens and the background task get the same data when they run side by side. */
export function openAppData(services: Services): Promise<AppData> {
  const opening: Promise<AppData> =
    opened.get(services) ?? load(services, () => opened.get(services) === opening);
  opened.set(services, opening);
  opening.catch(() => closeAppData(services));
  return opening;
}

/** While `tidyingUp` lasts, nobody can open the data anew. */
export function closeAppData(services: Services, tidyingUp?: Promise<unknown>): void {
  if (tidyingUp) shutUntil.set(services, tidyingUp);
  opened.delete(services);
}

async function load(services: Services, isOpen: () => boolean): Promise<AppData> {
  const { storage, bundledElements } = services;
  const unsaved = createStore(() => ({ keys: [] as string[] }));

  async function setItem(key: string, value: string): Promise<void> {
    if (!isOpen()) return;
    try {
      await storage.setItem(key, value);
      unsaved.setState(({ keys }) => ({ keys: keys.filter((failed) => failed !== key) }));
    } catch {
      unsaved.setState(({ keys }) => ({ keys: [...keys, key] }));
    }
  }

  await shutUntil.get(services);
  const saved = await openSavedStores({ ...storage, setItem }, bundledElements);
  return {
    ...saved,
    ...createLiveStores(saved, services),
    unsaved,
    // ky does the retrying, and a failed request is how the app learns that it is offline.
    queries: new QueryClient({
      defaultOptions: { queries: { retry: false, networkMode: 'always' } },
    }),
    inTurn: { alerts: pLimit(1), push: pLimit(1) },
    isOpen,
  };
}

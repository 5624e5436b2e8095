import {
  articleSchema,
  elementsRecordSchema,
  feedSchema,
  newerElements,
  pushRegistrationSchema,
  trajectorySchema,
  type ElementsRecord,
} from '@sighting/core';
import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { reminderSchema } from '../model/alerts/reminders';
import { NO_PLACES, placeListSchema } from '../model/places/placeList';
import { DEFAULT_SETTINGS, settingsSchema } from '../model/settings';
import { openPersistedStore, type StoreStorage } from './persistedStore';

const remindersSchema = z.object({
  reminders: z.array(reminderSchema),
  testStartMs: z.number().nullable(),
});

const alertLogSchema = z.object({
  /** The alerts that were handed to the system, until their pass is over. */
  scheduled: z.array(z.object({ sightingId: z.string(), fireAtMs: z.number() })),
  lastTapId: z.string().nullable(),
});

const heldTrajectorySchema = z.object({
  trajectory: trajectorySchema.nullable(),
  etag: z.string().nullable(),
});
const heldFeedSchema = z.object({ feed: feedSchema.nullable() });
const articlesSchema = z.object({ articles: z.array(articleSchema) });
const pushSchema = z.object({ registration: pushRegistrationSchema.nullable() });

type StoreOf<Schema> = StoreApi<z.infer<Schema>>;

/** Each has a storage key of its own, so a damaged cache cannot cost the user anything else. */
export interface SavedStores {
  places: StoreOf<typeof placeListSchema>;
  settings: StoreOf<typeof settingsSchema>;
  reminders: StoreOf<typeof remindersSchema>;
  alertLog: StoreOf<typeof alertLogSchema>;
  elements: StoreOf<typeof elementsRecordSchema>;
  trajectory: StoreOf<typeof heldTrajectorySchema>;
  feed: StoreOf<typeof heldFeedSchema>;
  articles: StoreOf<typeof articlesSchema>;
  push: StoreOf<typeof pushSchema>;
}

export async function openSavedStores(
  storage: StoreStorage,
  bundled: ElementsRecord,
): Promise<SavedStores> {
  // An update of the app can bring newer elements than the cached ones.
  const newestElementsSchema = elementsRecordSchema.transform((cached) =>
    newerElements(bundled, cached),
  );

  const [places, settings, reminders, alertLog, elements, trajectory, feed, articles, push] =
    await Promise.all([
      openPersistedStore(storage, 'places', placeListSchema, NO_PLACES),
      openPersistedStore(storage, 'settings', settingsSchema, DEFAULT_SETTINGS),
      openPersistedStore(storage, 'reminders', remindersSchema, {
        reminders: [],
        testStartMs: null,
      }),
      openPersistedStore(storage, 'alertLog', alertLogSchema, { scheduled: [], lastTapId: null }),
      openPersistedStore(storage, 'elements', newestElementsSchema, bundled),
      openPersistedStore(storage, 'trajectory', heldTrajectorySchema, {
        trajectory: null,
        etag: null,
      }),
      openPersistedStore(storage, 'feed', heldFeedSchema, { feed: null }),
      openPersistedStore(storage, 'articles', articlesSchema, { articles: [] }),
      openPersistedStore(storage, 'push', pushSchema, { registration: null }),
    ]);
  return { places, settings, reminders, alertLog, elements, trajectory, feed, articles, push };
}

/** Each store is kept under its own name, and is written whenever it is set. */
export function saveAgain(stores: SavedStores, keys: string[]): void {
  for (const key of keys) (stores[key as keyof SavedStores] as StoreApi<object>).setState({});
}

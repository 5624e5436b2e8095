import { z } from 'zod';

import { placeSchema, type Place } from './place';

/** A damaged entry is dropped alone, and the other places stay. */
export const placeListSchema = z.object({
  places: z
    .array(z.unknown())
    .transform((entries) => entries.flatMap((entry) => placeSchema.safeParse(entry).data ?? [])),
  activeId: z.string().nullable().catch(null),
});
export type PlaceList = z.infer<typeof placeListSchema>;

export const NO_PLACES: PlaceList = { places: [], activeId: null };

export function findPlace(places: Place[], placeId: string | null | undefined): Place | null {
  return places.find(({ id }) => id === placeId) ?? null;
}

export function activePlaceOf({ places, activeId }: PlaceList): Place | null {
  return findPlace(places, activeId) ?? places[0] ?? null;
}

/** Replaces the place with the same id, or adds it. */
export function withPlace(places: Place[], place: Place): Place[] {
  if (!findPlace(places, place.id)) return [...places, place];
  return places.map((held) => (held.id === place.id ? place : held));
}

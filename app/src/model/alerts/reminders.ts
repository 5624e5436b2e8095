import { reachesHeight } from '@sighting/core';
import { z } from 'zod';

import type { Settings } from '../settings';
import { resolvePass, type PlacedSighting } from '../sightings/placedSighting';

/** A choice made by hand for one pass. It overrides the height threshold either way. */
export const reminderSchema = z.object({
  placeId: z.string(),
  startMs: z.number(),
  isOn: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;

/** Each choice, under the id that its sighting has now. */
export function choicesById(
  reminders: Reminder[],
  sightings: PlacedSighting[],
): Map<string, boolean> {
  const choices = new Map<string, boolean>();
  for (const reminder of reminders) {
    const sighting = resolvePass(sightings, reminder);
    if (sighting) choices.set(sighting.id, reminder.isOn);
  }
  return choices;
}

export function isWanted(
  sighting: PlacedSighting,
  choice: boolean | undefined,
  settings: Settings,
): boolean {
  return choice ?? reachesHeight(sighting, settings.notifyMinElevDeg);
}

import { newsPayloadSchema } from '@sighting/core';
import { z } from 'zod';

/** What a tapped notification carries. */
export const payloadSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('sighting'), sightingId: z.string() }),
  z.object({ type: z.literal('refresh') }),
  newsPayloadSchema,
]);
export type Payload = z.infer<typeof payloadSchema>;

export interface PlannedAlert {
  /** For a sighting's alert, the sighting's id. */
  id: string;
  fireAtMs: number;
  title: string;
  body: string;
  /** No sound, no vibration, and the screen stays dark. */
  silent: boolean;
  payload: Payload;
}

/** What keeps alerts from arriving on time: no permission, no exact timing, or an error in scheduling. */
export type AlertObstacle = 'blocked' | 'inexact' | 'failed';

import { z } from 'zod';

import { postIdSchema } from './feed';

/** The Android channel that the app creates and the server's notices name. */
export const NEWS_CHANNEL_ID = 'news';

export const pushRegistrationSchema = z.discriminatedUnion('platform', [
  z.strictObject({
    platform: z.literal('ios'),
    token: z.string().regex(/^([0-9a-f]{2}){32,256}$/),
  }),
  z.strictObject({ platform: z.literal('android'), token: z.string().regex(/^[\w:.-]{20,4096}$/) }),
]);
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

export const newsPayloadSchema = z.object({ type: z.literal('post'), postId: postIdSchema });

import { z } from 'zod';

import { DAY_MS, newsPayloadSchema, SECOND_MS, type PushRegistration } from '@sighting/core';

export type Platform = PushRegistration['platform'];

/** Every notice has this key, so a repeat or a later one replaces what the phone shows. */
export const COLLAPSE_KEY = 'news';

/** How long a push service holds a notice for a phone that is off. */
export const NOTICE_LIFE_MS = DAY_MS;

/** FCM asks for at least 10 s. */
export const SEND_TIMEOUT_MS = 15 * SECOND_MS;

export const noticeSchema = z.object({
  title: z.string(),
  body: z.string(),
  payload: newsPayloadSchema,
  expiresAtMs: z.number(),
});
export type Notice = z.infer<typeof noticeSchema>;

export type Outcome =
  | { type: 'sent' }
  /** The app is no longer on that phone. */
  | { type: 'unregistered' }
  /** Either the token is bad, or this server is set up for another app or environment. */
  | { type: 'rejected'; reason: string }
  | { type: 'ourFault'; reason: string }
  | { type: 'retry'; reason: string; afterMs: number };

/** Never throws: a failure is an outcome. */
type SendTo = (token: string) => Promise<Outcome>;

export interface PushSender {
  platform: Platform;
  /** Does once what a batch has in common. Throws if it cannot sign in. */
  prepare(notice: Notice): Promise<SendTo>;
  close(): Promise<void>;
}

import type { PushRegistration } from '@sighting/core';

import type { Queryable } from '../database/pool';
import type { Platform } from './sender';

/** The key is a digest of the token, by which a queued job refers to it. */
interface Recipient {
  key: string;
  token: string;
}

export async function saveToken(
  db: Queryable,
  { token, platform }: PushRegistration,
): Promise<void> {
  await db.query(
    'insert into push_tokens (token, platform) values ($1, $2) on conflict do nothing',
    [token, platform],
  );
}

export async function deleteToken(
  db: Queryable,
  { token, platform }: PushRegistration,
): Promise<void> {
  await db.query(
    'delete from push_tokens where push_token_key(token) = push_token_key($1) and platform = $2',
    [token, platform],
  );
}

/** Leaves out those who have opted out since their key was queued. */
export async function loadRecipients(
  db: Queryable,
  platform: Platform,
  keys: string[],
): Promise<Recipient[]> {
  const { rows } = await db.query<Recipient>(
    `select push_token_key(token) as key, token from push_tokens
     where push_token_key(token) = any($1) and platform = $2`,
    [keys, platform],
  );
  return rows;
}

export async function deleteRecipients(
  db: Queryable,
  platform: Platform,
  keys: string[],
): Promise<void> {
  await db.query(
    'delete from push_tokens where push_token_key(token) = any($1) and platform = $2',
    [keys, platform],
  );
}

import { randomBytes } from 'node:crypto';

import {
  createDatabaseIfMissing,
  DATABASE_URL,
  siblingDatabaseUrl,
} from '../../dev/server/databases';

/** An empty database beside the developer's. Gives its address. */
export async function createScratchDatabase() {
  const url = scratchDatabaseUrl();
  await createDatabaseIfMissing(url);
  return url;
}

export function scratchDatabaseUrl() {
  return siblingDatabaseUrl(DATABASE_URL, `test_${randomBytes(4).toString('hex')}`);
}

/** Registers so many phones of a platform, with tokens of the usual length. */
export async function addPhones(db, platform, count) {
  await db.query(
    `insert into push_tokens (token, platform)
     select repeat(md5($1 || number::text), $2), $1 from generate_series(1, $3) as number`,
    [platform, platform === 'ios' ? 2 : 5, count],
  );
}

export async function storedTokens(db) {
  const { rows } = await db.query('select token from push_tokens');
  return rows.map(({ token }) => token);
}

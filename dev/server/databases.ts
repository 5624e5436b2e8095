import { Client, escapeIdentifier } from 'pg';

import { SECOND_MS } from '@sighting/core';

export const DATABASE_URL =
  process.env.DATABASE_URL?.trim() || 'postgres://postgres@localhost:5432/space_station_sighting';

const MAX_NAME_BYTES = 63;

/** The address of a database on the same server, whose name has the given ending. */
export function siblingDatabaseUrl(databaseUrl: string, ending: string): string {
  const url = new URL(databaseUrl);
  url.pathname += `_${ending}`;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await administer(databaseUrl, async (client, name) => {
    const { rows } = await client.query('select from pg_database where datname = $1', [name]);
    if (rows.length === 0) await client.query(`create database ${escapeIdentifier(name)}`);
  });
}

/** Fails while anyone is connected to it. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  await administer(databaseUrl, (client, name) =>
    client.query(`drop database if exists ${escapeIdentifier(name)}`),
  );
}

/** Works on a database from outside it, through the `postgres` database of its server. */
export async function administer(
  databaseUrl: string,
  work: (client: Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const name = decodeURI(url.pathname.slice(1));
  // PostgreSQL would cut a longer name, perhaps down to that of the database that holds real data.
  if (name === '' || Buffer.byteLength(name) > MAX_NAME_BYTES) {
    throw new Error('DATABASE_URL must end in a database name of at most 48 characters.');
  }

  url.pathname = '/postgres';
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: 10 * SECOND_MS,
  });
  await client.connect().catch((cause: unknown) => {
    throw new Error('No connection to PostgreSQL. Start it, or set DATABASE_URL', { cause });
  });
  try {
    await work(client, name);
  } finally {
    await client.end();
  }
}

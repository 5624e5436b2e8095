import {
  DAY_MS,
  epochMsOf,
  type Elements,
  type ElementsRecord,
  type Trajectory,
} from '@sighting/core';

import type { Queryable } from '../database/pool';

/** A genuine epoch can lie some hours ahead. */
const FARTHEST_AHEAD_MS = DAY_MS;

/** Does nothing if the stored set is newer. */
export async function saveElements(
  db: Queryable,
  elements: Elements,
  nowMs: number,
): Promise<void> {
  const epochMs = epochMsOf(elements);
  refuseFutureDate(epochMs, nowMs);
  await db.query(
    `insert into elements (line1, line2, epoch, fetched_at) values ($1, $2, $3, $4)
     on conflict (is_only_row) do update set line1 = $1, line2 = $2, epoch = $3, fetched_at = $4
       where elements.epoch <= $3`,
    [elements.line1, elements.line2, new Date(epochMs), new Date(nowMs)],
  );
}

export async function loadElements(db: Queryable): Promise<ElementsRecord | null> {
  const { rows } = await db.query<ElementsRecord>(
    `select line1, line2, floor(date_part('epoch', fetched_at)) as "fetchedAt" from elements`,
  );
  return rows[0] ?? null;
}

/** Does nothing unless it was issued later than the stored one. */
export async function saveTrajectory(
  db: Queryable,
  trajectory: Trajectory,
  nowMs: number,
): Promise<void> {
  refuseFutureDate(trajectory.issuedAtMs, nowMs);
  await db.query(
    `insert into trajectory (issued_at, body) values ($1, $2)
     on conflict (is_only_row) do update set issued_at = $1, body = $2
       where trajectory.issued_at < $1`,
    [new Date(trajectory.issuedAtMs), trajectory],
  );
}

export async function loadTrajectoryIssuedAfter(
  db: Queryable,
  timeMs: number,
): Promise<Trajectory | null> {
  const { rows } = await db.query<{ body: Trajectory }>(
    'select body from trajectory where issued_at > $1',
    [new Date(timeMs)],
  );
  return rows[0]?.body ?? null;
}

/** Older data never replaces newer, so data dated ahead would shut out all that follows it. */
function refuseFutureDate(dateMs: number, nowMs: number): void {
  if (dateMs > nowMs + FARTHEST_AHEAD_MS) {
    throw new Error(`The orbit data is dated in the future: ${new Date(dateMs).toISOString()}`);
  }
}

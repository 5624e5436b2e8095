import type { TimeWindow } from '@sighting/core';

import type { Queryable } from './pool';

/** Something that is done at most so often, however many replicas run or restart. */
export interface Ration {
  name: string;
  everyMs: number;
}

/** Takes the turn if it has come. Of all who ask together, one gets it. */
export async function takeTurn(db: Queryable, ration: Ration, nowMs: number): Promise<boolean> {
  return (await bookTurn(db, ration, { fromMs: nowMs, toMs: nowMs })) !== null;
}

/** Books the first free turn in the window and gives its time, or null if there is none. */
export async function bookTurn(
  db: Queryable,
  { name, everyMs }: Ration,
  { fromMs, toMs }: TimeWindow,
): Promise<number | null> {
  const { rows } = await db.query<{ turnAt: Date }>(
    `insert into turns (name, next_at) values ($1, $3::timestamptz + $2::interval)
     on conflict (name) do update set next_at = greatest(turns.next_at, $3) + $2
       where turns.next_at <= $4
     returning next_at - $2 as "turnAt"`,
    [name, `${everyMs} milliseconds`, new Date(fromMs), new Date(toMs)],
  );
  return rows[0]?.turnAt.getTime() ?? null;
}

export async function postponeTurn(
  db: Queryable,
  { name }: Ration,
  untilMs: number,
): Promise<void> {
  await db.query(
    `insert into turns (name, next_at) values ($1, $2)
     on conflict (name) do update set next_at = greatest(turns.next_at, $2)`,
    [name, new Date(untilMs)],
  );
}

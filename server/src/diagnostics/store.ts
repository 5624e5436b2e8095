import { DAY_MS, type Diagnostic } from '@sighting/core';

import type { Queryable } from '../database/pool';

/** Room for dozens of real versions. Made-up ones cannot fill the disk. */
const MAX_ROWS_A_DAY = 2000;

const KEPT_MS = 90 * DAY_MS;

export async function countDiagnostic(
  db: Queryable,
  { area, errorType, platform, appVersion }: Diagnostic,
  nowMs: number,
): Promise<void> {
  await db.query(
    `insert into diagnostic_counts as counts (day, area, error_type, platform, app_version)
     select $1::date, $2::text, $3::text, $4::text, $5::text
     where exists (
         select from diagnostic_counts
         where (day, area, error_type, platform, app_version) = ($1, $2, $3, $4, $5)
       ) or (select count(*) from diagnostic_counts where day = $1) < $6
     on conflict on constraint diagnostic_counts_pkey do update set count = counts.count + 1`,
    [utcDayOf(nowMs), area, errorType, platform, appVersion, MAX_ROWS_A_DAY],
  );
}

export async function deleteOldCounts(db: Queryable, nowMs: number): Promise<void> {
  await db.query('delete from diagnostic_counts where day < $1', [utcDayOf(nowMs - KEPT_MS)]);
}

function utcDayOf(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

import { HOUR_MS, type CloudCell, type CloudForecast } from '@sighting/core';

import type { Queryable } from '../database/pool';

/** For this long, an expired forecast is better than none. */
const KEPT_AFTER_EXPIRY_MS = 6 * HOUR_MS;

export interface CachedForecast {
  forecast: CloudForecast;
  /** MET Norway's header, exactly as it came. */
  lastModified: string | null;
  expiresAt: Date;
}

export async function loadForecast(
  db: Queryable,
  { lat, lon }: CloudCell,
): Promise<CachedForecast | null> {
  const { rows } = await db.query<CachedForecast>(
    `select forecast, last_modified as "lastModified", expires_at as "expiresAt"
     from cloud_forecasts where lat = $1 and lon = $2`,
    [lat, lon],
  );
  return rows[0] ?? null;
}

export async function saveForecast(
  db: Queryable,
  { lat, lon }: CloudCell,
  { forecast, lastModified, expiresAt }: CachedForecast,
): Promise<void> {
  await db.query(
    `insert into cloud_forecasts (lat, lon, forecast, last_modified, expires_at)
     values ($1, $2, $3, $4, $5)
     on conflict (lat, lon) do update set forecast = $3, last_modified = $4, expires_at = $5`,
    [lat, lon, forecast, lastModified, expiresAt],
  );
}

export async function deleteOldForecasts(db: Queryable, nowMs: number): Promise<void> {
  await db.query('delete from cloud_forecasts where expires_at < $1', [
    new Date(nowMs - KEPT_AFTER_EXPIRY_MS),
  ]);
}

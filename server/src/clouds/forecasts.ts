import type { CloudCell, CloudForecast } from '@sighting/core';

import type { Services } from '../services';
import { fetchForecast } from './metNorway';
import { loadForecast, saveForecast } from './store';

type FindForecast = (cell: CloudCell) => Promise<CloudForecast | null>;

/** Phones that ask about one cell at the same moment share one look-up. */
export function createFindForecast(services: Services): FindForecast {
  const underWay = new Map<string, Promise<CloudForecast | null>>();
  return (cell) => {
    const key = `${cell.lat},${cell.lon}`;
    const lookUp =
      underWay.get(key) ?? newestForecast(services, cell).finally(() => underWay.delete(key));
    underWay.set(key, lookUp);
    return lookUp;
  };
}

async function newestForecast(services: Services, cell: CloudCell): Promise<CloudForecast | null> {
  const { db, log, now } = services;
  const held = await loadForecast(db, cell);
  if (held && now() < held.expiresAt.getTime()) return held.forecast;

  const fetched = await fetchForecast(services, cell, held).catch((err: unknown) => {
    log.error({ err }, 'MET Norway gave no forecast');
    return null;
  });
  if (fetched) await saveForecast(db, cell, fetched);
  return (fetched ?? held)?.forecast ?? null;
}

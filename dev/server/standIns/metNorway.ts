import { clamp, HOUR_MS, MINUTE_MS } from '@sighting/core';

import type { StandInReply, StandInRequest } from './loopback';

/** Like the real forecast: hourly at first, then six-hourly, and ending before the tenth day. */
const HOURS_AHEAD = Array.from({ length: 9 * 24 }, (_, hour) => hour).filter(
  (hour) => hour < 54 || hour % 6 === 0,
);

export function metNorwayReply({ query, headers }: StandInRequest, nowMs: number): StandInReply {
  const [lat, lon] = [Number(query.get('lat')), Number(query.get('lon'))];
  const firstHour = Math.floor(nowMs / HOUR_MS);
  const caching = {
    'last-modified': new Date(firstHour * HOUR_MS).toUTCString(),
    expires: new Date(nowMs + 30 * MINUTE_MS).toUTCString(),
  };
  if (headers['if-modified-since'] === caching['last-modified']) {
    return { status: 304, headers: caching };
  }

  const timeseries = HOURS_AHEAD.map((ahead) => firstHour + ahead).map((hour) => ({
    time: new Date(hour * HOUR_MS).toISOString(),
    data: { instant: { details: { cloud_area_fraction: coverPercentAt(hour, lat + lon) } } },
  }));
  const geometry = { type: 'Point', coordinates: [lon, lat, 0] };
  return { headers: caching, body: JSON.stringify({ geometry, properties: { timeseries } }) };
}

/** Swings between clear and overcast out of step with the day, so that evenings differ. */
function coverPercentAt(hour: number, phaseRad: number): number {
  return Math.round(clamp(45 + 60 * Math.sin(hour / 11 + phaseRad), 0, 100));
}

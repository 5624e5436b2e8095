import type { CloudForecast } from '@sighting/core';

/** The cover in whole percent, between the two nearest forecast times. Null where the forecast does not reach. */
export function cloudCoverAt({ points }: CloudForecast, timeMs: number): number | null {
  const next = points.findIndex((point) => point.timeMs > timeMs);
  const before = points[next - 1];
  const after = points[next];
  if (!before || !after) return null;

  const share = (timeMs - before.timeMs) / (after.timeMs - before.timeMs);
  return Math.round(before.coverPercent + share * (after.coverPercent - before.coverPercent));
}

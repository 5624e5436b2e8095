import { z } from 'zod';

import type { Coordinates } from '../geometry';

const CELL_DEG = 0.25;

/** The server refuses anything finer than a cell, so that no client can send it a place. */
export const cloudCellSchema = z.strictObject({
  lat: z.number().min(-90).max(90).multipleOf(CELL_DEG),
  lon: z.number().min(-180).max(180).multipleOf(CELL_DEG),
});
export type CloudCell = z.infer<typeof cloudCellSchema>;

export const cloudForecastSchema = z.object({
  points: z.array(z.object({ timeMs: z.number(), coverPercent: z.number().min(0).max(100) })),
});
export type CloudForecast = z.infer<typeof cloudForecastSchema>;

/** The centre of the cell, about 28 km across, that holds a place. */
export function cloudCellOf({ lat, lon }: Coordinates): CloudCell {
  return { lat: Math.round(lat / CELL_DEG) * CELL_DEG, lon: Math.round(lon / CELL_DEG) * CELL_DEG };
}

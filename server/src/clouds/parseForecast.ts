import { z } from 'zod';

import { clamp, type CloudForecast } from '@sighting/core';

import { jsonText } from '../json';

const stepSchema = z.object({
  time: z.iso.datetime(),
  data: z.object({
    instant: z.object({ details: z.object({ cloud_area_fraction: z.number().optional() }) }),
  }),
});
const replySchema = jsonText.pipe(
  z.object({ properties: z.object({ timeseries: z.array(stepSchema) }) }),
);

/** Reads the cloud cover from a reply of MET Norway's Locationforecast 2.0. */
export function parseForecast(text: string): CloudForecast {
  const points = replySchema.parse(text).properties.timeseries.flatMap(({ time, data }) => {
    const percent = data.instant.details.cloud_area_fraction;
    if (percent === undefined) return [];
    return [{ timeMs: Date.parse(time), coverPercent: clamp(percent, 0, 100) }];
  });
  return { points };
}

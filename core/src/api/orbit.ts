import { z } from 'zod';

import { elementsFault, STATION_CATALOGUE_NUMBER } from '../orbit/elements';
import { INTERPOLATION_ROWS, type Trajectory } from '../orbit/trajectory';

export const positionRecordSchema = z.object({
  name: z.literal('iss'),
  id: z.literal(STATION_CATALOGUE_NUMBER),
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  altitude: z.number().positive().describe('Kilometres'),
  velocity: z.number().positive().describe('Kilometres an hour'),
  visibility: z.enum(['daylight', 'eclipsed']),
  timestamp: z.number().describe('Unix seconds'),
  units: z.literal('kilometers'),
});
export type PositionRecord = z.infer<typeof positionRecordSchema>;

export const elementsRecordSchema = z
  .object({ line1: z.string(), line2: z.string(), fetchedAt: z.number().describe('Unix seconds') })
  .superRefine((elements, context) => {
    const fault = elementsFault(elements);
    if (fault) context.addIssue(`Damaged orbit elements: ${fault}`);
  });
export type ElementsRecord = z.infer<typeof elementsRecordSchema>;

const column = z.array(z.number()).min(INTERPOLATION_ROWS);

export const trajectorySchema = z
  .object({
    issuedAtMs: z.number(),
    startMs: z.number(),
    offsetsS: column.describe('Seconds after startMs'),
    xKm: column,
    yKm: column,
    zKm: column,
  })
  .refine(
    ({ offsetsS, xKm, yKm, zKm }) =>
      [xKm, yKm, zKm].every(({ length }) => length === offsetsS.length),
    'The columns differ in length',
  )
  .refine(
    ({ offsetsS }) => offsetsS.every((offsetS, row) => offsetS > (offsetsS[row - 1] ?? -Infinity)),
    'The rows are not in order of time',
  )
  .describe('Planned positions in the TEME frame') satisfies z.ZodType<Trajectory>;

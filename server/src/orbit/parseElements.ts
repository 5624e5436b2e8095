import { z } from 'zod';

import { elementsFault, type Elements } from '@sighting/core';

import { jsonText } from '../json';

const satnogsSchema = jsonText.pipe(z.array(z.object({ tle1: z.string(), tle2: z.string() })));

/** Reads a name line and the two lines after it. CelesTrak's errors also come with status 200. */
export function parseCelestrakReply(text: string): Elements {
  const lines = text.split(/[\r\n]+/).map((line) => line.trim());
  return checked({
    line1: lines.find((line) => line.startsWith('1 ')),
    line2: lines.find((line) => line.startsWith('2 ')),
  });
}

export function parseSatnogsReply(text: string): Elements {
  const record = satnogsSchema.safeParse(text).data?.[0];
  return checked({ line1: record?.tle1, line2: record?.tle2 });
}

function checked({ line1 = '', line2 = '' }: Partial<Elements>): Elements {
  const fault = elementsFault({ line1, line2 });
  if (fault) throw new Error(`Damaged orbit elements: ${fault}`);
  return { line1, line2 };
}

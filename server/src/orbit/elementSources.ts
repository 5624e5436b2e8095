import { DAY_MS, HOUR_MS, type Elements } from '@sighting/core';

import { postponeTurn, takeTurn, type Ration } from '../database/turns';
import { okText } from '../http/fetchText';
import type { Services } from '../services';
import { parseCelestrakReply, parseSatnogsReply } from './parseElements';

/** CelesTrak updates every two hours at most, and asks for one download an update. */
const CELESTRAK: Ration = { name: 'celestrak', everyMs: 2 * HOUR_MS };

const MAX_REPLY_BYTES = 64 * 1024;

/** In order of preference. */
export const ELEMENT_SOURCES = [
  { name: 'CelesTrak', fetchElements: fetchFromCelestrak },
  { name: 'SatNOGS', fetchElements: fetchFromSatnogs },
];

async function fetchFromCelestrak({
  config,
  db,
  fetchText,
  log,
  now,
}: Services): Promise<Elements> {
  if (!(await takeTurn(db, CELESTRAK, now()))) throw new Error('It is too soon to ask again');

  const reply = await fetchText(config.upstreamUrls.celestrak, {
    maxBytes: MAX_REPLY_BYTES,
    redirect: 'manual',
  });
  // Its usage policy: on any other status, stop and tell a human, or be firewalled.
  if (reply.status !== 200) {
    await postponeTurn(db, CELESTRAK, now() + DAY_MS);
    log.error(
      { status: reply.status },
      'CelesTrak refused, and is left alone for a day. Check CELESTRAK_URL and its usage policy',
    );
  }
  return parseCelestrakReply(okText(reply));
}

async function fetchFromSatnogs({ config, fetchText }: Services): Promise<Elements> {
  const reply = await fetchText(config.upstreamUrls.satnogs, { maxBytes: MAX_REPLY_BYTES });
  return parseSatnogsReply(okText(reply));
}

import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE_MS, SECOND_MS, type CloudCell } from '@sighting/core';

import { bookTurn, postponeTurn, type Ration } from '../database/turns';
import { withQuery } from '../http/fetchText';
import type { Services } from '../services';
import { parseForecast } from './parseForecast';
import type { CachedForecast } from './store';

/** Its terms allow the whole app 20 requests a second, spread out. This makes 16. */
const MET_NORWAY: Ration = { name: 'met-norway', everyMs: 62 };

const LONGEST_QUEUE_MS = SECOND_MS;
const TIMEOUT_MS = 8 * SECOND_MS;
const MAX_REPLY_BYTES = 512 * 1024;
const PAUSE_MS = 10 * MINUTE_MS;

/** For a reply without an Expires header. */
const USUAL_LIFE_MS = 30 * MINUTE_MS;

/** Null if MET Norway may not be asked just now. Throws if it gives no forecast. */
export async function fetchForecast(
  services: Services,
  cell: CloudCell,
  held: CachedForecast | null,
): Promise<CachedForecast | null> {
  const { config, db, fetchText, log, now } = services;
  if (!(await waitForTurn(services))) return null;

  const { status, headers, text } = await fetchText(withQuery(config.upstreamUrls.met, cell), {
    headers: held?.lastModified ? { 'if-modified-since': held.lastModified } : {},
    maxBytes: MAX_REPLY_BYTES,
    timeoutMs: TIMEOUT_MS,
  });
  if (status === 203) log.warn('MET Norway is retiring the version of its service at MET_URL');
  if (status === 403 || status === 429) await postponeTurn(db, MET_NORWAY, now() + PAUSE_MS);

  const expiresAt = new Date(Date.parse(headers.get('expires') ?? '') || now() + USUAL_LIFE_MS);
  if (status === 304 && held) return { ...held, expiresAt };
  if (status !== 200 && status !== 203) throw new Error(`The reply has status ${status}`);
  return { forecast: parseForecast(text), lastModified: headers.get('last-modified'), expiresAt };
}

async function waitForTurn({ db, now }: Services): Promise<boolean> {
  const turnMs = await bookTurn(db, MET_NORWAY, { fromMs: now(), toMs: now() + LONGEST_QUEUE_MS });
  if (turnMs === null) return false;
  await sleep(Math.max(0, turnMs - now()));
  return true;
}

import { randomInt } from 'node:crypto';

import { DAY_MS, epochMsOf, HOUR_MS, MINUTE_MS, type Elements } from '@sighting/core';

import { postponeTurn, type Ration } from '../database/turns';
import type { Services } from '../services';
import { ELEMENT_SOURCES } from './elementSources';
import { saveElements } from './store';

/** This is the pace after a failure. A success puts off the next turn. */
export const ELEMENTS_REFRESH: Ration = { name: 'refresh-elements', everyMs: 30 * MINUTE_MS };

const REST_MS = 6 * HOUR_MS;
const JITTER_MS = 30 * MINUTE_MS;

/** New sets come out about three times a day, so a source this far behind is stuck. */
const FRESH_FOR_MS = 3 * DAY_MS;

export function isFresh(elements: Elements, nowMs: number): boolean {
  return nowMs - epochMsOf(elements) < FRESH_FOR_MS;
}

/** Asks one source after another until one has a fresh set. Throws if none has. */
export async function refreshElements(services: Services): Promise<void> {
  const { db, log, now } = services;
  for (const { name, fetchElements } of ELEMENT_SOURCES) {
    try {
      const elements = await fetchElements(services);
      await saveElements(db, elements, now());
      if (isFresh(elements, now())) {
        await postponeTurn(db, ELEMENTS_REFRESH, now() + REST_MS + randomInt(JITTER_MS));
        log.info({ source: name }, 'Orbit elements refreshed');
        return;
      }
    } catch (err) {
      log.warn({ err, source: name }, 'A source gave no orbit elements');
    }
  }
  throw new Error('No source has fresh orbit elements');
}

import { sgp4, twoline2satrec } from 'satellite.js';

import { EARTH_RADIUS_KM, length } from '../geometry';
import { DAY_MS, MINUTE_MS } from '../time';
import type { Orbit } from './orbit';

export const STATION_CATALOGUE_NUMBER = 25544;

/** A two-line element set (TLE). */
export interface Elements {
  line1: string;
  line2: string;
}

const LINE_1 =
  /^1 \d{5}[A-Z] [\w ]{8} \d{5}\.\d{8} [ +-]\.\d{8}( [ +-]\d{5}[ +-]\d){2} [\d ] [\d ]{4}\d$/;
const LINE_2 =
  /^2 \d{5}( [\d ]{3}\.\d{4}){2} \d{7}( [\d ]{3}\.\d{4}){2} [\d ]{2}\.\d{8}[\d ]{5}\d$/;

/** The search's speed limits hold for any orbit that stays within these heights. */
export const PLAUSIBLE_HEIGHT_KM = { lowest: 200, highest: 600 };

/** The product looks at most this far past the epoch: 90 days from the last trusted one. */
const FARTHEST_USE_MS = 112 * DAY_MS;

/** The Earth's shape lifts the station up to about 12 km above its mean apogee. */
const APOGEE_MARGIN_KM = 25;

/** Says what is wrong with a set, or null. satellite.js itself accepts anything. */
export function elementsFault({ line1, line2 }: Elements): string | null {
  const lines = [line1, line2];
  if (!LINE_1.test(line1) || !LINE_2.test(line2)) return 'not a two-line element set';
  if (!lines.every(hasRightChecksum)) return 'wrong checksum';
  if (!lines.every(isForStation)) return `not for satellite ${STATION_CATALOGUE_NUMBER}`;
  if (!staysInLowOrbit({ line1, line2 })) return 'not an orbit that the station could be in';
  return null;
}

function hasRightChecksum(line: string): boolean {
  let sum = 0;
  for (const character of line.slice(0, -1)) {
    sum += character === '-' ? 1 : Number(character) || 0;
  }
  return sum % 10 === Number(line.slice(-1));
}

function isForStation(line: string): boolean {
  return Number(line.slice(2, 7)) === STATION_CATALOGUE_NUMBER;
}

function staysInLowOrbit({ line1, line2 }: Elements): boolean {
  const record = twoline2satrec(line1, line2);
  const farthest = sgp4(record, FARTHEST_USE_MS / MINUTE_MS);
  if (!farthest) return false;

  const heightsKm = [
    record.altp * EARTH_RADIUS_KM,
    record.alta * EARTH_RADIUS_KM,
    length(farthest.position) - EARTH_RADIUS_KM,
  ];
  return heightsKm.every(
    (heightKm) => PLAUSIBLE_HEIGHT_KM.lowest < heightKm && heightKm < PLAUSIBLE_HEIGHT_KM.highest,
  );
}

/** The moment that the set describes. */
export function epochMsOf({ line1 }: Elements): number {
  const twoDigitYear = Number(line1.slice(18, 20));
  const year = twoDigitYear + (twoDigitYear < 57 ? 2000 : 1900);
  const dayOfYear = Number(line1.slice(20, 32));
  return Math.round(Date.UTC(year, 0, 1) + (dayOfYear - 1) * DAY_MS);
}

/** Older elements never replace newer. A tie goes to the offered set. */
export function newerElements<T extends Elements>(held: T, offered: T): T {
  return epochMsOf(offered) >= epochMsOf(held) ? offered : held;
}

/** Throws on damaged elements. */
export function orbitFromElements(elements: Elements): Orbit {
  const fault = elementsFault(elements);
  if (fault) throw new Error(`Damaged orbit elements: ${fault}`);

  const record = twoline2satrec(elements.line1, elements.line2);
  const epochMs = epochMsOf(elements);
  return {
    span: { fromMs: -Infinity, toMs: Infinity },
    maxRadiusKm: (1 + record.alta) * EARTH_RADIUS_KM + APOGEE_MARGIN_KM,
    positionKmAt(timeMs) {
      const state = sgp4(record, (timeMs - epochMs) / MINUTE_MS);
      if (!state) throw new RangeError('The elements give no position so far from their epoch');
      return state.position;
    },
  };
}

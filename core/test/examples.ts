import { DAY_MS, orbitFromElements, SECOND_MS } from '../src';

/** Real sets, from CelesTrak. */
export const JANUARY_ELEMENTS = {
  line1: '1 25544U 98067A   27002.18126997  .00007002  00000+0  13005-3 0  9994',
  line2: '2 25544  51.6330  35.1212 0006314 193.5723 166.5097 15.50105224602601',
};
export const BEFORE_REBOOST = {
  line1: '1 25544U 98067A   26181.86323116  .00005885  00000+0  11296-3 0  9995',
  line2: '2 25544  51.6310 232.3923 0004309 252.2804 107.7714 15.49494077573878',
};
export const AFTER_REBOOST = {
  line1: '1 25544U 98067A   26185.79857271  .00009725  00000+0  18504-3 0  9991',
  line2: '2 25544  51.6303 212.9192 0006761 256.1012 103.9224 15.48894567574489',
};

/** Ten nights in which the station hardly enters the shadow, which make 45 sightings. */
export const LONGEST_LIST = {
  from: '2025-12-02T22:52:24Z',
  place: { lat: -40.0, lon: 65.0 },
  elements: {
    line1: '1 25544U 98067A   25335.57620885  .00008648  00000+0  16366-3 0  9999',
    line2: '2 25544  51.6309 197.7449 0003647 190.9481 169.1428 15.49226524541123',
  },
};

export const CABIN = { lat: 45.5, lon: -73.6 };
export const LONDON = { lat: 51.5, lon: -0.12 };
export const SYDNEY = { lat: -33.87, lon: 151.21 };
export const TOKYO = { lat: 35.68, lon: 139.69 };

export const NOW_MS = Date.parse('2027-01-07T12:00:00Z');

export function daysFrom(fromMs, days) {
  return { fromMs, toMs: fromMs + days * DAY_MS };
}

export function aSighting({ start = '2027-01-14T22:54:44.000Z', seconds = 300, ...changes } = {}) {
  const after = (share) => new Date(Date.parse(start) + share * seconds * SECOND_MS).toISOString();
  return {
    start: after(0),
    maxAt: after(0.5),
    end: after(1),
    durationMin: Math.max(1, Math.round(seconds / 60)),
    maxElevationDeg: 67,
    maxAzDeg: 180,
    appearAzDeg: 240,
    appearElevDeg: 10,
    disappearAzDeg: 60,
    disappearElevDeg: 25,
    startEdge: 'horizon',
    endEdge: 'shadow',
    timeOfDay: 'evening',
    magnitude: -3.5,
    ...changes,
  };
}

/** A trajectory that follows a set of elements, with a row every four minutes as NASA's has. */
export function aTrajectory(elements, { fromMs, toMs }, issuedAtMs = fromMs) {
  const orbit = orbitFromElements(elements);
  const rows = Math.floor((toMs - fromMs) / (240 * SECOND_MS)) + 1;
  const offsetsS = Array.from({ length: rows }, (_, row) => row * 240);
  const positions = offsetsS.map((offsetS) => orbit.positionKmAt(fromMs + offsetS * SECOND_MS));
  const column = (axis) => positions.map((position) => Number(position[axis].toFixed(2)));
  return {
    issuedAtMs,
    startMs: fromMs,
    offsetsS,
    xKm: column('x'),
    yKm: column('y'),
    zKm: column('z'),
  };
}

import {
  EARTH_RADIUS_KM,
  INTERPOLATION_ROWS,
  MINUTE_MS,
  PLAUSIBLE_HEIGHT_KM,
  SECOND_MS,
  temeFromJ2000,
  type Trajectory,
  type Vector,
} from '@sighting/core';

const EXPECTED_HEADER = {
  OBJECT_NAME: 'ISS',
  CENTER_NAME: 'EARTH',
  REF_FRAME: 'EME2000',
  TIME_SYSTEM: 'UTC',
};

/**
 * NASA's step is 240 s, and seconds around a burn. Interpolating across steps so unequal magnifies
 * the rounding, and at this spacing 15 days cannot exceed 100 kB compressed.
 */
const SHORTEST_STEP_MS = 210 * SECOND_MS;

/** A longer step means that rows are missing. */
const LONGEST_STEP_MS = 10 * MINUTE_MS;

const UTC_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(?=Z?$)/;
const NO_DATA = /^(COMMENT|META_START|META_STOP|$)/;

interface Row {
  timeMs: number;
  j2000Km: Vector;
}

/** Reads NASA's Orbit Ephemeris Message (CCSDS OEM 2.0, as text). Throws on a damaged one. */
export function parseOem(text: string): Trajectory {
  const lines = text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => !NO_DATA.test(line));
  if (!lines[0]?.startsWith('CCSDS_OEM_VERS')) throw damaged('it has no CCSDS_OEM_VERS line');

  const { issuedAtMs, stopMs } = readHeader(lines.filter((line) => line.includes('=')));
  const rows = lines.filter((line) => !line.includes('=')).map(readRow);
  checkSteps(rows);
  if (rows.at(-1)?.timeMs !== stopMs) throw damaged('it is cut short of its STOP_TIME');

  const kept = thinned(rows);
  if (kept.length < INTERPOLATION_ROWS) throw damaged('it has too few rows');
  return { issuedAtMs, ...columnsOf(kept) };
}

function readHeader(lines: string[]): { issuedAtMs: number; stopMs: number } {
  const values = new Map(lines.map((line) => line.split(/\s*=\s*/, 2) as [string, string]));
  for (const [name, expected] of Object.entries(EXPECTED_HEADER)) {
    if (values.get(name)?.toUpperCase() !== expected) throw damaged(`${name} is not ${expected}`);
  }
  return {
    issuedAtMs: readTimeMs(values.get('CREATION_DATE'), 'CREATION_DATE'),
    stopMs: readTimeMs(values.get('STOP_TIME'), 'STOP_TIME'),
  };
}

function readRow(line: string, index: number): Row {
  const name = `row ${index + 1}`;
  const [time, ...fields] = line.split(/\s+/);
  const numbers = fields.map(Number);
  if (numbers.length !== 6 || !numbers.every(Number.isFinite)) {
    throw damaged(`${name} is not a time, a position and a velocity`);
  }

  const [x, y, z] = numbers as [number, number, number];
  const heightKm = Math.hypot(x, y, z) - EARTH_RADIUS_KM;
  if (heightKm < PLAUSIBLE_HEIGHT_KM.lowest || heightKm > PLAUSIBLE_HEIGHT_KM.highest) {
    throw damaged(`${name} is not where the station could be`);
  }
  return { timeMs: readTimeMs(time, name), j2000Km: { x, y, z } };
}

/** NASA writes no Z, without which `Date` would take the time as local. */
function readTimeMs(text: string | undefined, name: string): number {
  const time = text?.match(UTC_TIME)?.[0];
  const timeMs = time ? Date.parse(`${time}Z`) : NaN;
  if (Number.isNaN(timeMs)) throw damaged(`${name} has no valid time`);
  return timeMs;
}

function checkSteps(rows: Row[]): void {
  for (let index = 1; index < rows.length; index++) {
    const stepMs = rows[index]!.timeMs - rows[index - 1]!.timeMs;
    if (stepMs < 0) throw damaged(`row ${index + 1} is out of order`);
    if (stepMs > LONGEST_STEP_MS) throw damaged(`rows are missing before row ${index + 1}`);
  }
}

function thinned(rows: Row[]): Row[] {
  const kept: Row[] = [];
  for (const row of rows) {
    if (row.timeMs - (kept.at(-1)?.timeMs ?? -Infinity) >= SHORTEST_STEP_MS) kept.push(row);
  }
  // Stretches the last step, so that the trajectory reaches as far as the file.
  return [...kept.slice(0, -1), ...rows.slice(-1)];
}

function columnsOf(rows: Row[]): Omit<Trajectory, 'issuedAtMs'> {
  const startMs = rows[0]!.timeMs;
  const positionsKm = rows.map(({ j2000Km, timeMs }) => temeFromJ2000(j2000Km, timeMs));
  return {
    startMs,
    offsetsS: rows.map(({ timeMs }) => (timeMs - startMs) / SECOND_MS),
    xKm: positionsKm.map(({ x }) => toTenMetres(x)),
    yKm: positionsKm.map(({ y }) => toTenMetres(y)),
    zKm: positionsKm.map(({ z }) => toTenMetres(z)),
  };
}

function toTenMetres(valueKm: number): number {
  return Math.round(valueKm * 100) / 100;
}

function damaged(fault: string): Error {
  return new Error(`Damaged trajectory file: ${fault}`);
}

import {
  MINUTE_MS,
  orbitFromElements,
  SECOND_MS,
  temeFromJ2000,
  type Elements,
  type Orbit,
  type TimeWindow,
} from '@sighting/core';

const J2000_AXES = [
  { x: 1, y: 0, z: 0 },
  { x: 0, y: 1, z: 0 },
  { x: 0, y: 0, z: 1 },
];

/** The file that NASA would issue at the start of the span, if the station kept to the elements. */
export function oemOf(
  elements: Elements,
  { fromMs, toMs }: TimeWindow,
  stepMs: number = 4 * MINUTE_MS,
): string {
  const orbit = orbitFromElements(elements);
  const rows: string[] = [];
  for (let timeMs = fromMs; timeMs < toMs; timeMs += stepMs) rows.push(rowAt(orbit, timeMs));

  return `CCSDS_OEM_VERS = 2.0
CREATION_DATE  = ${oemTimeOf(fromMs)}
ORIGINATOR     = STAND-IN

META_START
OBJECT_NAME    = ISS
OBJECT_ID      = 1998-067-A
CENTER_NAME    = Earth
REF_FRAME      = EME2000
TIME_SYSTEM    = UTC
START_TIME     = ${oemTimeOf(fromMs)}
STOP_TIME      = ${oemTimeOf(toMs)}
META_STOP

COMMENT Propagated from orbit elements, so BURNS = 0
${[...rows, rowAt(orbit, toMs)].join('\n')}
`;
}

function rowAt(orbit: Orbit, timeMs: number): string {
  const positionKm = j2000KmAt(orbit, timeMs);
  const velocityKmS = j2000KmAt(orbit, timeMs + SECOND_MS).map(
    (km, axis) => km - positionKm[axis]!,
  );
  const figures = [...positionKm, ...velocityKmS].map((figure) => figure.toFixed(6));
  return [oemTimeOf(timeMs), ...figures].join(' ');
}

/** Undoes `temeFromJ2000`, by projecting the position on each rotated axis. */
function j2000KmAt(orbit: Orbit, timeMs: number): number[] {
  const temeKm = orbit.positionKmAt(timeMs);
  return J2000_AXES.map((axis) => temeFromJ2000(axis, timeMs)).map(
    ({ x, y, z }) => x * temeKm.x + y * temeKm.y + z * temeKm.z,
  );
}

function oemTimeOf(timeMs: number): string {
  return new Date(timeMs).toISOString().replace('Z', '');
}

import {
  chooseEphemeris,
  trustedOrbitAt,
  type ElementsRecord,
  type Ephemeris,
  type Orbit,
  type Trajectory,
} from '@sighting/core';

import type { Queryable } from '../database/pool';
import { prepareJson, type PreparedJson } from '../http/preparedJson';
import { loadElements, loadTrajectoryIssuedAfter } from './store';

/** All that the orbit routes answer from. */
export interface OrbitData {
  elements: ElementsRecord | null;
  plan: { trajectory: Trajectory; json: PreparedJson } | null;
  ephemeris: Ephemeris | null;
}

/** The trajectory is large, so it is read only if it is newer than the one held. */
export async function loadOrbitData(db: Queryable, held?: OrbitData): Promise<OrbitData> {
  const elements = await loadElements(db);

  let plan = held?.plan ?? null;
  const trajectory = await loadTrajectoryIssuedAfter(db, plan?.trajectory.issuedAtMs ?? 0);
  if (trajectory) plan = { trajectory, json: await prepareJson(trajectory) };

  const ephemeris = elements && chooseEphemeris(elements, plan?.trajectory ?? null);
  return { elements, plan, ephemeris };
}

export function usableOrbitAt({ ephemeris }: OrbitData, timeMs: number): Orbit | null {
  return ephemeris && trustedOrbitAt(ephemeris, timeMs);
}

/** Says why `usableOrbitAt` gave nothing. */
export function whyUnusable({ elements }: OrbitData): string {
  return elements
    ? "The server's orbit data is out of date."
    : 'The server has no orbit elements yet.';
}

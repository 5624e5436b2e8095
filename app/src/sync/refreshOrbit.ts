import { DAY_MS, newerElements, SECOND_MS } from '@sighting/core';

import type { OrbitSource } from '../services/backend';
import type { Services } from '../services/services';
import type { AppData } from '../state/appData';
import { recomputeEphemeris } from './recompute';

export const ORBIT_QUERY = { queryKey: ['orbit'] };

/** Never rejects: a failure leaves what is held, marked as estimated. Calls that overlap share one request. */
export async function refreshOrbit(
  data: AppData,
  { orbitSource }: Pick<Services, 'orbitSource'>,
): Promise<void> {
  await data.queries.query({
    ...ORBIT_QUERY,
    queryFn: () => fetchOrbitData(data, orbitSource).then(() => null),
  });
}

async function fetchOrbitData(data: AppData, orbitSource: OrbitSource): Promise<void> {
  const [elements, trajectory] = await Promise.allSettled([
    orbitSource.fetchElements(),
    orbitSource.fetchTrajectory(data.trajectory.getState().etag),
  ]);
  const refreshFailed = elements.status === 'rejected' || trajectory.status === 'rejected';

  if (trajectory.status === 'fulfilled' && trajectory.value) {
    const heldIssuedAtMs = data.trajectory.getState().trajectory?.issuedAtMs ?? -Infinity;
    if (trajectory.value.trajectory.issuedAtMs >= heldIssuedAtMs)
      data.trajectory.setState(trajectory.value);
  }
  if (elements.status === 'fulfilled') {
    const held = data.elements.getState();
    // A refresh stays due, across restarts too, until both halves have come.
    const fetchedAt = refreshFailed ? held.fetchedAt : elements.value.fetchedAt;
    data.elements.setState(newerElements(held, { ...elements.value, fetchedAt }));
  }

  data.orbit.setState({ refreshFailed });
  recomputeEphemeris(data);
}

export async function refreshOrbitIfDue(
  data: AppData,
  services: Pick<Services, 'orbitSource' | 'clock'>,
): Promise<void> {
  const ageMs = services.clock.nowMs() - data.elements.getState().fetchedAt * SECOND_MS;
  if (ageMs > DAY_MS || data.orbit.getState().refreshFailed) await refreshOrbit(data, services);
}

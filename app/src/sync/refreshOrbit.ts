import { DAY_MS, newerElements, SECOND_MS } from '@sighting/core';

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
    queryFn: async () => {
      const [elements, trajectory] = await Promise.allSettled([
        orbitSource.fetchElements(),
        orbitSource.fetchTrajectory(data.trajectory.getState().etag),
      ]);
      if (elements.status === 'fulfilled')
        data.elements.setState((held) => newerElements(held, elements.value));
      if (trajectory.status === 'fulfilled' && trajectory.value)
        data.trajectory.setState(trajectory.value);

      data.orbit.setState({
        refreshFailed: elements.status === 'rejected' || trajectory.status === 'rejected',
      });
      recomputeEphemeris(data);
      return null;
    },
  });
}

export async function refreshOrbitIfDue(
  data: AppData,
  services: Pick<Services, 'orbitSource' | 'clock'>,
): Promise<void> {
  const ageMs = services.clock.nowMs() - data.elements.getState().fetchedAt * SECOND_MS;
  if (ageMs > DAY_MS || data.orbit.getState().refreshFailed) await refreshOrbit(data, services);
}

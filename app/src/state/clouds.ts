import { cloudCellOf, MINUTE_MS, type Coordinates, type Sighting } from '@sighting/core';
import { skipToken, useQuery } from '@tanstack/react-query';

import { cloudCoverAt } from '../model/sightings/cloudCover';
import { useServices } from '../services/ServicesContext';
import { useIsInView } from './moment';
import { useSetting } from './settings';

/** Gives a sighting's cloud cover in percent, or null: turned off, beyond the forecast, or failed. */
export function useCloudCover(
  place: Coordinates | undefined,
): (sighting: Sighting) => number | null {
  const { cloudSource } = useServices();
  const [cloudsOn] = useSetting('cloudsOn');
  const cell = cloudsOn && place ? cloudCellOf(place) : null;
  const { data: forecast } = useQuery({
    queryKey: ['clouds', cell],
    queryFn: cell ? () => cloudSource.fetchForecast(cell) : skipToken,
    enabled: useIsInView(),
    staleTime: 30 * MINUTE_MS,
  });
  return ({ maxAt }) => (forecast ? cloudCoverAt(forecast, Date.parse(maxAt)) : null);
}

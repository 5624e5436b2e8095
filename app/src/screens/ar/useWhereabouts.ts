import { DAY_MS } from '@sighting/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useWording } from '../../i18n/WordingContext';
import { earthFieldAt, type EarthField } from '../../model/ar/magnetism';
import { atPrecision, sharesSky, type Place } from '../../model/places/place';
import { isOnPhoneClock, localTime } from '../../model/words/time';
import { useServices } from '../../services/ServicesContext';
import { useNowMs } from '../../state/moment';
import { useSetting } from '../../state/settings';

/** What depends on where the phone itself is. Without a fix, the place shown has to do. */
export function useWhereabouts(place: Place): { earthField: EarthField; isFarFromPlace: boolean } {
  const wording = useWording();
  const { location } = useServices();
  const [precision] = useSetting('precision');
  const todayMs = useNowMs(DAY_MS);
  const { data: fix } = useQuery({
    queryKey: ['fix', precision],
    queryFn: () => location.currentFix().then((exact) => exact && atPrecision(exact, precision)),
    gcTime: 0,
  });

  return useMemo(
    () => ({
      earthField: earthFieldAt(fix ?? place, todayMs),
      isFarFromPlace: fix
        ? !sharesSky(fix, place)
        : !isOnPhoneClock(wording, localTime(todayMs, place.timeZone)),
    }),
    [fix, place, todayMs, wording],
  );
}

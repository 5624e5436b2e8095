import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Coordinates } from '@sighting/core';
import { FixedOffsetZone, IANAZone } from 'luxon';

/** The city's zone, or the one at the coordinates. A zone too new for this phone gives way to solar time. */
export function timeZoneAt({ lat, lon }: Coordinates, cityZone: string | null): string {
  const zone = cityZone ?? lookUpTimeZone(lat, lon);
  return IANAZone.isValidZone(zone)
    ? zone
    : FixedOffsetZone.instance(Math.round(lon / 15) * 60).name;
}

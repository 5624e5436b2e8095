import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Coordinates } from '@sighting/core';
import { FixedOffsetZone, IANAZone } from 'luxon';

import { citiesWithin } from './nearbyCities';

/** Some phones know a renamed zone only by its former name. */
const FORMER_NAMES: Record<string, string> = {
  'America/Nuuk': 'America/Godthab',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
};

/** The city's zone, or the one at the coordinates. A zone too new for this phone gives way to solar time. */
export function timeZoneAt({ lat, lon }: Coordinates, cityZone: string | null): string {
  const zone = cityZone ?? zoneOfCityAt({ lat, lon }) ?? lookUpTimeZone(lat, lon);
  const known = [zone, FORMER_NAMES[zone]].find((name) => name && IANAZone.isValidZone(name));
  return known ?? FixedOffsetZone.instance(Math.round(lon / 15) * 60).name;
}

/** The lookup is coarse along borders, so a city within 10 km knows better. */
function zoneOfCityAt(point: Coordinates): string | undefined {
  return citiesWithin(10, point).sort((a, b) => a.km - b.km)[0]?.timeZone;
}

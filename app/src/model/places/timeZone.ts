import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Coordinates } from '@sighting/core';
import { FixedOffsetZone, IANAZone } from 'luxon';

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
  const zone = cityZone ?? lookUpTimeZone(lat, lon);
  const known = [zone, FORMER_NAMES[zone]].find((name) => name && IANAZone.isValidZone(name));
  return known ?? FixedOffsetZone.instance(Math.round(lon / 15) * 60).name;
}

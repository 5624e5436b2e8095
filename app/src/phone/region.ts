import { getCalendars, getLocales } from 'expo-localization';
import { IANAZone } from 'luxon';

import type { Region } from '../services/system';

export function readRegion(): Region {
  const locales = getLocales();
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const { measurementSystem } = locales[0];
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    // luxon's "system" zone follows the phone's clock even where Hermes does not know the zone's name.
    timeZone: timeZone && IANAZone.isValidZone(timeZone) ? timeZone : 'system',
    uses24HourClock: uses24hourClock ?? true,
    usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
  };
}

import type { Language } from '../../i18n/languages';
import type { PlaceDetails } from './place';

/** One column a field, with the most populous city first. */
export interface CityTable {
  name: string[];
  /** Search keys between bars, the city's own name first: "|munich|munchen|". */
  keys: string[];
  lat: number[];
  lon: number[];
  /** These three hold positions in the lists below. */
  country: number[];
  region: number[];
  timeZone: number[];

  countries: Record<string, string[]>;
  regions: string[];
  /** How people shorten each region and its country: "tx usa". */
  regionCodes: string[];
  timeZones: string[];
}

export interface City extends PlaceDetails {
  row: number;
}

/** The table is large, so it is not evaluated until a screen needs it. */
export function cityTable(): CityTable {
  return require('../../data/cities.generated.json') as CityTable;
}

export function cityAt(row: number): City {
  const { name, lat, lon, timeZone, timeZones } = cityTable();
  return {
    row,
    name: name[row]!,
    lat: lat[row]!,
    lon: lon[row]!,
    timeZone: timeZones[timeZone[row]!]!,
  };
}

/** "Texas, United States" */
export function areaOfCity(row: number, language: Language): string {
  const { region, regions, country, countries } = cityTable();
  return [regions[region[row]!], countries[language]![country[row]!]].filter(Boolean).join(', ');
}

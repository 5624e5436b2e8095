import type { Language } from '../../i18n/languages';
import { areaOfCity, cityAt, cityTable, type City } from './cityTable';
import { searchKey } from './searchKey';

const MAX_RESULTS = 6;

/** So many words at the end of a query may name the region or country: "Perth Western Australia". */
const MAX_AREA_WORDS = 4;

/** The best matches first, and among equals the most populous. */
export function searchCities(query: string, language: Language): City[] {
  const words = searchKey(query).split(' ').filter(Boolean);
  const fewestNameWords = Math.max(1, words.length - MAX_AREA_WORDS);

  for (let nameWords = words.length; nameWords >= fewestNameWords; nameWords--) {
    const name = words.slice(0, nameWords).join(' ');
    const areaWords = words.slice(nameWords);
    const rows =
      areaWords.length === 0 ? rowsMatching(name) : rowsByArea(name, areaWords, language);
    if (rows.length > 0) return rows.slice(0, MAX_RESULTS).map(cityAt);
  }
  return [];
}

function rowsContaining(text: string): number[] {
  const { keys } = cityTable();
  const rows: number[] = [];
  for (let row = 0; row < keys.length; row++) {
    if (keys[row]!.includes(text)) rows.push(row);
  }
  return rows;
}

function rowsMatching(name: string): number[] {
  const bestFirst = [
    (keys: string) => keys.startsWith(`|${name}|`),
    (keys: string) => keys.includes(`|${name}|`),
    (keys: string) => keys.startsWith(`|${name}`),
    (keys: string) => keys.includes(`|${name}`) || keys.includes(` ${name}`),
  ];
  const { keys } = cityTable();
  const candidates = rowsContaining(name);

  const rows = new Set<number>();
  for (const matches of bestFirst) {
    for (const row of candidates) {
      if (matches(keys[row]!)) rows.add(row);
      if (rows.size === MAX_RESULTS) return [...rows];
    }
  }
  return [...rows];
}

/** The cities of exactly this name. An area that is not known hides none of them. */
function rowsByArea(name: string, areaWords: string[], language: Language): number[] {
  const { region, regionCodes } = cityTable();
  const wordsMatched = (row: number): number => {
    const area = ` ${searchKey(areaOfCity(row, language))} ${regionCodes[region[row]!]}`;
    return areaWords.filter((word) => area.includes(` ${word}`)).length;
  };
  return rowsContaining(`|${name}|`).sort((a, b) => wordsMatched(b) - wordsMatched(a) || a - b);
}

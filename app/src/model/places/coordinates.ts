/** Reads coordinates as people type and paste them. */

export type Axis = 'lat' | 'lon';
export type CoordinateFault = 'empty' | 'notANumber' | 'outOfRange' | 'wrongAxis' | 'twoDirections';
export type CoordinateReading = { degrees: number; fault?: never } | { fault: CoordinateFault };

/** The user's own letters: O is east in German, and west in Spanish. */
export type HemisphereLetters = Record<'n' | 'e' | 's' | 'w', string>;

const HEMISPHERES = [
  { name: 'n', axis: 'lat', sign: 1 },
  { name: 's', axis: 'lat', sign: -1 },
  { name: 'e', axis: 'lon', sign: 1 },
  { name: 'w', axis: 'lon', sign: -1 },
] as const;

const LIMIT_DEG = { lat: 90, lon: 180 };

/** Far longer than any pair of coordinates. */
const MAX_TEXT_LENGTH = 100;

const WORD = String.raw`([^\d\s.°'"+-]*)`;
const NUMBER = String.raw`(\d+\.?\d*|\.\d+)`;
const ANGLE = `${NUMBER}(?:[° ]+(?:${NUMBER}(?:[' ]+(?:${NUMBER}["' ]*)?)?)?)?`;
const COORDINATE = new RegExp(`^${WORD} ?([+-]?) ?${ANGLE}${WORD}$`);

export function parseCoordinate(
  text: string,
  axis: Axis,
  letters: HemisphereLetters,
): CoordinateReading {
  if (text.trim() === '') return { fault: 'empty' };
  const match = text.length <= MAX_TEXT_LENGTH && COORDINATE.exec(tidy(text));
  if (!match) return { fault: 'notANumber' };

  const [, before = '', sign, degrees = '', minutes, seconds, after = ''] = match;
  const letter = before + after;
  const hemisphere =
    HEMISPHERES.find(({ name }) => letters[name].toLowerCase() === letter) ??
    HEMISPHERES.find(({ name }) => name === letter);
  const size = sizeOfAngle(degrees, minutes, seconds);

  if (size === null || (letter && !hemisphere)) return { fault: 'notANumber' };
  if (hemisphere && hemisphere.axis !== axis) return { fault: 'wrongAxis' };
  if (sign === '-' && hemisphere?.sign === 1) return { fault: 'twoDirections' };
  if (size > LIMIT_DEG[axis]) return { fault: 'outOfRange' };
  return { degrees: size * (sign === '-' ? -1 : (hemisphere?.sign ?? 1)) };
}

/** Splits "45.5, -73.6" into its halves. Null unless there is exactly one way to read it as a pair. */
export function splitPair(text: string, letters: HemisphereLetters): Record<Axis, string> | null {
  const reads = (half: string, axis: Axis): boolean => !parseCoordinate(half, axis, letters).fault;
  if (text.length > MAX_TEXT_LENGTH || reads(text, 'lat') || reads(text, 'lon')) return null;

  const bare = text.replace(/[()[\]]/g, '').trim();
  const pairs = [...bare.matchAll(/[\s,;/，、]+/g)]
    .map((gap) => ({ lat: bare.slice(0, gap.index), lon: bare.slice(gap.index + gap[0].length) }))
    .filter(({ lat, lon }) => reads(lat, 'lat') && reads(lon, 'lon'));
  return pairs.length === 1 ? pairs[0]! : null;
}

/** Brings the look-alikes that keyboards and web pages produce to one spelling. */
function tidy(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]/g, '"')
    .normalize('NFKC')
    .replace(/[−–—‐]/g, '-')
    .replace(/,/g, '.')
    .replace(/[緯経纬经]/g, '') // 北緯, "north latitude", says no more than 北.
    .replace(/[\s\u200b-\u200f]+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Only the last part may have a fraction, and minutes and seconds stay under 60. */
function sizeOfAngle(degrees: string, minutes?: string, seconds?: string): number | null {
  if ((minutes && degrees.includes('.')) || (seconds && minutes?.includes('.'))) return null;
  const arcMinutes = Number(minutes ?? 0);
  const arcSeconds = Number(seconds ?? 0);
  if (arcMinutes >= 60 || arcSeconds >= 60) return null;
  return Number((Number(degrees) + arcMinutes / 60 + arcSeconds / 3600).toFixed(6));
}

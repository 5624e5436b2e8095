import { cityAt, cityTable, type City } from '../places/cityTable';
import { isClearOf, textWidth, type Box, type Point } from '../screen';
import { coordinatesUnder, screenPointOf, type Frame } from './viewport';

export const CITY_FONT_SIZE = 12;

/** Only the largest cities in view compete for room, so smaller towns appear on zooming in. */
const MAX_CANDIDATES = 120;

const TAP_REACH = 24;

export interface CityLabel extends Point {
  city: City;
}

/** For a flat map. */
export function cityLabelsIn(frame: Frame): CityLabel[] {
  const { lat, lon } = cityTable();
  const northWest = coordinatesUnder(frame, { x: 0, y: 0 });
  const southEast = coordinatesUnder(frame, { x: frame.size.width - 1, y: frame.size.height });
  const eastOfEdgeDeg = (longitude: number): number => (longitude - northWest.lon + 360) % 360;
  const widthDeg = eastOfEdgeDeg(southEast.lon);

  const candidates: CityLabel[] = [];
  for (let row = 0; row < lat.length && candidates.length < MAX_CANDIDATES; row++) {
    if (
      lat[row]! > northWest.lat ||
      lat[row]! < southEast.lat ||
      eastOfEdgeDeg(lon[row]!) > widthDeg
    )
      continue;
    const city = cityAt(row);
    candidates.push({ city, ...screenPointOf(frame, city)! });
  }
  return withoutOverlaps(candidates);
}

function withoutOverlaps(labels: CityLabel[]): CityLabel[] {
  const taken: Box[] = [];
  return labels.filter((label) => {
    const box = boxOf(label);
    const hasRoom = isClearOf(box, taken);
    if (hasRoom) taken.push(box);
    return hasRoom;
  });
}

function boxOf({ x, y, city }: CityLabel): Box {
  return { x: x - 8, y: y - 14, width: textWidth(city.name, CITY_FONT_SIZE) + 24, height: 28 };
}

export function cityTapped(labels: CityLabel[], tap: Point): City | null {
  const reach = ({ x, y }: Point): number => Math.hypot(x - tap.x, y - tap.y);
  const [nearest] = labels
    .filter((label) => reach(label) <= TAP_REACH)
    .sort((a, b) => reach(a) - reach(b));
  return nearest?.city ?? null;
}

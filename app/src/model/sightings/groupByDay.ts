import type { DateTime } from 'luxon';

import type { Place } from '../places/place';
import { localTime } from '../words/time';
import type { PlacedSighting } from './placedSighting';

/** A section of the list: one day on the place's calendar. */
export interface Day {
  key: string;
  date: DateTime;
  place: Place;
  data: PlacedSighting[];
}

export function groupByDay(sightings: PlacedSighting[]): Day[] {
  const days: Day[] = [];
  for (const sighting of sightings) {
    const date = localTime(sighting.start, sighting.place.timeZone);
    const key = String(date.toISODate());
    const day = days.at(-1);
    if (day?.key === key) day.data.push(sighting);
    else days.push({ key, date, place: sighting.place, data: [sighting] });
  }
  return days;
}

import type { Coordinates } from '@sighting/core';

import {
  parseCoordinate,
  splitPair,
  type CoordinateFault,
  type HemisphereLetters,
} from './coordinates';
import { MAX_NAME_LENGTH, type PlaceDetails } from './place';
import { timeZoneAt } from './timeZone';

/** A place as it stands in the form. */
export interface PlaceDraft {
  name: string;
  lat: string;
  lon: string;
  /** Known for a city. Null has it looked up from the coordinates. */
  timeZone: string | null;
}

export interface DraftFaults {
  name?: 'empty' | 'tooLong';
  lat?: CoordinateFault;
  lon?: CoordinateFault;
}

export const EMPTY_DRAFT: PlaceDraft = { name: '', lat: '', lon: '', timeZone: null };

/** A saved place, a city or a spot on the map. */
export type PickedPlace = Coordinates & Pick<PlaceDraft, 'name' | 'timeZone'>;

export function draftOf({ name, lat, lon, timeZone }: PickedPlace): PlaceDraft {
  return { name, lat: String(lat), lon: String(lon), timeZone };
}

/** Quick enough for every keystroke. */
export function checkDraft(
  draft: PlaceDraft,
  letters: HemisphereLetters,
): { place: PickedPlace | null; faults: DraftFaults } {
  const typedPair = draft.lon.trim() === '' ? splitPair(draft.lat, letters) : null;
  const lat = parseCoordinate((typedPair ?? draft).lat, 'lat', letters);
  const lon = parseCoordinate((typedPair ?? draft).lon, 'lon', letters);
  const name = draft.name.normalize().replace(/\s+/g, ' ').trim();

  const faults = { name: nameFault(name), lat: lat.fault, lon: lon.fault };
  if (faults.name || lat.fault || lon.fault) return { place: null, faults };
  return { place: { name, lat: lat.degrees, lon: lon.degrees, timeZone: draft.timeZone }, faults };
}

/** For saving: it also settles the time zone, which can take a scan of the city list. */
export function readDraft(
  draft: PlaceDraft,
  letters: HemisphereLetters,
): { details: PlaceDetails | null; faults: DraftFaults } {
  const { place, faults } = checkDraft(draft, letters);
  return { details: place && { ...place, timeZone: timeZoneAt(place, place.timeZone) }, faults };
}

function nameFault(name: string): DraftFaults['name'] {
  if (name === '') return 'empty';
  return [...name].length > MAX_NAME_LENGTH ? 'tooLong' : undefined;
}

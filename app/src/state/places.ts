import { atPrecision, type Place, type PlaceDetails } from '../model/places/place';
import { withPlace } from '../model/places/placeList';
import type { AppData } from './appData';

/** A saved place as every computation gets it. This is where rounded precision is applied. */
export function placeForUse({ settings, locale }: AppData, saved: Place): Place {
  const place = atPrecision(saved, settings.getState().precision);
  return { ...place, name: place.name || locale.getState().wording.t('locations.current') };
}

/** Adds a place and makes it the active one. */
export function addPlace({ places }: AppData, details: PlaceDetails, nowMs: number): void {
  const id = Math.random().toString(36).slice(2);
  const place = { ...details, id, isDevice: false, createdAt: new Date(nowMs).toISOString() };
  places.setState((list) => ({ places: withPlace(list.places, place), activeId: id }));
}

export function savePlace({ places }: AppData, place: Place): void {
  places.setState((list) => ({ places: withPlace(list.places, place) }));
}

export function removePlace({ places, reminders }: AppData, placeId: string): void {
  places.setState((list) => ({ places: list.places.filter(({ id }) => id !== placeId) }));
  reminders.setState((held) => ({
    reminders: held.reminders.filter((reminder) => reminder.placeId !== placeId),
  }));
}

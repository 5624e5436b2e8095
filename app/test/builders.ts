import { chooseEphemeris, epochMsOf, outlookFor } from '@sighting/core';
import * as core from '@sighting/core/test/examples';

import { wordingFor } from '../src/i18n/wording';
import { placeSighting, sightingIdOf } from '../src/model/sightings/placedSighting';

function aPlace(name, coordinates, timeZone) {
  return {
    id: name.toLowerCase(),
    name,
    ...coordinates,
    timeZone,
    isDevice: false,
    createdAt: '2027-01-01T00:00:00.000Z',
  };
}

export const CABIN = aPlace('Cabin', core.CABIN, 'America/Toronto');
export const LONDON = aPlace('London', core.LONDON, 'Europe/London');
export const SYDNEY = aPlace('Sydney', core.SYDNEY, 'Australia/Sydney');
export const TOKYO = aPlace('Tokyo', core.TOKYO, 'Asia/Tokyo');
export const SVALBARD = aPlace('Svalbard', { lat: 78.3, lon: 15.6 }, 'Europe/Oslo');

export function aRegion(changes = {}) {
  return {
    languageTags: ['en-US'],
    timeZone: 'America/Toronto',
    uses24HourClock: true,
    usesMiles: false,
    ...changes,
  };
}

export function aWording(changes = {}) {
  return wordingFor(aRegion(changes));
}

export function aSighting({ place = CABIN, ...changes } = {}) {
  const sighting = core.aSighting(changes);
  const id = sightingIdOf({ placeId: place.id, startMs: Date.parse(sighting.start) });
  return { ...sighting, id, place, mayShift: false, isTest: false };
}

export function realSightings(place, from) {
  const { sightings } = outlookFor(
    chooseEphemeris(core.JANUARY_ELEMENTS, null),
    place,
    Date.parse(from),
  );
  return sightings.map((sighting) => placeSighting(sighting, place));
}

export function fetchedAtEpoch(elements) {
  return { ...elements, fetchedAt: Math.round(epochMsOf(elements) / 1000) };
}

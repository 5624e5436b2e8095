import { MINUTE_MS, SECOND_MS, stationDirectionAt, type SkyDirection } from '@sighting/core';

import { targetAt, type Target } from '../../model/ar/target';
import type { Place } from '../../model/places/place';
import { passRefOf, type PlacedSighting } from '../../model/sightings/placedSighting';
import { useNowMs } from '../../state/moment';
import { useSighting, useUpcomingSightings } from '../../state/sightings';
import { useTrustedOrbit } from '../../state/stationPosition';

/** What the sky holds this second. */
export interface Scene {
  nowMs: number;
  /** The stars move too slowly to be worked out more than once a minute. */
  skyTimeMs: number;
  place: Place;
  sighting: PlacedSighting | null;
  isNext: boolean;
  /** Why the sighting that was asked for has given way to the next one. */
  missed: 'over' | 'gone' | null;
  station: SkyDirection | null;
  target: Target | null;
}

export function useScene(activePlace: Place, sightingId: string | undefined): Scene {
  const nowMs = useNowMs(SECOND_MS);
  const skyTimeMs = useNowMs(MINUTE_MS);
  const orbit = useTrustedOrbit(nowMs);
  const [next = null] = useUpcomingSightings();
  const asked = useSighting(sightingId);

  const isAskedAhead = asked !== null && Date.parse(asked.end) >= nowMs;
  const sighting = isAskedAhead ? asked : next;
  const place = sighting?.place ?? activePlace;
  const missed = sightingId && !isAskedAhead ? whyMissed(sightingId, nowMs) : null;

  // The marker glides for a second toward where it is told to be, so it is told where the station will be then.
  const glideEndMs = nowMs + SECOND_MS;
  const live = orbit && stationDirectionAt(orbit, place, glideEndMs);
  const target = targetAt(sighting, live, glideEndMs);
  const station = target?.kind === 'visibleStation' ? target : live;

  return {
    nowMs,
    skyTimeMs,
    place,
    sighting,
    isNext: sighting?.id === next?.id,
    missed,
    station,
    target,
  };
}

function whyMissed(sightingId: string, nowMs: number): 'over' | 'gone' {
  return passRefOf(sightingId).startMs < nowMs ? 'over' : 'gone';
}

import { MINUTE_MS, type StationPosition } from '@sighting/core';
import { useMemo } from 'react';

import { groundTrack, nightAt, pointAt, stationShapes, type MapShapes } from '../model/map/shapes';
import { useNowMs } from './moment';
import { useForecast } from './sightings';
import { useTrustedOrbit } from './stationPosition';

/** Each shape stays the same object until it moves, so that a map redraws only what did. */
export function useMapShapes(position: StationPosition | null): MapShapes {
  const phoneMinuteMs = useNowMs(MINUTE_MS);
  // By the position's own time, so that the track meets a live marker even if the phone's clock is out.
  const minuteMs = position ? Math.floor(position.timestamp / 60) * MINUTE_MS : phoneMinuteMs;
  const orbit = useTrustedOrbit(minuteMs);
  const activePlace = useForecast()?.place;

  const night = useMemo(() => nightAt(minuteMs), [minuteMs]);
  const place = useMemo(() => (activePlace ? pointAt(activePlace) : null), [activePlace]);
  const track = useMemo(() => (orbit ? groundTrack(orbit, minuteMs) : []), [orbit, minuteMs]);
  const station = useMemo(() => position && stationShapes(position, track), [position, track]);
  return { night, place, station };
}

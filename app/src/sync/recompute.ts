import { chooseEphemeris, outlookFor } from '@sighting/core';

import { activePlaceOf } from '../model/places/placeList';
import { placeSighting } from '../model/sightings/placedSighting';
import type { Clock } from '../services/system';
import type { AppData } from '../state/appData';
import { placeForUse } from '../state/places';

export function recomputeEphemeris({ elements, trajectory, orbit }: AppData): void {
  orbit.setState({
    ephemeris: chooseEphemeris(elements.getState(), trajectory.getState().trajectory),
  });
}

export function recomputeForecast(data: AppData, clock: Clock): void {
  const active = activePlaceOf(data.places.getState());
  if (!active) return data.forecast.setState(null);

  const place = placeForUse(data, active);
  const outlook = outlookFor(data.orbit.getState().ephemeris, place, clock.nowMs());
  const sightings = outlook.sightings.map((prediction) => placeSighting(prediction, place));
  data.forecast.setState({ place, outlook, sightings });
}

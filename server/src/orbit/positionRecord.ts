import {
  STATION_CATALOGUE_NUMBER,
  stationPositionAt,
  type Orbit,
  type PositionRecord,
} from '@sighting/core';

export function positionRecordAt(orbit: Orbit, timeMs: number): PositionRecord {
  const position = stationPositionAt(orbit, timeMs);
  return {
    name: 'iss',
    id: STATION_CATALOGUE_NUMBER,
    latitude: position.lat,
    longitude: position.lon,
    altitude: position.altitudeKm,
    velocity: position.velocityKmh,
    visibility: position.visibility,
    timestamp: position.timestamp,
    units: 'kilometers',
  };
}

import type { PositionSource } from '@sighting/app/src/services/backend';
import type { PositionRecord } from '@sighting/core';

export const EXAMPLE_POSITION: PositionRecord = {
  name: 'iss',
  id: 25544,
  latitude: 12.31,
  longitude: -44.87,
  altitude: 418.2,
  velocity: 27590.1,
  visibility: 'eclipsed',
  timestamp: 1718000000,
  units: 'kilometers',
};

export const fakePositionSource: PositionSource = {
  fetchPosition: () => Promise.resolve(EXAMPLE_POSITION),
};

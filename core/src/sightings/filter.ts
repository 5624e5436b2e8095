import { reachesHeight, type Sighting, type TimeOfDay } from './sighting';

export interface SightingFilter {
  timeOfDay: TimeOfDay | 'any';
  minDurationMin: 0 | 2 | 4 | 6;
  minMaxElevDeg: 0 | 20 | 40 | 60;
}

export const NO_FILTER: SightingFilter = { timeOfDay: 'any', minDurationMin: 0, minMaxElevDeg: 0 };

export function matchesFilter(sighting: Sighting, filter: SightingFilter): boolean {
  return (
    (filter.timeOfDay === 'any' || filter.timeOfDay === sighting.timeOfDay) &&
    sighting.durationMin >= filter.minDurationMin &&
    reachesHeight(sighting, filter.minMaxElevDeg)
  );
}

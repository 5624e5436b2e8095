import { MINUTE_MS } from '../time';
import { durationMsOf, reachesHeight, type Sighting } from './sighting';

export type Rating = 'great' | 'good' | 'poor';

interface Standard {
  magnitude: number;
  elevationDeg: number;
  durationMs: number;
}

/** Hard to miss, even from a city street. */
const GREAT: Standard = { magnitude: -2.5, elevationDeg: 40, durationMs: 2 * MINUTE_MS };

/** Clears most trees and roofs, and leaves time to find it. */
const GOOD: Standard = { magnitude: -1, elevationDeg: 20, durationMs: MINUTE_MS };

/** A sighting is as good as the weakest of its brightness, height and length. */
export function ratingOf(sighting: Sighting): Rating {
  if (meets(sighting, GREAT)) return 'great';
  return meets(sighting, GOOD) ? 'good' : 'poor';
}

function meets(sighting: Sighting, standard: Standard): boolean {
  return (
    sighting.magnitude <= standard.magnitude &&
    reachesHeight(sighting, standard.elevationDeg) &&
    durationMsOf(sighting) >= standard.durationMs
  );
}

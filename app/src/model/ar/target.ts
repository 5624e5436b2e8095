import { windowOf, type SkyDirection } from '@sighting/core';

import type { PlacedSighting } from '../sightings/placedSighting';

/** What the arrow and the words lead to. */
export interface Target extends SkyDirection {
  kind: 'visibleStation' | 'arcStart' | 'hiddenStation';
}

/** The station while it is visible, before that the spot where it will appear, and else wherever it is. */
export function targetAt(
  sighting: PlacedSighting | null,
  live: SkyDirection | null,
  nowMs: number,
): Target | null {
  if (sighting) {
    const { fromMs, toMs } = windowOf(sighting);
    if (nowMs < fromMs) return { kind: 'arcStart', ...sighting.directionAt(fromMs) };
    if (nowMs <= toMs) return { kind: 'visibleStation', ...sighting.directionAt(nowMs) };
  }
  return live && { kind: 'hiddenStation', ...live };
}

import type { MultiPolygon } from 'geojson';

import land from '../../data/land.generated.json';

/** The coarse outline is quick enough to draw for each frame of a drag. */
export const LAND = land as Record<'fine' | 'coarse', MultiPolygon>;

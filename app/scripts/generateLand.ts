/** Writes the outline map's land from Natural Earth (public domain), in two levels of detail. */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { geoArea } from 'd3-geo';
import type { MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import { presimplify, quantile, simplify, sphericalTriangleArea } from 'topojson-simplify';
import type { GeometryCollection, Topology } from 'topojson-specification';

type World = Topology<{ land: GeometryCollection }>;

/** The coarse outline is drawn while a finger moves the map, so it must be quick. */
const COARSE_SHARE_OF_POINTS = 0.13;
const COARSE_MIN_ISLAND_STERADIANS = 0.002;

function landOf(world: World, minSteradians: number): MultiPolygon {
  const coordinates = feature(world, world.objects.land)
    .features.flatMap(({ geometry }) => (geometry as MultiPolygon).coordinates)
    .filter((rings) => {
      // Simplifying can turn a small island inside out, so that it covers the globe.
      const steradians = geoArea({ type: 'Polygon', coordinates: rings });
      return steradians > minSteradians && steradians < 2 * Math.PI;
    });
  return { type: 'MultiPolygon', coordinates };
}

const world = JSON.parse(
  readFileSync(require.resolve('world-atlas/land-110m.json'), 'utf8'),
) as World;
const weighted = presimplify(world, sphericalTriangleArea);
const simplified = simplify(weighted, quantile(weighted, COARSE_SHARE_OF_POINTS));
const land = { fine: landOf(world, 0), coarse: landOf(simplified, COARSE_MIN_ISLAND_STERADIANS) };

writeFileSync(
  join(__dirname, '../src/data/land.generated.json'),
  JSON.stringify(land, (_, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(2)) : value,
  ),
);

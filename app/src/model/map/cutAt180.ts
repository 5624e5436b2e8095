/** Cuts shapes at 180° and closes them over the poles. Mapbox needs that, and d3 draws them as well. */
import { RAD_PER_DEG } from '@sighting/core';
import { geoEquirectangular, geoStream, type GeoStream } from 'd3-geo';
import type { LineString, MultiLineString, MultiPolygon, Polygon, Position } from 'geojson';

/** Leaves degrees as they are, but passes them through d3's clipping. */
const degrees = geoEquirectangular()
  .scale(1 / RAD_PER_DEG)
  .translate([0, 0])
  .reflectY(true)
  .precision(0);

function pieces(shape: LineString | Polygon): Position[][] {
  const lines: Position[][] = [];
  const collector: GeoStream = {
    lineStart: () => lines.push([]),
    point: (lon, lat) => lines.at(-1)?.push([lon, lat]),
    lineEnd() {},
    polygonStart() {},
    polygonEnd() {},
  };
  geoStream(shape, degrees.stream(collector));
  return lines.filter((line) => line.length > 1);
}

export function cutLine(coordinates: Position[]): MultiLineString {
  return { type: 'MultiLineString', coordinates: pieces({ type: 'LineString', coordinates }) };
}

/** For a polygon without holes. */
export function cutPolygon(polygon: Polygon): MultiPolygon {
  return {
    type: 'MultiPolygon',
    coordinates: pieces(polygon).map((ring) => [[...ring, ring[0]!]]),
  };
}

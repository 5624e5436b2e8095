import { clamp, RAD_PER_DEG, type Coordinates } from '@sighting/core';
import {
  geoDistance,
  geoEquirectangular,
  geoOrthographic,
  geoPath,
  type GeoPermissibleObjects,
  type GeoProjection,
} from 'd3-geo';

import type { Point, Size } from '../screen';

export type MapMode = 'flat' | 'globe';

/** At a zoom of 1 the flat map fills the view, and the whole globe fits into it. */
export interface Viewport {
  center: Coordinates;
  zoom: number;
}

/** How the world lies on the screen for one frame. */
export interface Frame {
  mode: MapMode;
  size: Size;
  viewport: Viewport;
  projection: GeoProjection;
}

const GLOBE_SHARE_OF_VIEW = 0.92;

/** The view is left alone until what it follows is this far off centre, so most ticks redraw no coast. */
const FOLLOW_SLACK_DEG = 20;

/** Strokes that are cut at the view's edge end out of sight. */
const BLEED = 4;

export function frameOf(mode: MapMode, size: Size, viewport: Viewport): Frame {
  return mode === 'flat' ? flatFrame(size, viewport) : globeFrame(size, viewport);
}

function flatFrame(size: Size, { center, zoom }: Viewport): Frame {
  const { width, height } = size;
  const pointsPerDeg = Math.max(width / 360, height / 180) * zoom;
  const maxLat = Math.max(0, 90 - height / 2 / pointsPerDeg);
  const lat = clamp(center.lat, -maxLat, maxLat);
  const projection = geoEquirectangular()
    .rotate([-center.lon, 0])
    .scale(pointsPerDeg / RAD_PER_DEG)
    .translate([width / 2, height / 2 + lat * pointsPerDeg])
    .clipExtent([
      [-BLEED, -BLEED],
      [width + BLEED, height + BLEED],
    ])
    .precision(0);
  return { mode: 'flat', size, viewport: { center: { lat, lon: center.lon }, zoom }, projection };
}

function globeFrame(size: Size, viewport: Viewport): Frame {
  const { width, height } = size;
  const projection = geoOrthographic()
    .rotate([-viewport.center.lon, -viewport.center.lat])
    .scale((Math.min(width, height) / 2) * GLOBE_SHARE_OF_VIEW * viewport.zoom)
    .translate([width / 2, height / 2]);
  return { mode: 'globe', size, viewport, projection };
}

/** The centre of the view once a finger has dragged it this far. */
export function draggedCenter({ viewport, projection }: Frame, drag: Point): Coordinates {
  const degPerPoint = 1 / (projection.scale() * RAD_PER_DEG);
  return {
    lat: clamp(viewport.center.lat + drag.y * degPerPoint, -90, 90),
    lon: (viewport.center.lon - drag.x * degPerPoint) % 360,
  };
}

export function hasDrifted({ center, zoom }: Viewport, followed: Coordinates): boolean {
  return degreesApart(center, followed) > FOLLOW_SLACK_DEG / zoom;
}

function degreesApart(a: Coordinates, b: Coordinates): number {
  return geoDistance([a.lon, a.lat], [b.lon, b.lat]) / RAD_PER_DEG;
}

export function svgPathOf({ projection }: Frame, shape: GeoPermissibleObjects): string {
  return geoPath(projection).digits(1)(shape) ?? '';
}

/** Null on the far side of the globe. */
export function screenPointOf(
  { mode, viewport, projection }: Frame,
  point: Coordinates,
): Point | null {
  if (mode === 'globe' && degreesApart(viewport.center, point) > 90) return null;
  const [x, y] = projection([point.lon, point.lat])!;
  return { x, y };
}

export function coordinatesUnder({ projection }: Frame, { x, y }: Point): Coordinates {
  const [lon, lat] = projection.invert!([x, y])!;
  return { lat: clamp(lat, -90, 90), lon };
}

/** What both maps draw, as GeoJSON. */
import {
  EARTH_RADIUS_KM,
  footprintRadiusRad,
  groundPointAt,
  MINUTE_MS,
  RAD_PER_DEG,
  SECOND_MS,
  subsolarPointAt,
  type Coordinates,
  type Orbit,
  type StationPosition,
} from '@sighting/core';
import { geoCircle } from 'd3-geo';
import type { MultiLineString, MultiPolygon, Point, Position } from 'geojson';

import { cutLine, cutPolygon } from './cutAt180';

const TRACK_BACK_MIN = 45;
const TRACK_AHEAD_MIN = 90;

export interface TrackPoint {
  timeMs: number;
  position: Position;
}

export interface StationShapes {
  marker: Point;
  pastTrack: MultiLineString;
  futureTrack: MultiLineString;
  /** Where the station stands at least 10° up. */
  footprint: MultiPolygon;
  footprintEdge: MultiLineString;
}

export interface MapShapes {
  night: MultiPolygon;
  place: Point | null;
  station: StationShapes | null;
}

export function pointAt({ lat, lon }: Coordinates): Point {
  return { type: 'Point', coordinates: [lon, lat] };
}

export function nightAt(timeMs: number): MultiPolygon {
  const sun = subsolarPointAt(timeMs);
  return cutPolygon(
    geoCircle()
      .center([sun.lon + 180, -sun.lat])
      .radius(90)
      .precision(3)(),
  );
}

/** A point for each minute, so that one track serves twelve ticks. */
export function groundTrack(orbit: Orbit, nowMs: number): TrackPoint[] {
  return Array.from({ length: TRACK_BACK_MIN + TRACK_AHEAD_MIN + 1 }, (_, index) => {
    const timeMs = nowMs + (index - TRACK_BACK_MIN) * MINUTE_MS;
    return { timeMs, position: pointAt(groundPointAt(orbit, timeMs)).coordinates };
  });
}

export function stationShapes(station: StationPosition, track: TrackPoint[]): StationShapes {
  const marker = pointAt(station);
  const stationMs = station.timestamp * SECOND_MS;
  const past = track.filter(({ timeMs }) => timeMs < stationMs).map(({ position }) => position);
  const future = track.filter(({ timeMs }) => timeMs > stationMs).map(({ position }) => position);

  const radiusDeg =
    footprintRadiusRad(EARTH_RADIUS_KM, EARTH_RADIUS_KM + station.altitudeKm) / RAD_PER_DEG;
  const circle = geoCircle().center([station.lon, station.lat]).radius(radiusDeg).precision(10)();
  return {
    marker,
    pastTrack: cutLine([...past, marker.coordinates]),
    futureTrack: cutLine([marker.coordinates, ...future]),
    footprint: cutPolygon(circle),
    footprintEdge: cutLine(circle.coordinates[0]!),
  };
}

import { MINUTE_MS, type TimeWindow } from '../time';
import type { Obstacle } from './visibility';

export type TimeOfDay = 'morning' | 'evening';

/** The visible part of a pass. Times are ISO 8601, in UTC. */
export interface Sighting {
  start: string;
  end: string;
  maxAt: string;
  durationMin: number;
  maxElevationDeg: number;
  maxAzDeg: number;
  appearAzDeg: number;
  appearElevDeg: number;
  disappearAzDeg: number;
  disappearElevDeg: number;
  /** What hid the station until the start. */
  startEdge: Obstacle;
  /** What hides it from the end on. */
  endEdge: Obstacle;
  timeOfDay: TimeOfDay;
  /** At the highest visible point. Lower is brighter. */
  magnitude: number;
}

/** New orbit data moves a pass by minutes; the next pass is an hour and a half away. */
export const SAME_PASS_MS = 20 * MINUTE_MS;

export function windowOf({ start, end }: Sighting): TimeWindow {
  return { fromMs: Date.parse(start), toMs: Date.parse(end) };
}

export function overlapsWindow(sighting: Sighting, window: TimeWindow): boolean {
  const { fromMs, toMs } = windowOf(sighting);
  return fromMs <= window.toMs && toMs >= window.fromMs;
}

export function durationMsOf(sighting: Sighting): number {
  const { fromMs, toMs } = windowOf(sighting);
  return toMs - fromMs;
}

export function wholeMinutes(durationMs: number): number {
  return Math.max(1, Math.round(durationMs / MINUTE_MS));
}

export function isBrief(sighting: Sighting): boolean {
  return durationMsOf(sighting) < MINUTE_MS;
}

/** Goes by the whole degrees that people are shown: a row that reads 40° reaches 40°. */
export function reachesHeight(sighting: Sighting, elevationDeg: number): boolean {
  return Math.round(sighting.maxElevationDeg) >= elevationDeg;
}

/** The sighting that was once foreseen to start at `startMs`: the nearest, if it is the same pass. */
export function findSamePass<T extends Sighting>(sightings: T[], startMs: number): T | undefined {
  const shiftMs = (sighting: T): number => Math.abs(Date.parse(sighting.start) - startMs);
  return sightings
    .filter((sighting) => shiftMs(sighting) <= SAME_PASS_MS)
    .sort((a, b) => shiftMs(a) - shiftMs(b))[0];
}

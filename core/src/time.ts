export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const UNIX_EPOCH_JULIAN_DAY = 2440587.5;

export interface TimeWindow {
  fromMs: number;
  toMs: number;
}

export function isWithin(window: TimeWindow, timeMs: number): boolean {
  return window.fromMs <= timeMs && timeMs <= window.toMs;
}

/** What two windows share. If they share nothing, the result ends before it starts. */
export function overlapOf(a: TimeWindow, b: TimeWindow): TimeWindow {
  return { fromMs: Math.max(a.fromMs, b.fromMs), toMs: Math.min(a.toMs, b.toMs) };
}

export function widened(window: TimeWindow, eachEndMs: number): TimeWindow {
  return { fromMs: window.fromMs - eachEndMs, toMs: window.toMs + eachEndMs };
}

export function julianDay(timeMs: number): number {
  return timeMs / DAY_MS + UNIX_EPOCH_JULIAN_DAY;
}

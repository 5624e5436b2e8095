/** The search over time, which knows no astronomy. */
import { clamp } from '../geometry';
import { SECOND_MS, type TimeWindow } from '../time';
import type { Stretch } from './bounds';

/** Steps fall on multiples of this, so a sighting's times do not depend on when the search began. */
export const STEP_MS = 10 * SECOND_MS;

const EDGE_PRECISION_MS = 200;
const PEAK_PRECISION_MS = 2 * SECOND_MS;
const MAX_PEAK_ROUNDS = 10;

/** The first and last step of each unbroken run of visible steps. */
export function visibleRuns(
  window: TimeWindow,
  stretchAt: (timeMs: number) => Stretch,
): TimeWindow[] {
  const runs: TimeWindow[] = [];
  let run: TimeWindow | null = null;
  let timeMs = Math.ceil(window.fromMs / STEP_MS) * STEP_MS;

  while (timeMs <= window.toMs) {
    const { isVisible, lastsMs } = stretchAt(timeMs);
    const lastSureStepMs = timeMs + Math.max(0, Math.floor(lastsMs / STEP_MS)) * STEP_MS;
    if (!isVisible) {
      run = null;
    } else if (run) {
      run.toMs = lastSureStepMs;
    } else {
      run = { fromMs: timeMs, toMs: lastSureStepMs };
      runs.push(run);
    }
    timeMs = lastSureStepMs + STEP_MS;
  }
  return runs;
}

export interface Edge {
  insideMs: number;
  outsideMs: number;
}

/** Closes in on the instant at which `isInside` changes. */
export function bisect({ insideMs, outsideMs }: Edge, isInside: (timeMs: number) => boolean): Edge {
  while (Math.abs(insideMs - outsideMs) > EDGE_PRECISION_MS) {
    const middleMs = Math.round((insideMs + outsideMs) / 2);
    if (isInside(middleMs)) insideMs = middleMs;
    else outsideMs = middleMs;
  }
  return { insideMs, outsideMs };
}

/** When a bowl-shaped function is lowest within the window, by fitting parabolas to it. */
export function lowestPointMs(
  { fromMs, toMs }: TimeWindow,
  valueAt: (timeMs: number) => number,
): number {
  let timeMs = (fromMs + toMs) / 2;
  for (let round = 0; round < MAX_PEAK_ROUNDS; round++) {
    const before = valueAt(timeMs - SECOND_MS);
    const here = valueAt(timeMs);
    const after = valueAt(timeMs + SECOND_MS);
    const toVertexMs = (SECOND_MS * (before - after)) / (2 * (before - 2 * here + after));

    const previousMs = timeMs;
    timeMs = clamp(timeMs + toVertexMs, fromMs, toMs);
    if (Math.abs(timeMs - previousMs) < PEAK_PRECISION_MS) break;
  }
  return Math.round(timeMs);
}

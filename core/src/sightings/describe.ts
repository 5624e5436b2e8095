import { cross, dot, length, subtract, type SkyDirection, type Vector } from '../geometry';
import type { Orbit } from '../orbit/orbit';
import { skyDirectionOf, type Observer, type Standpoint } from '../sky/observer';
import { sunDirectionAt } from '../sky/sun';
import type { TimeWindow } from '../time';
import { magnitudeOf } from './brightness';
import { bisect, lowestPointMs, STEP_MS, type Edge } from './grid';
import { wholeMinutes, type Sighting, type TimeOfDay } from './sighting';
import { obstacleAt, type Obstacle } from './visibility';

interface Moment extends SkyDirection {
  timeMs: number;
}

/** Works out a sighting from the first and last step at which the station is visible. */
export function describeSighting(orbit: Orbit, observer: Observer, run: TimeWindow): Sighting {
  const start = findEdge(orbit, observer, {
    insideMs: run.fromMs,
    outsideMs: run.fromMs - STEP_MS,
  });
  const end = findEdge(orbit, observer, { insideMs: run.toMs, outsideMs: run.toMs + STEP_MS });
  const peak = findPeak(orbit, observer, { fromMs: start.timeMs, toMs: end.timeMs });
  return {
    start: new Date(start.timeMs).toISOString(),
    end: new Date(end.timeMs).toISOString(),
    maxAt: new Date(peak.timeMs).toISOString(),
    durationMin: wholeMinutes(end.timeMs - start.timeMs),
    maxElevationDeg: peak.elevationDeg,
    maxAzDeg: peak.azimuthDeg,
    appearAzDeg: start.azimuthDeg,
    appearElevDeg: start.elevationDeg,
    disappearAzDeg: end.azimuthDeg,
    disappearElevDeg: end.elevationDeg,
    startEdge: start.obstacle,
    endEdge: end.obstacle,
    timeOfDay: timeOfDayAt(observer, start.timeMs),
    magnitude: peak.magnitude,
  };
}

function findEdge(orbit: Orbit, observer: Observer, step: Edge): Moment & { obstacle: Obstacle } {
  const { insideMs, outsideMs } = bisect(step, (timeMs) => !obstacleAt(orbit, observer, timeMs));
  const standpoint = observer(insideMs);
  return {
    timeMs: insideMs,
    // Nothing hides the station where a sighting is cut off by the end of a trajectory.
    obstacle: obstacleAt(orbit, observer, outsideMs) ?? 'horizon',
    ...skyDirectionOf(sightLineKmAt(orbit, standpoint, insideMs), standpoint),
  };
}

function findPeak(
  orbit: Orbit,
  observer: Observer,
  visible: TimeWindow,
): Moment & { magnitude: number } {
  // Elevation has a sharp point in an overhead pass. 1 / sin² of it is close to a parabola.
  const peakMs = lowestPointMs(visible, (timeMs) => {
    const standpoint = observer(timeMs);
    const sightLineKm = sightLineKmAt(orbit, standpoint, timeMs);
    return dot(sightLineKm, sightLineKm) / dot(sightLineKm, standpoint.up) ** 2;
  });

  const standpoint = observer(peakMs);
  const sightLineKm = sightLineKmAt(orbit, standpoint, peakMs);
  const rangeKm = length(sightLineKm);
  const cosPhase = -dot(sightLineKm, sunDirectionAt(peakMs)) / rangeKm;
  return {
    timeMs: peakMs,
    magnitude: magnitudeOf(rangeKm, cosPhase),
    ...skyDirectionOf(sightLineKm, standpoint),
  };
}

function sightLineKmAt(orbit: Orbit, standpoint: Standpoint, timeMs: number): Vector {
  return subtract(orbit.positionKmAt(timeMs), standpoint.positionKm);
}

/** Evening runs from solar noon to solar midnight, while the place is east of the Sun. */
function timeOfDayAt(observer: Observer, timeMs: number): TimeOfDay {
  return cross(sunDirectionAt(timeMs), observer(timeMs).up).z >= 0 ? 'evening' : 'morning';
}

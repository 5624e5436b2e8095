/**
 * Safe bounds: how long the station is sure to stay hidden, or sure to stay visible. Each divides
 * a gap that must close first by the fastest rate at which it can close, so it errs on the short side.
 */
import { cross, dot, EARTH_RADIUS_KM, length, RAD_PER_DEG, type Vector } from '../geometry';
import { velocityKmS, type Orbit } from '../orbit/orbit';
import type { Observer } from '../sky/observer';
import { sunDirectionAt, sunlightMarginKm } from '../sky/sun';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time';
import {
  DUSK_SUN_ELEVATION_DEG,
  footprintRadiusRad,
  heightMarginKm,
  MIN_ELEVATION_DEG,
} from './visibility';

const DUSK_RAD = DUSK_SUN_ELEVATION_DEG * RAD_PER_DEG;

/** The Earth turns 361° a day, and the orbit's plane up to 6° a day the other way. */
const TURN_RAD_PER_MS = (367 * RAD_PER_DEG) / DAY_MS;

/** The seasons move the Sun north or south by at most 0.4° a day. */
const SEASON_RAD_PER_MS = (0.5 * RAD_PER_DEG) / DAY_MS;

/** Nothing in a low, nearly round orbit is faster. The station does 7.7 km/s and takes 93 minutes. */
const STATION_KM_PER_MS = 8.2 / SECOND_MS;
const FASTEST_ORBIT_MS = 86 * MINUTE_MS;
const STATION_RAD_PER_MS = (2 * Math.PI) / FASTEST_ORBIT_MS;

/** Covers a plumb line missing the Earth's centre (0.2°) and the wobble of the orbit's plane (0.1°). */
const SLACK_RAD = 0.4 * RAD_PER_DEG;

export interface Stretch {
  isVisible: boolean;
  /** `isVisible` cannot change sooner than this. */
  lastsMs: number;
}

/** What is fixed for one orbit and one place. */
interface Limits {
  /** Farther than this from the place, seen from the Earth's centre, the station is too low. */
  reachRad: number;
  /** With the Sun lower than this, the Earth's shadow covers everything within reach. */
  deepNightRad: number;
  /** How fast the place itself moves, which falls to nothing at the poles. */
  placeRadPerMs: number;
  /** How fast `heightMarginKm` can change while the station is within reach. */
  climbKmPerMs: number;
}

/** Gives the rule of visibility at any instant, and how long that answer is sure to hold. */
export function stretchFinder(orbit: Orbit, observer: Observer): (timeMs: number) => Stretch {
  const limits = limitsOf(orbit, observer);

  return (timeMs) => {
    const standpoint = observer(timeMs);
    const sun = sunDirectionAt(timeMs);
    const sunElevationRad = Math.asin(dot(sun, standpoint.up));

    // Daylight: the Sun must sink to dusk, and sinks no faster than the place turns.
    const darkForMs = (DUSK_RAD - sunElevationRad) / limits.placeRadPerMs;
    if (darkForMs <= 0) return hiddenFor(-darkForMs);

    // Deep night: the Sun must rise until it lights some of the sky within reach.
    const deepForMs = (limits.deepNightRad - sunElevationRad) / limits.placeRadPerMs;
    if (deepForMs > 0) return hiddenFor(deepForMs);

    const stationKm = orbit.positionKmAt(timeMs);
    const gapRad = angleBetweenRad(standpoint.positionKm, stationKm) - limits.reachRad;
    if (gapRad > 0) {
      const velocity = velocityKmS(orbit, timeMs, stationKm);
      const isLeaving = dot(velocity, standpoint.positionKm) < 0;
      return hiddenFor(
        Math.max(
          untilUnderOrbitMs(standpoint.positionKm, cross(stationKm, velocity), limits),
          untilNearMs(gapRad, isLeaving, limits),
        ),
      );
    }

    // Shadow and height: the station must fly to the shadow's edge, or to the minimum elevation.
    const litForMs = sunlightMarginKm(stationKm, sun) / STATION_KM_PER_MS;
    const highForMs = heightMarginKm(stationKm, standpoint) / limits.climbKmPerMs;
    const visibleForMs = Math.min(darkForMs, litForMs, highForMs);
    return visibleForMs > 0 ? { isVisible: true, lastsMs: visibleForMs } : hiddenFor(-visibleForMs);
  };
}

function hiddenFor(lastsMs: number): Stretch {
  return { isVisible: false, lastsMs };
}

function limitsOf({ maxRadiusKm }: Orbit, observer: Observer): Limits {
  const { positionKm, up } = observer(0);
  const cosLatitude = Math.hypot(up.x, up.y);
  const reachRad = footprintRadiusRad(length(positionKm), maxRadiusKm) + SLACK_RAD;
  const horizonDipRad = Math.acos(EARTH_RADIUS_KM / maxRadiusKm);
  return {
    reachRad,
    deepNightRad: -(reachRad + horizonDipRad),
    placeRadPerMs: TURN_RAD_PER_MS * cosLatitude + SEASON_RAD_PER_MS,
    climbKmPerMs:
      STATION_KM_PER_MS * (Math.sin(reachRad) + Math.sin(MIN_ELEVATION_DEG * RAD_PER_DEG)),
  };
}

/** Plane: the Earth must turn the place to within reach of the plane that the station flies in. */
function untilUnderOrbitMs(placeKm: Vector, orbitNormal: Vector, limits: Limits): number {
  const offPlaneRad = Math.abs(Math.PI / 2 - angleBetweenRad(placeKm, orbitNormal));
  return (offPlaneRad - limits.reachRad) / limits.placeRadPerMs;
}

/** Distance: the station must come within reach. If it is leaving, that takes over half an orbit. */
function untilNearMs(gapRad: number, isLeaving: boolean, { reachRad }: Limits): number {
  return (isLeaving ? Math.PI - reachRad : gapRad) / STATION_RAD_PER_MS;
}

function angleBetweenRad(a: Vector, b: Vector): number {
  return Math.atan2(length(cross(a, b)), dot(a, b));
}

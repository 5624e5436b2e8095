export const RAD_PER_DEG = Math.PI / 180;

/** WGS 84, at the equator. */
export const EARTH_RADIUS_KM = 6378.137;

/** Geodetic degrees, north and east positive. */
export interface Coordinates {
  lat: number;
  lon: number;
}

/** Azimuth runs clockwise from true north. */
export interface SkyDirection {
  azimuthDeg: number;
  elevationDeg: number;
}

export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function dot(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function cross(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function subtract(a: Vector, b: Vector): Vector {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function length({ x, y, z }: Vector): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(highest, Math.max(lowest, value));
}

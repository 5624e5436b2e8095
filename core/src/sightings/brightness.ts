/**
 * The station's magnitude, by the law that the Sky Map project fitted to Heavens-Above's figures.
 * The phase angle is taken at the station, between the Sun and the observer.
 */
export function magnitudeOf(rangeKm: number, cosPhase: number): number {
  const litFraction = (1 + cosPhase) / 2;
  return -1.8 + 5 * Math.log10(rangeKm / 1000) - 2.5 * Math.log10((litFraction + 0.14) / 0.64);
}

export type Brightness = 'dazzling' | 'brighterThanStars' | 'brightStar' | 'ordinaryStar';

/**
 * The real station strays from the law by a magnitude, so people get a comparison first.
 * Venus is about -4, Sirius -1.5, and the twentieth brightest star 1.3.
 */
export function brightnessOf(magnitude: number): Brightness {
  if (magnitude <= -3.3) return 'dazzling';
  if (magnitude <= -1.8) return 'brighterThanStars';
  if (magnitude <= 0.5) return 'brightStar';
  return 'ordinaryStar';
}

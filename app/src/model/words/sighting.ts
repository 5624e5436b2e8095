import { isBrief, ratingOf, windowOf, type SkyDirection } from '@sighting/core';

import type { Wording } from '../../i18n/wording';
import type { PlacedSighting } from '../sightings/placedSighting';
import { compassPhrase } from './directions';
import { clockText, countdownText, dateText, localTime, markedClockText } from './time';

/** "Comes out of shadow 35° up in the north" */
export function appearText(wording: Wording, sighting: PlacedSighting): string {
  return wording.t(`sighting.appears.${sighting.startEdge}`, {
    height: Math.round(sighting.appearElevDeg),
    direction: compassPhrase(wording, sighting.appearAzDeg),
  });
}

/** "Now 54° up in the north-east" */
export function nowText(wording: Wording, { azimuthDeg, elevationDeg }: SkyDirection): string {
  return wording.t('sighting.nowAt', {
    height: Math.round(elevationDeg),
    direction: compassPhrase(wording, azimuthDeg),
  });
}

/** "Highest at 67°, high in the south-west" */
export function peakText(wording: Wording, { maxElevationDeg, maxAzDeg }: PlacedSighting): string {
  return wording.t(`sighting.peaks.${heightBand(maxElevationDeg)}`, {
    height: Math.round(maxElevationDeg),
    direction: compassPhrase(wording, maxAzDeg),
  });
}

function heightBand(elevationDeg: number): 'low' | 'halfway' | 'high' | 'overhead' {
  if (elevationDeg < 30) return 'low';
  if (elevationDeg < 55) return 'halfway';
  return elevationDeg < 80 ? 'high' : 'overhead';
}

export function disappearText(wording: Wording, sighting: PlacedSighting): string {
  return wording.t(`sighting.disappears.${sighting.endEdge}`, {
    height: Math.round(sighting.disappearElevDeg),
    direction: compassPhrase(wording, sighting.disappearAzDeg),
  });
}

/** A countdown, then "Visible now, until 17:59", then that it is over. */
export function statusText(wording: Wording, sighting: PlacedSighting, nowMs: number): string {
  const { fromMs, toMs } = windowOf(sighting);
  if (nowMs < fromMs) return countdownText(wording, fromMs - nowMs);
  if (nowMs > toMs) return wording.t('sighting.over');
  return wording.t('sighting.visibleNow', {
    time: clockText(
      wording,
      localTime(toMs, sighting.place.timeZone),
      isBrief(sighting) ? 'second' : 'minute',
    ),
  });
}

/** Where to look, how high, how long and how good: enough for a lock screen. */
export function briefingText(wording: Wording, sighting: PlacedSighting): string {
  return wording.t('sighting.briefing', {
    count: sighting.durationMin,
    appears: appearText(wording, sighting),
    height: Math.round(sighting.maxElevationDeg),
    rating: wording.t(`rating.${ratingOf(sighting)}`),
  });
}

/** The sighting as one sentence, for a screen reader or a friend. It holds no coordinates. */
export function sentenceText(
  wording: Wording,
  sighting: PlacedSighting,
  audience: 'spoken' | 'shared',
): string {
  const { place, start } = sighting;
  return wording.t(`sighting.${audience}`, {
    count: sighting.durationMin,
    place: place.name,
    date: dateText(wording, localTime(start, place.timeZone), 'weekday'),
    time: markedClockText(wording, place, start),
    rating: wording.t(`rating.${ratingOf(sighting)}`),
    height: Math.round(sighting.maxElevationDeg),
    from: compassPhrase(wording, sighting.appearAzDeg),
    to: compassPhrase(wording, sighting.disappearAzDeg),
  });
}

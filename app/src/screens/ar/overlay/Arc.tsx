import { MINUTE_MS, SECOND_MS } from '@sighting/core';
import { memo, type ReactElement } from 'react';

import { useWording } from '../../../i18n/WordingContext';
import { vectorOf } from '../../../model/ar/pose';
import { visibleArc } from '../../../model/sightings/arc';
import type { PlacedSighting } from '../../../model/sightings/placedSighting';
import { clockText, dayAndClockText, localTime } from '../../../model/words/time';
import { usePalette } from '../../../ui/theme';
import { Dot, Label } from './marks';
import { Pin, Segment, type Camera } from './pinned';

const SEGMENT_MS = 15 * SECOND_MS;
const TICK_MS = 30 * SECOND_MS;

interface Props {
  camera: Camera;
  sighting: PlacedSighting;
  isAhead: boolean;
}

export const Arc = memo(function Arc({ camera, sighting, isAhead }: Props): ReactElement {
  const wording = useWording();
  const { station } = usePalette();
  const { timeZone } = sighting.place;
  const points = visibleArc(sighting, SEGMENT_MS).map((point) => ({
    timeMs: point.timeMs,
    direction: vectorOf(point),
  }));

  return (
    <>
      {points.slice(1).map(({ timeMs, direction }, index) => (
        <Segment
          key={timeMs}
          camera={camera}
          from={points[index]!.direction}
          to={direction}
          color={station}
        />
      ))}
      {points
        .filter(({ timeMs }) => timeMs % TICK_MS === 0)
        .map(({ timeMs, direction }) => (
          <Pin key={timeMs} camera={camera} direction={direction}>
            <Dot radius={4} color="station" />
            {timeMs % MINUTE_MS === 0 && (
              <Label
                text={clockText(wording, localTime(timeMs, timeZone))}
                color="station"
                drop={8}
              />
            )}
          </Pin>
        ))}
      {isAhead && (
        <Pin camera={camera} direction={points[0]!.direction}>
          <Dot radius={16} color="station" isHollow />
          <Label
            text={dayAndClockText(wording, sighting.place, sighting.start)}
            color="station"
            variant="strong"
            drop={20}
          />
        </Pin>
      )}
    </>
  );
});

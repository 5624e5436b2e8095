import { landmarksAt, type Coordinates } from '@sighting/core';
import { memo, type ReactElement } from 'react';

import { useWording } from '../../../i18n/WordingContext';
import { vectorOf } from '../../../model/ar/pose';
import { COMPASS_POINTS, DEG_PER_COMPASS_POINT } from '../../../model/words/directions';
import { dotRadius } from '../../../model/sightings/skyChart';
import { usePalette } from '../../../ui/theme';
import { Dot, Label } from './marks';
import { Horizon, Pin, type Camera } from './pinned';

interface Props {
  camera: Camera;
  place: Coordinates;
  timeMs: number;
}

/** What the eye can check the overlay against: the horizon, the Moon, the planets and the stars. */
export const Landmarks = memo(function Landmarks({ camera, place, timeMs }: Props): ReactElement {
  const { t } = useWording();
  return (
    <>
      <Horizon camera={camera} color={usePalette().muted} />
      {COMPASS_POINTS.map((point, index) => (
        <Pin
          key={point}
          camera={camera}
          direction={vectorOf({ azimuthDeg: index * DEG_PER_COMPASS_POINT, elevationDeg: 0 })}
        >
          <Label text={t(`compass.code.${point}`)} color="muted" variant="strong" drop={4} />
        </Pin>
      ))}
      {landmarksAt(place, timeMs).map((landmark) => {
        // A ring, so that the real one shows inside it.
        const radius = 2 * dotRadius(landmark) + 2;
        return (
          <Pin key={landmark.id} camera={camera} direction={vectorOf(landmark)}>
            <Dot radius={radius} color="text" opacity={0.8} isHollow />
            <Label text={t(`sky.${landmark.id}`)} color="text" drop={radius + 2} />
          </Pin>
        );
      })}
    </>
  );
});

import { SECOND_MS, type SkyDirection } from '@sighting/core';
import { useEffect, type ReactElement } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { useWording } from '../../../i18n/WordingContext';
import { vectorOf } from '../../../model/ar/pose';
import { Dot, Label } from './marks';
import { MovingPin, type Camera } from './pinned';

/** This is the station's true motion and no ornament, so it stays under reduced motion. */
const GLIDE = { duration: SECOND_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface Props {
  camera: Camera;
  direction: SkyDirection;
  isVisible: boolean;
}

export function StationMarker({ camera, direction, isVisible }: Props): ReactElement {
  const { t } = useWording();
  const { x, y, z } = vectorOf(direction);
  const gliding = useSharedValue({ x, y, z });
  useEffect(() => gliding.set(withTiming({ x, y, z }, GLIDE)), [gliding, x, y, z]);

  return (
    <MovingPin camera={camera} direction={gliding}>
      {isVisible ? (
        <>
          <Dot radius={26} color="station" opacity={0.2} />
          <Dot radius={26} color="station" isHollow />
          <Dot radius={6} color="text" />
          <Label text={t('ar.station')} color="text" variant="strong" drop={-56} />
        </>
      ) : (
        <>
          <Dot radius={7} color="station" opacity={0.45} />
          <Label text={t('ar.stationHidden')} color="muted" drop={10} />
        </>
      )}
    </MovingPin>
  );
}

/** Plain views that the UI thread keeps pinned to the sky, by transform and opacity alone. */
import type { Vector } from '@sighting/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Pose } from '../../../model/ar/pose';
import {
  projectArrow,
  projectHorizon,
  projectPoint,
  projectSegment,
  type Lens,
  type Stroke,
} from '../../../model/ar/projection';

export interface Camera {
  pose: DerivedValue<Pose | null>;
  lens: Lens;
}

/** Room for a dot and the label under it. */
const PIN_SIZE = 240;

/** A stroke is laid out this long, then scaled. */
const STROKE_LENGTH = 100;

function placed(
  spot: (Pick<Stroke, 'x' | 'y'> & Partial<Stroke>) | null,
): Pick<ViewStyle, 'opacity' | 'transform'> {
  'worklet';
  if (!spot) return { opacity: 0 };
  return {
    opacity: 1,
    transform: [
      { translateX: spot.x },
      { translateY: spot.y },
      { rotate: `${(spot.angleRad ?? 0).toFixed(4)}rad` },
      { scaleX: (spot.length ?? STROKE_LENGTH) / STROKE_LENGTH },
    ],
  };
}

interface PinProps<Direction> {
  camera: Camera;
  direction: Direction;
  children: ReactNode;
}

export function Pin({
  camera: { pose, lens },
  direction,
  children,
}: PinProps<Vector>): ReactElement {
  const position = useAnimatedStyle(() => {
    const current = pose.get();
    return placed(current && projectPoint(direction, current, lens));
  });
  return <Animated.View style={[styles.pin, position]}>{children}</Animated.View>;
}

export function MovingPin({
  camera: { pose, lens },
  direction,
  children,
}: PinProps<DerivedValue<Vector>>): ReactElement {
  const position = useAnimatedStyle(() => {
    const current = pose.get();
    return placed(current && projectPoint(direction.get(), current, lens));
  });
  return <Animated.View style={[styles.pin, position]}>{children}</Animated.View>;
}

/** Its children point right. It shows them only while `direction` is out of view. */
export function Pointer({
  camera: { pose, lens },
  direction,
  children,
}: PinProps<Vector>): ReactElement {
  const position = useAnimatedStyle(() => {
    const current = pose.get();
    return placed(current && projectArrow(direction, current, lens));
  });
  return <Animated.View style={[styles.pin, position]}>{children}</Animated.View>;
}

interface SegmentProps {
  camera: Camera;
  from: Vector;
  to: Vector;
  color: string;
}

export function Segment({ camera: { pose, lens }, from, to, color }: SegmentProps): ReactElement {
  const position = useAnimatedStyle(() => {
    const current = pose.get();
    return placed(current && projectSegment(from, to, current, lens));
  });
  return <Animated.View style={[styles.segment, { backgroundColor: color }, position]} />;
}

export function Horizon({
  camera: { pose, lens },
  color,
}: Pick<SegmentProps, 'camera' | 'color'>): ReactElement {
  const position = useAnimatedStyle(() => {
    const current = pose.get();
    return placed(current && projectHorizon(current, lens));
  });
  return <Animated.View style={[styles.horizon, { backgroundColor: color }, position]} />;
}

function centered(width: number, height: number): ViewStyle {
  return {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width,
    height,
    marginLeft: -width / 2,
    marginTop: -height / 2,
  };
}

const styles = StyleSheet.create({
  pin: { ...centered(PIN_SIZE, PIN_SIZE), alignItems: 'center', justifyContent: 'center' },
  segment: centered(STROKE_LENGTH, 3),
  horizon: centered(STROKE_LENGTH, 1),
});

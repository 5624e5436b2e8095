import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { hasDrifted } from '../../model/map/viewport';
import type { Size } from '../../model/screen';
import type { StationMapProps } from '../../services/views';
import { Measured } from '../Measured';
import { CoastLayer } from './CoastLayer';
import { ShapesLayer } from './ShapesLayer';
import { useMovableFrame } from './useMovableFrame';

/** The map that ships in the app. It needs no token and no network. */
export function OutlineMap(props: StationMapProps): ReactElement {
  return <Measured>{(size) => <SizedMap {...props} size={size} />}</Measured>;
}

function SizedMap({
  mode,
  shapes,
  follow,
  onPan,
  size,
}: StationMapProps & { size: Size }): ReactElement {
  const initial = { center: follow ?? { lat: 0, lon: 0 }, zoom: 1 };
  const { frame, viewport, setViewport, isMoving, gesture } = useMovableFrame({
    mode,
    size,
    initial,
    maxZoom: 4,
    onPan,
  });

  const isFollowing = follow !== null;
  const [wasFollowing, setWasFollowing] = useState(isFollowing);
  if (isFollowing !== wasFollowing) setWasFollowing(isFollowing);
  if (follow && (!wasFollowing || hasDrifted(viewport, follow)))
    setViewport({ ...viewport, center: follow });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <CoastLayer frame={frame} isMoving={isMoving} />
        <ShapesLayer frame={frame} shapes={shapes} />
      </View>
    </GestureDetector>
  );
}

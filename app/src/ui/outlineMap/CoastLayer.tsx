import { memo, type ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { LAND } from '../../model/map/land';
import { svgPathOf, type Frame } from '../../model/map/viewport';
import { usePalette } from '../theme';
import { MapLayer } from './MapLayer';

export const CoastLayer = memo(function CoastLayer({
  frame,
  isMoving,
}: {
  frame: Frame;
  isMoving: boolean;
}): ReactElement {
  const { sea, land, sky } = usePalette();
  const { width, height } = frame.size;
  return (
    <MapLayer frame={frame}>
      {frame.mode === 'globe' ? (
        <Circle
          cx={width / 2}
          cy={height / 2}
          r={frame.projection.scale() + 1}
          fill={sea}
          stroke={sky}
          strokeWidth={2}
        />
      ) : (
        <Rect width={width} height={height} fill={sea} />
      )}
      <Path d={svgPathOf(frame, isMoving ? LAND.coarse : LAND.fine)} fill={land} />
    </MapLayer>
  );
});

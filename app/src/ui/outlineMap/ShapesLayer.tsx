import type { Point as GeoPoint } from 'geojson';
import { useMemo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { MapShapes } from '../../model/map/shapes';
import { screenPointOf, svgPathOf, type Frame } from '../../model/map/viewport';
import type { Point } from '../../model/screen';
import { StationDot } from '../sighting/PassPath';
import { usePalette } from '../theme';
import { MapLayer } from './MapLayer';

export function ShapesLayer({ frame, shapes }: { frame: Frame; shapes: MapShapes }): ReactElement {
  const palette = usePalette();
  const { night, station } = shapes;
  const nightPath = useMemo(() => svgPathOf(frame, night), [frame, night]);

  const onScreen = ({ coordinates: [lon, lat] }: GeoPoint): Point | null =>
    screenPointOf(frame, { lat: lat!, lon: lon! });
  const place = shapes.place && onScreen(shapes.place);
  const marker = station && onScreen(station.marker);

  return (
    <MapLayer frame={frame}>
      <Path d={nightPath} fill={palette.background} fillOpacity={0.4} />
      {station && (
        <G fill="none" stroke={palette.station} strokeLinecap="round">
          <Path
            d={svgPathOf(frame, station.footprint)}
            fill={palette.station}
            fillOpacity={0.14}
            stroke="none"
          />
          <Path d={svgPathOf(frame, station.footprintEdge)} strokeOpacity={0.5} />
          <Path
            d={svgPathOf(frame, station.pastTrack)}
            strokeWidth={2}
            strokeOpacity={0.6}
            strokeDasharray="0.5 6"
          />
          <Path d={svgPathOf(frame, station.futureTrack)} strokeWidth={2} />
        </G>
      )}
      {place && (
        <Circle
          cx={place.x}
          cy={place.y}
          r={5}
          fill={palette.text}
          stroke={palette.background}
          strokeWidth={2}
        />
      )}
      {marker && <StationDot {...marker} />}
    </MapLayer>
  );
}

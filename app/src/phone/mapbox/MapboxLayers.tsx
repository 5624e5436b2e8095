import { BackgroundLayer, CircleLayer, FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import type { ReactElement } from 'react';

import type { MapShapes } from '../../model/map/shapes';
import { usePalette } from '../../ui/theme';

/** A source stays mounted when it has nothing to show, so that the layers keep their order. */
const NOTHING: FeatureCollection = { type: 'FeatureCollection', features: [] };

export function MapboxLayers({
  shapes: { night, place, station },
}: {
  shapes: MapShapes;
}): ReactElement {
  const palette = usePalette();
  const track = { lineColor: palette.station, lineWidth: 2, lineCap: 'round' } as const;
  return (
    <>
      <BackgroundLayer id="veil" style={{ backgroundColor: palette.veil }} />
      <ShapeSource id="night" shape={night}>
        <FillLayer
          id="night"
          style={{ fillColor: palette.background, fillOpacity: 0.4, fillAntialias: false }}
        />
      </ShapeSource>
      <ShapeSource id="footprint" shape={station?.footprint ?? NOTHING}>
        <FillLayer
          id="footprint"
          style={{ fillColor: palette.station, fillOpacity: 0.14, fillAntialias: false }}
        />
      </ShapeSource>
      <ShapeSource id="footprintEdge" shape={station?.footprintEdge ?? NOTHING}>
        <LineLayer id="footprintEdge" style={{ lineColor: palette.station, lineOpacity: 0.5 }} />
      </ShapeSource>
      <ShapeSource id="pastTrack" shape={station?.pastTrack ?? NOTHING}>
        <LineLayer
          id="pastTrack"
          style={{ ...track, lineOpacity: 0.6, lineDasharray: [0.25, 3] }}
        />
      </ShapeSource>
      <ShapeSource id="futureTrack" shape={station?.futureTrack ?? NOTHING}>
        <LineLayer id="futureTrack" style={track} />
      </ShapeSource>
      <ShapeSource id="activePlace" shape={place ?? NOTHING}>
        <CircleLayer
          id="activePlace"
          style={{
            circleRadius: 4,
            circleColor: palette.text,
            circleStrokeWidth: 2,
            circleStrokeColor: palette.background,
          }}
        />
      </ShapeSource>
      <ShapeSource id="marker" shape={station?.marker ?? NOTHING}>
        <CircleLayer
          id="markerGlow"
          style={{ circleRadius: 14, circleColor: palette.station, circleOpacity: 0.25 }}
        />
        <CircleLayer
          id="marker"
          style={{
            circleRadius: 5,
            circleColor: palette.station,
            circleStrokeWidth: 2,
            circleStrokeColor: palette.text,
          }}
        />
      </ShapeSource>
    </>
  );
}

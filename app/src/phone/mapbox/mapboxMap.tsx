import { Camera, MapView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TileMapProps } from '../../services/views';
import { MapboxLayers } from './MapboxLayers';

const STYLE_URL = 'mapbox://styles/mapbox/dark-v11';
const WHOLE_GLOBE_ZOOM = 0.8;

/** With a poor signal the style neither loads nor fails. */
const GIVE_UP_MS = 10_000;

/** Null without a public token: Android's map view throws natively if it is mounted without one. */
export function mapboxMap(token: string | undefined): ComponentType<TileMapProps> | null {
  if (!token?.startsWith('pk.')) return null;

  return function MapboxMap(props: TileMapProps) {
    const [isSetUp, setIsSetUp] = useState(false);
    useEffect(() => {
      // In this order, because on Android turning telemetry off itself needs the token.
      void setAccessToken(token).then(() => {
        setTelemetryEnabled(false);
        setIsSetUp(true);
      });
    }, []);
    return isSetUp ? <Tiles {...props} /> : null;
  };
}

function Tiles({ mode, shapes, follow, onPan, onLoadError }: TileMapProps): ReactElement {
  const [hasStyle, setHasStyle] = useState(false);
  const giveUp = useEffectEvent(onLoadError);
  useEffect(() => {
    if (hasStyle) return;
    const timer = setTimeout(() => giveUp(), GIVE_UP_MS);
    return () => clearTimeout(timer);
  }, [hasStyle]);

  const centerCoordinate = follow ? [follow.lon, follow.lat] : undefined;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URL}
      projection={mode === 'globe' ? 'globe' : 'mercator'}
      scaleBarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onDidFinishLoadingStyle={() => setHasStyle(true)}
      onMapLoadingError={onLoadError}
      onCameraChanged={({ gestures }) => {
        if (gestures.isGestureActive) onPan?.();
      }}
    >
      <Camera
        defaultSettings={{ centerCoordinate, zoomLevel: WHOLE_GLOBE_ZOOM }}
        centerCoordinate={centerCoordinate}
        animationDuration={600}
      />
      <MapboxLayers shapes={shapes} />
    </MapView>
  );
}

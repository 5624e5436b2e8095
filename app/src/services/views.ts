import type { Coordinates } from '@sighting/core';
import type { ComponentType } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Quaternion } from '../model/ar/pose';
import type { MapShapes } from '../model/map/shapes';
import type { MapMode } from '../model/map/viewport';

export interface AttitudeSensorProps {
  /** Written on the UI thread at each reading, so that React renders nothing. Null until the first. */
  attitude: SharedValue<Quaternion | null>;
}

export interface StationMapProps {
  mode: MapMode;
  shapes: MapShapes;
  /** The point to keep in view, or null to leave the view to the user. */
  follow: Coordinates | null;
  onPan?: () => void;
}

export interface TileMapProps extends StationMapProps {
  onLoadError: () => void;
}

export type StreamStatus = 'loading' | 'playing' | 'failed';

export interface StreamPlayerProps {
  url: string;
  onStatus: (status: StreamStatus) => void;
}

export interface PictureProps {
  url: string;
  fit: 'cover' | 'contain';
}

/** Native components. Those that draw fill their parent, and all run only while mounted. */
export interface NativeViews {
  AttitudeSensor: ComponentType<AttitudeSensorProps>;
  CameraPreview: ComponentType;
  KeepAwake: ComponentType;
  Picture: ComponentType<PictureProps>;
  StreamPlayer: ComponentType<StreamPlayerProps>;
  /** Null without a Mapbox token. */
  TileMap: ComponentType<TileMapProps> | null;
}

import { clamp } from '@sighting/core';
import { useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import {
  draggedCenter,
  frameOf,
  type Frame,
  type MapMode,
  type Viewport,
} from '../../model/map/viewport';
import type { Size } from '../../model/screen';

export interface MovableFrame {
  frame: Frame;
  /** As asked for, before the flat map's edges limit it. */
  viewport: Viewport;
  setViewport: (viewport: Viewport) => void;
  zoomBy: (factor: number) => void;
  isMoving: boolean;
  gesture: ComposedGesture;
}

interface Options {
  mode: MapMode;
  size: Size;
  initial: Viewport;
  maxZoom: number;
  onPan?: () => void;
}

/** A view of the world that fingers drag and pinch. */
export function useMovableFrame({ mode, size, initial, maxZoom, onPan }: Options): MovableFrame {
  const [viewport, setViewport] = useState(initial);
  const [isMoving, setIsMoving] = useState(false);
  const frame = useMemo(() => frameOf(mode, size, viewport), [mode, size, viewport]);

  function zoomBy(factor: number): void {
    setViewport(({ center, zoom }) => ({ center, zoom: clamp(zoom * factor, 1, maxZoom) }));
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .runOnJS(true)
    .onStart(() => {
      setIsMoving(true);
      onPan?.();
    })
    .onChange(({ changeX, changeY }) => {
      setViewport((held) => ({
        ...held,
        center: draggedCenter(frameOf(mode, size, held), { x: changeX, y: changeY }),
      }));
    })
    .onEnd(() => setIsMoving(false));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => setIsMoving(true))
    .onChange(({ scaleChange }) => zoomBy(scaleChange))
    .onEnd(() => setIsMoving(false));

  return {
    frame,
    viewport,
    setViewport,
    zoomBy,
    isMoving,
    gesture: Gesture.Simultaneous(pan, pinch),
  };
}

import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { vectorOf } from '../../../model/ar/pose';
import { dragCorrectionDeg, lensFor } from '../../../model/ar/projection';
import type { Size } from '../../../model/screen';
import { Icon } from '../../../ui/Icon';
import type { Aim } from '../useAim';
import type { Scene } from '../useScene';
import { Arc } from './Arc';
import { Landmarks } from './Landmarks';
import { Pointer } from './pinned';
import { StationMarker } from './StationMarker';

interface Props {
  size: Size;
  aim: Aim;
  scene: Scene;
  isAligning: boolean;
}

export function SkyOverlay({
  size,
  aim: { pose, alignmentDeg },
  scene,
  isAligning,
}: Props): ReactElement {
  const { place, skyTimeMs, sighting, station, target } = scene;
  const camera = useMemo(() => ({ pose, lens: lensFor(size) }), [pose, size]);
  const { lens } = camera;

  const drag = Gesture.Pan()
    .withTestId('align')
    .enabled(isAligning)
    .onChange(({ x, y, changeX, changeY }) => {
      'worklet';
      const current = pose.get();
      const to = { x: x - lens.width / 2, y: y - lens.height / 2 };
      const from = { x: to.x - changeX, y: to.y - changeY };
      if (current)
        alignmentDeg.set(alignmentDeg.get() + dragCorrectionDeg(from, to, current, lens));
    });

  return (
    <GestureDetector gesture={drag}>
      <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
        <Landmarks camera={camera} place={place} timeMs={skyTimeMs} />
        {sighting && (
          <Arc camera={camera} sighting={sighting} isAhead={target?.kind === 'arcStart'} />
        )}
        {station && (
          <StationMarker
            camera={camera}
            direction={station}
            isVisible={target?.kind === 'visibleStation'}
          />
        )}
        {target && (
          <Pointer camera={camera} direction={vectorOf(target)}>
            <Icon
              glyph={ChevronsRight}
              size={44}
              color={target.kind === 'hiddenStation' ? 'muted' : 'station'}
            />
          </Pointer>
        )}
      </View>
    </GestureDetector>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import type { Frame } from '../../model/map/viewport';

/** A phone repaints a whole drawing when any part of it changes, so each layer is a drawing of its own. */
export function MapLayer({ frame, children }: { frame: Frame; children: ReactNode }): ReactElement {
  return (
    <Svg width={frame.size.width} height={frame.size.height} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

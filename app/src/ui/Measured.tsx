import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../model/screen';

/** Fills its parent, and draws its content once it knows how large that is. */
export function Measured({ children }: { children: (size: Size) => ReactNode }): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size && size.width > 0 && size.height > 0 ? children(size) : null}
    </View>
  );
}

import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Text, type TextProps } from 'react-native-svg';

import { typeScale, usePalette } from './theme';

const SYSTEM_FONT = Platform.select({ ios: 'System', default: 'sans-serif' });

/** Text inside a drawing, centred on its point unless told otherwise. */
export function SvgLabel(props: TextProps): ReactElement {
  return (
    <Text
      fontFamily={SYSTEM_FONT}
      fontSize={typeScale.caption.fontSize}
      fill={usePalette().muted}
      textAnchor="middle"
      dy={4}
      {...props}
    />
  );
}

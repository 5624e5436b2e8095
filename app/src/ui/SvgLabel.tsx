import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Text, type TextProps } from 'react-native-svg';

import type { Point } from '../model/screen';
import { typeScale, usePalette } from './theme';

const SYSTEM_FONT = Platform.select({ ios: 'System', default: 'sans-serif' });

type Props = Point & Pick<TextProps, 'children' | 'fill' | 'textAnchor'> & { fontSize?: number };

/** Text inside a drawing, centred on its point unless told otherwise. */
export function SvgLabel({
  x,
  y,
  fontSize = typeScale.caption.fontSize,
  ...rest
}: Props): ReactElement {
  const baselineY = y + fontSize / 3;
  return (
    <Text
      transform={`translate(${x.toFixed(1)} ${baselineY.toFixed(1)})`}
      fontFamily={SYSTEM_FONT}
      fontSize={fontSize}
      fill={usePalette().muted}
      textAnchor="middle"
      {...rest}
    />
  );
}

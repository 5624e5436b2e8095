import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { Palette } from './palettes';
import { typeScale, usePalette } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: keyof Palette;
  centered?: boolean;
}

/** Text that is large to begin with grows less, as the system's own does. */
const MAX_GROWTH: Partial<Record<keyof typeof typeScale, number>> = { display: 1.2, title: 1.4 };

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...rest
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_GROWTH[variant]}
      android_hyphenationFrequency="normal"
      style={[
        typeScale[variant],
        { color: palette[color], fontVariant: ['tabular-nums'], flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Palette } from '../../../ui/palettes';
import { Text } from '../../../ui/Text';
import { usePalette } from '../../../ui/theme';

interface DotProps {
  radius: number;
  color: keyof Palette;
  isHollow?: boolean;
  opacity?: number;
}

export function Dot({ radius, color, isHollow, opacity }: DotProps): ReactElement {
  const ink = usePalette()[color];
  const paint = isHollow ? { borderWidth: 2, borderColor: ink } : { backgroundColor: ink };
  return (
    <View
      style={{
        position: 'absolute',
        width: 2 * radius,
        height: 2 * radius,
        borderRadius: radius,
        opacity,
        ...paint,
      }}
    />
  );
}

interface LabelProps {
  text: string;
  color: keyof Palette;
  /** How far below its pin's point it begins. */
  drop: number;
  variant?: 'caption' | 'strong';
}

/** Its shadow keeps it legible on whatever the camera sees. */
export function Label({ text, color, drop, variant = 'caption' }: LabelProps): ReactElement {
  const shadow = { textShadowColor: usePalette().background, textShadowRadius: 3 };
  return (
    <Text
      variant={variant}
      color={color}
      centered
      maxFontSizeMultiplier={1.5}
      style={{ position: 'absolute', top: '50%', marginTop: drop, ...shadow }}
    >
      {text}
    </Text>
  );
}

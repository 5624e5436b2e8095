import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Palette } from '../../../ui/palettes';
import { Text } from '../../../ui/Text';
import { radius, space, themedStyles, usePalette } from '../../../ui/theme';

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

/** Its backing keeps it legible over the arc, and over whatever the camera sees. */
export function Label({ text, color, drop, variant = 'caption' }: LabelProps): ReactElement {
  return (
    <View style={[useStyles().label, { marginTop: drop }]}>
      <Text variant={variant} color={color} centered maxFontSizeMultiplier={1.5}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  label: {
    position: 'absolute',
    top: '50%',
    paddingHorizontal: space.s,
    paddingVertical: 1,
    borderRadius: radius.control,
    backgroundColor: palette.glass,
  },
}));

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Palette } from './palettes';
import { usePalette } from './theme';

interface Props {
  glyph: LucideIcon;
  size?: number;
  color?: keyof Palette;
}

export function Icon({ glyph: Glyph, size = 20, color = 'muted' }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Glyph size={size} color={usePalette()[color]} />
    </View>
  );
}

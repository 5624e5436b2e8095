import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { DARK, NIGHT_VISION, type Palette } from './palettes';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 14, card: 20, round: 999 } as const;

export const TOUCH_TARGET = 48;
export const TAB_BAR_HEIGHT = 56;

export const typeScale = {
  display: { fontSize: 56, lineHeight: 62, fontWeight: '300', letterSpacing: -1.5 },
  title: { fontSize: 30, lineHeight: 38, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  small: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export const PaletteContext = createContext(DARK);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook that gives a style sheet in the palette in use. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  stylesIn: (palette: Palette) => T,
): () => T {
  const dark = StyleSheet.create(stylesIn(DARK));
  const nightVision = StyleSheet.create(stylesIn(NIGHT_VISION));
  return function useStyles() {
    return usePalette() === DARK ? dark : nightVision;
  };
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { themedStyles } from './theme';

/** In night vision, it dims and reddens the sibling before it. */
export function NightVeil(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, useStyles().veil]} />;
}

const useStyles = themedStyles((palette) => ({
  veil: { backgroundColor: palette.veil, pointerEvents: 'none' },
}));

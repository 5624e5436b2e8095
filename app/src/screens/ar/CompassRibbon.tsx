import { memo, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '../../i18n/WordingContext';
import { directionOf } from '../../model/ar/pose';
import type { Target } from '../../model/ar/target';
import { compassCode, DEG_PER_COMPASS_POINT } from '../../model/words/directions';
import { Text } from '../../ui/Text';
import { radius, themedStyles } from '../../ui/theme';
import type { Aim } from './useAim';

const POINTS_PER_DEG = 3;
const MARK_EVERY_DEG = 15;
const MARK_WIDTH = 80;

/** The scale runs a quarter turn past north at both ends, so that it fills the ribbon on any bearing. */
const MARKS_DEG = Array.from(
  { length: 540 / MARK_EVERY_DEG + 1 },
  (_, index) => index * MARK_EVERY_DEG - 90,
);

/** A bearing means nothing at the zenith, so the ribbon fades between these elevations. */
const FADE_DEG = [72, 85];

interface Props {
  aim: Aim;
  target: Target | null;
  ref: Ref<View>;
}

export function CompassRibbon({ aim: { pose, hasCompass }, target, ref }: Props): ReactElement {
  const { t } = useWording();
  const styles = useStyles();
  const slide = useAnimatedStyle(() => {
    const current = pose.get();
    if (!current) return { opacity: 0 };
    const { azimuthDeg, elevationDeg } = directionOf(current.forward);
    return {
      opacity: interpolate(Math.abs(elevationDeg), FADE_DEG, [1, 0], 'clamp'),
      transform: [{ translateX: -azimuthDeg * POINTS_PER_DEG }],
    };
  });

  return (
    <View style={[styles.ribbon, { paddingTop: useSafeAreaInsets().top }]}>
      {hasCompass && (
        <View ref={ref} accessible role="img" aria-label={t('ar.compass')} style={styles.window}>
          <Animated.View style={[styles.scale, slide]}>
            <Marks />
            {target &&
              [-360, 0, 360].map((turn) => (
                <View
                  key={turn}
                  style={[styles.target, { left: (target.azimuthDeg + turn) * POINTS_PER_DEG }]}
                />
              ))}
          </Animated.View>
          <View style={styles.needle} />
        </View>
      )}
    </View>
  );
}

const Marks = memo(function Marks(): ReactElement[] {
  const wording = useWording();
  const styles = useStyles();
  return MARKS_DEG.map((azimuthDeg) => (
    <View
      key={azimuthDeg}
      style={[styles.mark, { left: azimuthDeg * POINTS_PER_DEG - MARK_WIDTH / 2 }]}
    >
      {azimuthDeg % DEG_PER_COMPASS_POINT === 0 && (
        <Text variant="strong" maxFontSizeMultiplier={1.3}>
          {compassCode(wording, azimuthDeg)}
        </Text>
      )}
      <View style={styles.tick} />
    </View>
  ));
});

const useStyles = themedStyles((palette) => ({
  ribbon: { backgroundColor: palette.glass, pointerEvents: 'none' },
  window: { height: 46, overflow: 'hidden' },
  scale: { position: 'absolute', left: '50%', width: '50%', height: '100%' },
  mark: { position: 'absolute', bottom: 0, width: MARK_WIDTH, alignItems: 'center', gap: 6 },
  tick: { width: 1, height: 8, backgroundColor: palette.muted },
  target: {
    position: 'absolute',
    bottom: 1,
    width: 10,
    height: 10,
    marginLeft: -5,
    borderRadius: radius.round,
    backgroundColor: palette.station,
  },
  needle: {
    position: 'absolute',
    bottom: 0,
    left: '50%',
    width: 2,
    height: 14,
    marginLeft: -1,
    backgroundColor: palette.text,
  },
}));

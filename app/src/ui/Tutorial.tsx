import { useEffect, useEffectEvent, useState, type ReactElement, type RefObject } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { useWording } from '../i18n/WordingContext';
import type { Box } from '../model/screen';
import { useServices } from '../services/ServicesContext';
import { Button } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';
import { radius, space, themedStyles, usePalette } from './theme';

export interface TutorialStep {
  title: string;
  text: string;
  target: RefObject<View | null>;
  /** Scrolls the target into view. */
  reveal?: () => void;
}

/** A target can move under the spotlight: it is scrolled to, or a banner comes in above it. */
const REMEASURE_MS = 150;

export function Tutorial({
  steps,
  onDone,
}: {
  steps: TutorialStep[];
  onDone: () => void;
}): ReactElement {
  const { t } = useWording();
  const { feedback } = useServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [index, setIndex] = useState(0);
  const step = steps[index]!;
  const nextStep = steps[index + 1];
  const spot = useSpot(step);

  function advance(): void {
    if (!nextStep) return onDone();
    setIndex(index + 1);
    feedback.announce(`${nextStep.title}\n${nextStep.text}`);
  }

  const isSpotLow = spot !== null && spot.y + spot.height / 2 > window.height / 2;
  const placement = {
    justifyContent: isSpotLow ? 'flex-start' : 'flex-end',
    paddingTop: insets.top + space.l,
    paddingBottom: insets.bottom + space.l,
  } as const;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDone}>
      <Spotlight spot={spot} />
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onDone}
        style={[styles.stage, placement]}
      >
        <Column gap="m" style={styles.card}>
          <ScrollView>
            <Column gap="xs" accessible>
              <Text variant="heading">{step.title}</Text>
              <Text color="muted">{step.text}</Text>
            </Column>
          </ScrollView>
          <Row spread wrap>
            <Text variant="small" color="muted">
              {t('tutorial.progress', { step: index + 1, steps: steps.length })}
            </Text>
            <Row wrap>
              {nextStep && <Button kind="plain" label={t('tutorial.skip')} onPress={onDone} />}
              <Button
                kind="primary"
                label={t(nextStep ? 'tutorial.next' : 'common.done')}
                onPress={advance}
              />
            </Row>
          </Row>
        </Column>
      </View>
    </Modal>
  );
}

function useSpot({ target, reveal }: TutorialStep): Box | null {
  const [spot, setSpot] = useState<Box | null>(null);
  const bringIntoView = useEffectEvent(() => reveal?.());

  useEffect(() => {
    const measure = (): void =>
      target.current?.measureInWindow((x, y, width, height) => setSpot({ x, y, width, height }));
    bringIntoView();
    measure();
    const timer = setInterval(measure, REMEASURE_MS);
    return () => clearInterval(timer);
  }, [target]);
  return spot;
}

function Spotlight({ spot }: { spot: Box | null }): ReactElement {
  const { scrim, control } = usePalette();
  const hole = spot ? roundedOutline(spot) : '';
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path d={`M0 0H5000V5000H0Z${hole}`} fillRule="evenodd" fill={scrim} />
      {spot && <Path d={hole} fill="none" stroke={control} strokeWidth={2} />}
    </Svg>
  );
}

function roundedOutline({ x, y, width, height }: Box): string {
  const r = radius.card;
  const across = width + 2 * (space.xs - r);
  const down = height + 2 * (space.xs - r);
  const corner = (dx: number, dy: number): string => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  return [
    `M${x - space.xs + r} ${y - space.xs}`,
    `h${across}${corner(r, r)}`,
    `v${down}${corner(-r, r)}`,
    `h${-across}${corner(-r, -r)}`,
    `v${-down}${corner(r, -r)}Z`,
  ].join('');
}

const useStyles = themedStyles((palette) => ({
  stage: { flex: 1, paddingHorizontal: space.l },
  card: {
    maxHeight: '75%',
    padding: space.l,
    borderRadius: radius.card,
    backgroundColor: palette.raised,
  },
}));

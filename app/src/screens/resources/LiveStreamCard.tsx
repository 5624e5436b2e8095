import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useWording } from '../../i18n/WordingContext';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function LiveStreamCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useWording();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <EarthsLimb />
      <Row gap="m" style={styles.content}>
        <Column fill>
          <Text variant="heading">{t('stream.title')}</Text>
          <Text variant="small" color="muted">
            {t('stream.teaser')}
          </Text>
        </Column>
        <View style={styles.play}>
          <Icon glyph={Play} color="background" />
        </View>
      </Row>
    </Touchable>
  );
}

function EarthsLimb(): ReactElement {
  const { sky, land, switchOn } = usePalette();
  const earth = { cx: 120, cy: 700 };
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 330 140"
      preserveAspectRatio="xMidYMax meet"
      style={StyleSheet.absoluteFill}
    >
      <Circle {...earth} r={620} fill={land} fillOpacity={0.15} />
      <Circle {...earth} r={613} fill={land} fillOpacity={0.4} />
      <Circle {...earth} r={608} fill={sky} stroke={switchOn} strokeWidth={1.5} />
    </Svg>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: palette.card },
  content: { padding: space.l, paddingBottom: 2 * space.xxl },
  play: { padding: space.l, borderRadius: radius.round, backgroundColor: palette.control },
}));

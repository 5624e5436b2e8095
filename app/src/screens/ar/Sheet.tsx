import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';

import { useWording } from '../../i18n/WordingContext';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themedStyles } from '../../ui/theme';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Not a Modal: the tutorial is one, and iOS cannot present one while another is closing. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { t } = useWording();
  const styles = useStyles();

  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.scrim]}
      collapsable={false}
      onAccessibilityEscape={onClose}
    >
      <Pressable aria-hidden onPress={onClose} style={styles.backdrop} />
      <Animated.View entering={SlideInDown} style={styles.sheet}>
        <Row spread style={styles.header}>
          <Text variant="heading" role="heading" numberOfLines={1}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim, overflow: 'hidden' },
  backdrop: { flex: 1 },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: palette.card,
  },
  header: { paddingHorizontal: space.l, paddingTop: space.m },
  content: { gap: space.xl, padding: space.l, paddingTop: space.s },
}));

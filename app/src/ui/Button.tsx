import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, themedStyles, usePalette } from './theme';
import { Touchable } from './Touchable';
import { useBusy } from './useBusy';

export interface Action {
  label: string;
  /** If it returns a promise, the button is busy until that settles. */
  onPress: () => unknown;
}

interface Props extends Action {
  kind?: keyof typeof INK;
  icon?: LucideIcon;
}

const INK = { primary: 'background', secondary: 'text', plain: 'muted', danger: 'danger' } as const;

export function Button({ label, onPress, kind = 'secondary', icon }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [isBusy, start] = useBusy(onPress);
  return (
    <Touchable
      onPress={start}
      disabled={isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[kind]]}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[INK[kind]]} />
      ) : (
        icon && <Icon glyph={icon} color={INK[kind]} />
      )}
      <Text variant="strong" color={INK[kind]} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: palette.control },
  secondary: { backgroundColor: palette.raised },
  danger: { backgroundColor: palette.card },
  plain: {},
}));

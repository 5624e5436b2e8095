import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { radius, space, themedStyles, usePalette } from './theme';

interface Props {
  icon: LucideIcon;
  title: string;
  text?: string;
  action?: Action;
  children?: ReactNode;
}

/** Stands where content would be, and says what to do next. */
export function EmptyState({ icon, title, text, action, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="m" style={styles.state}>
      <View style={styles.disc}>
        <Icon glyph={icon} size={28} color="text" />
      </View>
      <Text variant="heading" role="heading" centered>
        {title}
      </Text>
      {text ? (
        <Text color="muted" centered>
          {text}
        </Text>
      ) : null}
      {action && <Button kind="primary" {...action} />}
      {children}
    </Column>
  );
}

export function Loading({ text }: { text: string }): ReactElement {
  return (
    <Column gap="m" style={useStyles().state}>
      <ActivityIndicator color={usePalette().text} />
      <Text color="muted" centered>
        {text}
      </Text>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  state: { paddingVertical: space.xl, paddingHorizontal: space.s },
  disc: {
    alignSelf: 'center',
    padding: space.l,
    borderRadius: radius.round,
    backgroundColor: palette.raised,
  },
}));

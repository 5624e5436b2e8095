import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { space, themedStyles, usePalette } from './theme';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  note?: string | null;
  icon?: LucideIcon;
}

/** A card of rows, with a line between them. */
export function List({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card gap={undefined} style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.line} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function ListRow({
  label,
  note,
  icon,
  children,
}: RowProps & { children?: ReactNode }): ReactElement {
  return (
    <Row gap="m" style={useStyles().row}>
      {icon && <Icon glyph={icon} />}
      <Column fill>
        <Text>{label}</Text>
        {note ? (
          <Text variant="small" color="muted">
            {note}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

export function LinkRow({ onPress, ...row }: RowProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <ListRow {...row}>
        <Icon glyph={ChevronRight} />
      </ListRow>
    </Touchable>
  );
}

interface SwitchProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...row }: SwitchProps): ReactElement {
  const { line, switchOn, control } = usePalette();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...row}>
        {/* The whole row is the control, for fingers and screen readers alike. */}
        <View aria-hidden style={useStyles().inert}>
          <Switch
            value={isOn}
            disabled={isDisabled}
            trackColor={{ false: line, true: switchOn }}
            ios_backgroundColor={line}
            thumbColor={control}
          />
        </View>
      </ListRow>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  list: { paddingVertical: 0 },
  line: { height: StyleSheet.hairlineWidth, backgroundColor: palette.line },
  row: { minHeight: 56, paddingVertical: space.m },
  inert: { pointerEvents: 'none' },
}));

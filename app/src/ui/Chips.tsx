import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  selected: Value;
  onSelect: (option: Value) => void;
}

/** One choice out of a few. `label` is for screen readers. */
export function Chips<Value extends string | number>({
  label,
  options,
  labelOf,
  selected,
  onSelect,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-label={`${label}: ${labelOf(option)}`}
          aria-checked={option === selected}
          onPress={() => onSelect(option)}
          style={styles.target}
        >
          <View style={[styles.chip, option === selected && styles.selected]}>
            <Text
              variant="small"
              color={option === selected ? 'background' : 'text'}
              centered
              style={styles.text}
            >
              {labelOf(option)}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

export function LabelledChips<Value extends string | number>(props: Props<Value>): ReactElement {
  return (
    <Column>
      <Text variant="small" color="muted" aria-hidden>
        {props.label}
      </Text>
      <Chips {...props} />
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { rowGap: 0, columnGap: space.xs },
  target: { flexGrow: 1, maxWidth: '100%' },
  chip: { padding: space.s, borderRadius: radius.round, backgroundColor: palette.raised },
  selected: { backgroundColor: palette.control },
  text: { fontWeight: '500' },
}));

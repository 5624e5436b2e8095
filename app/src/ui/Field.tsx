import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { Column } from './layout';
import { Text } from './Text';
import { radius, space, themedStyles, TOUCH_TARGET, typeScale, usePalette } from './theme';

interface Props extends TextInputProps {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function Field({ label, error, ...input }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      <Text variant="small" color="muted" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        keyboardAppearance="dark"
        placeholderTextColor={palette.muted}
        selectionColor={palette.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, error !== undefined && styles.wrong]}
        {...input}
      />
      {error ? (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    color: palette.text,
    fontSize: typeScale.body.fontSize,
  },
  focused: { borderColor: palette.control },
  wrong: { borderColor: palette.danger },
}));

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { radius, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Given for a button that switches something on and off. */
  isOn?: boolean;
}

export function IconButton({ icon, label, onPress, isOn }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.button, isOn && styles.on]}
    >
      <Icon glyph={icon} size={22} color={isOn ? 'background' : 'text'} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: { alignItems: 'center', borderRadius: radius.round, backgroundColor: palette.raised },
  on: { backgroundColor: palette.control },
}));

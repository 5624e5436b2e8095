import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { space } from './theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  ref?: Ref<View>;
}

interface RowProps extends ColumnProps {
  /** Pushes its children apart. */
  spread?: boolean;
  wrap?: boolean;
}

export function Column({ gap, fill, style, ...rest }: ColumnProps): ReactElement {
  return <View style={[gap && { gap: space[gap] }, fill && { flex: 1 }, style]} {...rest} />;
}

export function Row({ gap = 's', spread, wrap, style, ...rest }: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...rest}
    />
  );
}

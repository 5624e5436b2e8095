import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string;
  note?: string;
}

/** Labelled figures side by side. They wrap sooner as the text grows. */
export function Stats({
  stats,
  columnWidth,
}: {
  stats: Stat[];
  columnWidth?: number;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = columnWidth ? columnWidth * fontScale : 'auto';
  return (
    <Row wrap gap="m" style={{ alignItems: 'flex-start' }}>
      {stats.map(({ label, value, note }) => (
        <Column key={label} accessible style={{ flexGrow: 1, flexBasis, maxWidth: '100%' }}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="strong">{value}</Text>
          {note ? (
            <Text variant="small" color="muted">
              {note}
            </Text>
          ) : null}
        </Column>
      ))}
    </Row>
  );
}

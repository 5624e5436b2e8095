import type { Rating } from '@sighting/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWording } from '../../i18n/WordingContext';
import { Row } from '../layout';
import { Text } from '../Text';
import { usePalette } from '../theme';

export const RATING_COLOR = { great: 'station', good: 'text', poor: 'muted' } as const;

const LIT_BARS = { great: 3, good: 2, poor: 1 };

export function RatingMark({ rating }: { rating: Rating }): ReactElement {
  const palette = usePalette();
  const color = RATING_COLOR[rating];
  return (
    <Row>
      <Row style={{ gap: 2, alignItems: 'flex-end' }}>
        {[1, 2, 3].map((bar) => (
          <View
            key={bar}
            style={{
              width: 3,
              height: 4 * bar,
              borderRadius: 1,
              backgroundColor: palette[bar <= LIT_BARS[rating] ? color : 'line'],
            }}
          />
        ))}
      </Row>
      <Text variant="small" color={color} style={{ fontWeight: '600' }}>
        {useWording().t(`rating.${rating}`)}
      </Text>
    </Row>
  );
}

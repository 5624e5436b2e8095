import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

import { useWording } from '../../i18n/WordingContext';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space, usePalette } from '../../ui/theme';

export function Legend(): ReactElement {
  const { t } = useWording();
  const { station, text } = usePalette();
  const track = {
    x1: 1,
    x2: 15,
    y1: 8,
    y2: 8,
    stroke: station,
    strokeWidth: 2,
    strokeLinecap: 'round',
  } as const;
  const entry = (label: string, symbol: ReactElement): ReactElement => (
    <Row gap="xs">
      <Svg width={16} height={16}>
        {symbol}
      </Svg>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Row>
  );
  return (
    <Row wrap aria-hidden style={{ columnGap: space.m, rowGap: space.xs }}>
      {entry(t('map.past'), <Line {...track} strokeDasharray="0.5 6" />)}
      {entry(t('map.ahead'), <Line {...track} />)}
      {entry(
        t('map.footprint'),
        <Circle cx={8} cy={8} r={6} fill={station} fillOpacity={0.14} stroke={station} />,
      )}
      {entry(t('map.place'), <Circle cx={8} cy={8} r={4} fill={text} />)}
    </Row>
  );
}

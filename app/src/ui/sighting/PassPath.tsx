import { RAD_PER_DEG } from '@sighting/core';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { pathThrough, type Point } from '../../model/screen';
import { usePalette } from '../theme';

/** A pass inside a drawing: dotted where it cannot be seen, and from a dot to an arrowhead where it can. */
export function PassPath({ whole, visible }: { whole: Point[]; visible: Point[] }): ReactElement {
  const { station, muted } = usePalette();
  const start = visible[0]!;
  const beforeEnd = visible.at(-2)!;
  const end = visible.at(-1)!;
  const headingDeg = Math.atan2(end.y - beforeEnd.y, end.x - beforeEnd.x) / RAD_PER_DEG;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={pathThrough(whole)} stroke={muted} strokeWidth={1.5} strokeDasharray="0.5 5" />
      <Path d={pathThrough(visible)} stroke={station} strokeWidth={10} strokeOpacity={0.15} />
      <Path d={pathThrough(visible)} stroke={station} strokeWidth={3} />
      <Circle cx={start.x} cy={start.y} r={4} fill={station} />
      <Path
        d="M8 0L-4 6L-4 -6Z"
        fill={station}
        transform={`translate(${end.x} ${end.y}) rotate(${headingDeg})`}
      />
    </G>
  );
}

export function StationDot({ x, y }: Point): ReactElement {
  const { station, text } = usePalette();
  return (
    <G>
      <Circle cx={x} cy={y} r={14} fill={station} fillOpacity={0.25} />
      <Circle cx={x} cy={y} r={6} fill={station} stroke={text} strokeWidth={2} />
    </G>
  );
}

import { RAD_PER_DEG, SECOND_MS, type SkyDirection } from '@sighting/core';
import { memo, useId, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useWording } from '../../i18n/WordingContext';
import type { Point } from '../../model/screen';
import { visibleArc, wholeArc } from '../../model/sightings/arc';
import { facingAzimuthDeg } from '../../model/sightings/facing';
import type { PlacedSighting } from '../../model/sightings/placedSighting';
import { compassCode } from '../../model/words/directions';
import { SvgLabel } from '../SvgLabel';
import { usePalette } from '../theme';
import { PassPath, StationDot } from './PassPath';

const WIDTH = 300;
const HEIGHT = 104;
const GROUND_Y = 84;
const DOME = { halfWidth: 138, height: 72 };

interface Props {
  sighting: PlacedSighting;
  station: SkyDirection | null;
}

/** The pass as someone sees it who faces its middle: the horizon, and the dome of the sky over it. */
export const PassProfile = memo(function PassProfile({ sighting, station }: Props): ReactElement {
  const wording = useWording();
  const { sky, muted } = usePalette();
  const gradientId = useId();

  const whole = useMemo(() => wholeArc(sighting, 15 * SECOND_MS), [sighting]);
  const visible = useMemo(() => visibleArc(sighting, 6 * SECOND_MS), [sighting]);
  const facingDeg = facingAzimuthDeg(whole);
  const pointOf = ({ azimuthDeg, elevationDeg }: SkyDirection): Point => ({
    x:
      WIDTH / 2 +
      DOME.halfWidth *
        Math.cos(elevationDeg * RAD_PER_DEG) *
        Math.sin((azimuthDeg - facingDeg) * RAD_PER_DEG),
    y: GROUND_Y - DOME.height * Math.sin(elevationDeg * RAD_PER_DEG),
  });

  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={sky} stopOpacity={0.3} />
            <Stop offset="1" stopColor={sky} />
          </LinearGradient>
        </Defs>
        <Path
          d={`M${WIDTH / 2 - DOME.halfWidth} ${GROUND_Y}a${DOME.halfWidth} ${DOME.height} 0 0 1 ${2 * DOME.halfWidth} 0Z`}
          fill={`url(#${gradientId})`}
        />
        <Line x1={0} x2={WIDTH} y1={GROUND_Y} y2={GROUND_Y} stroke={muted} strokeOpacity={0.5} />
        {[-1, 0, 1].map((side) => (
          <SvgLabel key={side} x={WIDTH / 2 + side * (DOME.halfWidth - 6)} y={GROUND_Y + 12}>
            {compassCode(wording, facingDeg + 90 * side)}
          </SvgLabel>
        ))}
        <PassPath whole={whole.map(pointOf)} visible={visible.map(pointOf)} />
        {station && <StationDot {...pointOf(station)} />}
      </Svg>
    </View>
  );
});

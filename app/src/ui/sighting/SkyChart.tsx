import { landmarksAt, SECOND_MS, type Coordinates, type SkyDirection } from '@sighting/core';
import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg';

import { useWording } from '../../i18n/WordingContext';
import { visibleArc, wholeArc } from '../../model/sightings/arc';
import type { PlacedSighting } from '../../model/sightings/placedSighting';
import {
  chartPointOf,
  dotRadius,
  HORIZON_RADIUS,
  NAME_SIZE,
  placeNames,
} from '../../model/sightings/skyChart';
import { COMPASS_POINTS, DEG_PER_COMPASS_POINT } from '../../model/words/directions';
import { appearText, disappearText, peakText } from '../../model/words/sighting';
import { SvgLabel } from '../SvgLabel';
import { usePalette } from '../theme';
import { PassPath, StationDot } from './PassPath';

const HALF_SIZE = 164;

interface Props {
  place: Coordinates;
  sighting: PlacedSighting | null;
  /** The moment for which the Moon, the planets and the stars are drawn. */
  skyTimeMs: number;
  station?: SkyDirection | null;
}

export function SkyChart({ station, ...sky }: Props): ReactElement {
  const wording = useWording();
  const { sighting } = sky;
  const description = sighting
    ? wording.t('chart.withPass', {
        appears: appearText(wording, sighting),
        peaks: peakText(wording, sighting),
        disappears: disappearText(wording, sighting),
      })
    : wording.t('chart.withoutPass');

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ width: '100%', maxWidth: 420, aspectRatio: 1, alignSelf: 'center' }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-HALF_SIZE} ${-HALF_SIZE} ${2 * HALF_SIZE} ${2 * HALF_SIZE}`}
      >
        <Dial />
        <SkyContents {...sky} />
        {station && station.elevationDeg > 0 ? <StationDot {...chartPointOf(station)} /> : null}
      </Svg>
    </View>
  );
}

const Dial = memo(function Dial(): ReactElement {
  const { t } = useWording();
  const { card, sky, line, text, muted } = usePalette();
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset="0.4" stopColor={card} />
          <Stop offset="1" stopColor={sky} />
        </RadialGradient>
      </Defs>
      <Circle r={HORIZON_RADIUS} fill={`url(#${gradientId})`} stroke={muted} strokeOpacity={0.5} />
      <Circle r={HORIZON_RADIUS / 3} fill="none" stroke={line} />
      <Circle r={(HORIZON_RADIUS * 2) / 3} fill="none" stroke={line} />
      {COMPASS_POINTS.map((point, index) => (
        <SvgLabel
          key={point}
          {...chartPointOf({ azimuthDeg: index * DEG_PER_COMPASS_POINT, elevationDeg: -9 })}
          fill={index % 2 === 0 ? text : muted}
        >
          {t(`compass.code.${point}`)}
        </SvgLabel>
      ))}
    </G>
  );
});

const SkyContents = memo(function SkyContents({ place, sighting, skyTimeMs }: Props): ReactElement {
  const { t } = useWording();
  const { text } = usePalette();
  const visible = sighting ? visibleArc(sighting, 5 * SECOND_MS).map(chartPointOf) : [];
  const dots = landmarksAt(place, skyTimeMs).map((landmark) => ({
    ...chartPointOf(landmark),
    name: t(`sky.${landmark.id}`),
    radius: dotRadius(landmark),
  }));

  return (
    <G>
      {dots.map(({ name, x, y, radius }) => (
        <Circle key={name} cx={x} cy={y} r={radius} fill={text} />
      ))}
      {placeNames(dots, visible).map(({ name, x, y }) => (
        <SvgLabel key={name} x={x} y={y} fontSize={NAME_SIZE}>
          {name}
        </SvgLabel>
      ))}
      {sighting && (
        <PassPath whole={wholeArc(sighting, 15 * SECOND_MS).map(chartPointOf)} visible={visible} />
      )}
    </G>
  );
});

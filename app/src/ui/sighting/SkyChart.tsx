import {
  clamp,
  landmarksAt,
  RAD_PER_DEG,
  SECOND_MS,
  type Coordinates,
  type Landmark,
  type SkyDirection,
} from '@sighting/core';
import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg';

import { useWording } from '../../i18n/WordingContext';
import { textWidth, withoutOverlaps, type Box, type Point } from '../../model/screen';
import { visibleArc, wholeArc } from '../../model/sightings/arc';
import type { PlacedSighting } from '../../model/sightings/placedSighting';
import { COMPASS_POINTS, DEG_PER_COMPASS_POINT } from '../../model/words/directions';
import { appearText, disappearText, peakText } from '../../model/words/sighting';
import { SvgLabel } from '../SvgLabel';
import { usePalette } from '../theme';
import { PassPath, StationDot } from './PassPath';

const HORIZON_RADIUS = 138;
const HALF_SIZE = 164;
const NAME_SIZE = 10;

interface Props {
  place: Coordinates;
  sighting: PlacedSighting | null;
  /** The moment for which the Moon, the planets and the stars are drawn. */
  skyTimeMs: number;
  station?: SkyDirection | null;
}

/** Laid out like a compass held flat: north at the top, east on the right, overhead in the middle. */
function pointOf({ azimuthDeg, elevationDeg }: SkyDirection): Point {
  const radius = HORIZON_RADIUS * (1 - elevationDeg / 90);
  return {
    x: radius * Math.sin(azimuthDeg * RAD_PER_DEG),
    y: -radius * Math.cos(azimuthDeg * RAD_PER_DEG),
  };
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
        {station && station.elevationDeg > 0 ? <StationDot {...pointOf(station)} /> : null}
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
          {...pointOf({ azimuthDeg: index * DEG_PER_COMPASS_POINT, elevationDeg: -9 })}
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
  const visible = sighting ? visibleArc(sighting, 5 * SECOND_MS).map(pointOf) : [];
  const dots = landmarksAt(place, skyTimeMs).map((landmark) => ({
    ...pointOf(landmark),
    name: t(`sky.${landmark.id}`),
    radius: dotRadius(landmark),
  }));
  const names = dots.map(({ x, y, name, radius }) => {
    const width = textWidth(name, NAME_SIZE);
    // A name stands on the side of its dot that is toward the middle, so it stays inside the horizon.
    return {
      name,
      x: x > 0 ? x - radius - 3 - width : x + radius + 3,
      y: y - 6,
      width,
      height: 12,
    };
  });
  const underPass = visible.map(({ x, y }): Box => ({ x: x - 5, y: y - 5, width: 10, height: 10 }));

  return (
    <G>
      {dots.map(({ name, x, y, radius }) => (
        <Circle key={name} cx={x} cy={y} r={radius} fill={text} />
      ))}
      {withoutOverlaps(names, (box) => box, underPass).map(({ name, x, y, width, height }) => (
        <SvgLabel key={name} x={x + width / 2} y={y + height / 2} dy={3.5} fontSize={NAME_SIZE}>
          {name}
        </SvgLabel>
      ))}
      {sighting && (
        <PassPath whole={wholeArc(sighting, 15 * SECOND_MS).map(pointOf)} visible={visible} />
      )}
    </G>
  );
});

export function dotRadius({ kind, magnitude }: Landmark): number {
  return kind === 'moon' ? 7 : clamp(2 - magnitude / 2, 1, 4);
}

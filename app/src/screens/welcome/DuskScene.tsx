import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { radius, usePalette } from '../../ui/theme';

/** Scattered by multiples that share no factor with the picture's size. */
const STARS = Array.from({ length: 70 }, (_, index) => ({
  cx: (index * index * 37 + index * 101) % 359,
  cy: (index * index * 53 + index * 29) % 331,
  r: 0.5 + (index % 4) * 0.25,
  opacity: 0.35 + (index % 3) * 0.25,
}));

const pine = (x: number, y: number, height: number): string =>
  `M${x} ${y - height}l${height * 0.18} ${height * 0.45}h${-height * 0.08}l${height * 0.18} ${height * 0.55}h${-height * 0.56}l${height * 0.18} ${-height * 0.55}h${-height * 0.08}Z`;

/** The station's trail over hills at dusk. */
export function DuskScene(): ReactElement {
  const { background, card, land, sky, station, text } = usePalette();
  return (
    <View
      aria-hidden
      style={{ flexGrow: 1, minHeight: 220, borderRadius: radius.card, overflow: 'hidden' }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 420"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="dusk" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} />
            <Stop offset="0.45" stopColor={card} />
            <Stop offset="0.75" stopColor={sky} />
            <Stop offset="0.9" stopColor={land} />
          </LinearGradient>
          <LinearGradient id="trail" x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={station} stopOpacity={0} />
            <Stop offset="1" stopColor={station} />
          </LinearGradient>
          <RadialGradient id="glow">
            <Stop offset="0" stopColor={station} stopOpacity={0.7} />
            <Stop offset="1" stopColor={station} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={360} height={420} fill="url(#dusk)" />
        {STARS.map((star, index) => (
          <Circle key={index} {...star} fill={text} />
        ))}
        <Path d="M10 370Q90 215 262 200" fill="none" stroke="url(#trail)" strokeWidth={3} />
        <Circle cx={262} cy={200} r={26} fill="url(#glow)" />
        <Circle cx={262} cy={200} r={5} fill={text} />
        <Path d="M0 362Q60 338 130 360T260 352T360 346V420H0Z" fill={card} />
        <Path d="M0 392Q110 368 210 388T360 380V420H0Z" fill={background} />
        <Path
          d={pine(288, 402, 62) + pine(314, 402, 82) + pine(338, 396, 56) + pine(44, 390, 40)}
          fill={background}
        />
      </Svg>
    </View>
  );
}

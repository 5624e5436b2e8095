import type { Coordinates } from '@sighting/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, G } from 'react-native-svg';

import { useWording } from '../../i18n/WordingContext';
import { CITY_FONT_SIZE, cityLabelsIn, cityTapped } from '../../model/map/cityLabels';
import { coordinatesUnder, screenPointOf } from '../../model/map/viewport';
import type { City } from '../../model/places/cityTable';
import type { Point, Size } from '../../model/screen';
import { localTime } from '../../model/words/time';
import { useServices } from '../../services/ServicesContext';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/layout';
import { CoastLayer } from '../../ui/outlineMap/CoastLayer';
import { MapLayer } from '../../ui/outlineMap/MapLayer';
import { useMovableFrame } from '../../ui/outlineMap/useMovableFrame';
import { SvgLabel } from '../../ui/SvgLabel';
import { space, usePalette } from '../../ui/theme';

interface Props {
  size: Size;
  near: Coordinates | null;
  pin: Coordinates | null;
  onTapCity: (city: City) => void;
  onTapPoint: (point: Coordinates) => void;
}

const CITIES_FROM_ZOOM = 4;
const MAX_ZOOM = 256;
const MINUTES_PER_DEG_OF_LONGITUDE = 4;

export function PickerMap({ size, near, pin, onTapCity, onTapPoint }: Props): ReactElement {
  const { t, phoneTimeZone } = useWording();
  const { clock } = useServices();
  const { text, background, control } = usePalette();

  const phoneLon = localTime(clock.nowMs(), phoneTimeZone).offset / MINUTES_PER_DEG_OF_LONGITUDE;
  const initial = near
    ? { center: near, zoom: 4 * CITIES_FROM_ZOOM }
    : { center: { lat: 0, lon: phoneLon }, zoom: 1 };
  const { frame, setViewport, zoomBy, isMoving, gesture } = useMovableFrame({
    mode: 'flat',
    size,
    initial,
    maxZoom: MAX_ZOOM,
  });
  const showsCities = frame.viewport.zoom >= CITIES_FROM_ZOOM;
  const labels = useMemo(() => (showsCities ? cityLabelsIn(frame) : []), [frame, showsCities]);
  const pinPoint = pin && screenPointOf(frame, pin);

  function tapAt(point: Point): void {
    const city = cityTapped(labels, point);
    if (city) return onTapCity(city);

    const center = coordinatesUnder(frame, point);
    onTapPoint(center);
    if (!showsCities) setViewport({ center, zoom: 2 * CITIES_FROM_ZOOM });
  }
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .onEnd((point, succeeded) => {
      if (succeeded) tapAt(point);
    });

  return (
    <>
      <GestureDetector gesture={Gesture.Race(gesture, tap)}>
        <View
          collapsable={false}
          accessible
          role="img"
          aria-label={t('place.mapHint')}
          style={StyleSheet.absoluteFill}
        >
          <CoastLayer frame={frame} isMoving={isMoving} />
          <MapLayer frame={frame}>
            {labels.map(({ city, x, y }) => (
              <G key={city.row}>
                <Circle cx={x} cy={y} r={3} fill={text} />
                <SvgLabel x={x + 7} y={y} textAnchor="start" fontSize={CITY_FONT_SIZE} fill={text}>
                  {city.name}
                </SvgLabel>
              </G>
            ))}
            {pinPoint && (
              <Circle
                cx={pinPoint.x}
                cy={pinPoint.y}
                r={6}
                fill={background}
                stroke={control}
                strokeWidth={4}
              />
            )}
          </MapLayer>
        </View>
      </GestureDetector>
      <Column gap="s" style={{ position: 'absolute', top: space.l, right: space.l }}>
        <IconButton icon={Plus} label={t('map.zoomIn')} onPress={() => zoomBy(2)} />
        <IconButton icon={Minus} label={t('map.zoomOut')} onPress={() => zoomBy(0.5)} />
      </Column>
    </>
  );
}

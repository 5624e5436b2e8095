import { RAD_PER_DEG, ratingOf } from '@sighting/core';
import { memo, type ReactElement } from 'react';
import Svg, { Line, Path } from 'react-native-svg';

import { useWording } from '../../i18n/WordingContext';
import type { PlacedSighting } from '../../model/sightings/placedSighting';
import { compassCode, degreesText } from '../../model/words/directions';
import { clockText, localTime } from '../../model/words/time';
import { useRootNavigation } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { RATING_COLOR, RatingMark } from '../../ui/sighting/RatingMark';
import { spokenLabel, tagsOf } from '../../ui/sighting/tags';
import { Tags } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { space, usePalette } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  sighting: PlacedSighting;
  cloudPercent: number | null;
}

export const SightingRow = memo(function SightingRow({
  sighting,
  cloudPercent,
}: Props): ReactElement {
  const wording = useWording();
  const navigation = useRootNavigation();
  const rating = ratingOf(sighting);
  const tags = tagsOf(wording, sighting, cloudPercent);
  const minutes = wording.t('units.minutes', { value: sighting.durationMin });
  const route = `${compassCode(wording, sighting.appearAzDeg)} → ${compassCode(wording, sighting.disappearAzDeg)}`;

  return (
    <Touchable
      aria-label={spokenLabel(wording, sighting, tags)}
      onPress={() => navigation.navigate('Sighting', { sightingId: sighting.id })}
      style={{ marginTop: space.s }}
    >
      <Card gap="s" style={{ paddingVertical: space.m }}>
        <Row gap="m" wrap>
          <HeightGlyph
            elevationDeg={sighting.maxElevationDeg}
            color={usePalette()[RATING_COLOR[rating]]}
          />
          <Column style={{ flexGrow: 1 }}>
            <Text variant="heading">
              {clockText(wording, localTime(sighting.start, sighting.place.timeZone))}
            </Text>
            <Text variant="small" color="muted">{`${minutes} · ${route}`}</Text>
          </Column>
          <Column style={{ alignItems: 'flex-end', marginLeft: 'auto' }}>
            <Text variant="heading" color={RATING_COLOR[rating]}>
              {degreesText(sighting.maxElevationDeg)}
            </Text>
            <RatingMark rating={rating} />
          </Column>
        </Row>
        <Tags tags={tags} />
      </Card>
    </Touchable>
  );
});

/** An arch over the horizon, as high as the pass. */
function HeightGlyph({
  elevationDeg,
  color,
}: {
  elevationDeg: number;
  color: string;
}): ReactElement {
  const { raised, line } = usePalette();
  const height = 26 * Math.sin(elevationDeg * RAD_PER_DEG);
  return (
    <Svg width={56} height={32}>
      <Path d="M0 30a28 28 0 0 1 56 0Z" fill={raised} />
      <Line x1={0} x2={56} y1={30} y2={30} stroke={line} />
      <Path
        d={`M5 29q23 ${-2 * height} 46 0`}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}

import { ratingOf } from '@sighting/core';
import type { ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import type { PlacedSighting } from '../../model/sightings/placedSighting';
import { statusText } from '../../model/words/sighting';
import { clockText, dayText, localTime, zoneNote } from '../../model/words/time';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { RatingMark } from './RatingMark';

interface Props {
  label: string;
  sighting: PlacedSighting;
  nowMs: number;
}

/** The day, a large time and a countdown. */
export function SightingHeadline({ label, sighting, nowMs }: Props): ReactElement {
  const wording = useWording();
  const start = localTime(sighting.start, sighting.place.timeZone);
  const zone = zoneNote(wording, sighting.place, start);
  return (
    <Column>
      <Row spread wrap>
        <Text variant="small" color="muted">
          {label}
        </Text>
        <RatingMark rating={ratingOf(sighting)} />
      </Row>
      <Text variant="strong">{dayText(wording, start, nowMs)}</Text>
      <Text variant="display">{clockText(wording, start)}</Text>
      <Row spread wrap>
        <Text variant="strong" color="station">
          {statusText(wording, sighting, nowMs)}
        </Text>
        {zone ? (
          <Text variant="small" color="muted">
            {zone}
          </Text>
        ) : null}
      </Row>
    </Column>
  );
}

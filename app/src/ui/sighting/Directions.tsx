import type { ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import type { PlacedSighting } from '../../model/sightings/placedSighting';
import { directionCode } from '../../model/words/directions';
import { appearText, disappearText, peakText } from '../../model/words/sighting';
import { clockText, localTime } from '../../model/words/time';
import { List, ListRow } from '../List';
import { Text } from '../Text';

/** Where to look at a sighting's start, peak and end. */
export function Directions({ sighting }: { sighting: PlacedSighting }): ReactElement {
  const wording = useWording();
  const row = (
    text: string,
    time: string,
    azimuthDeg: number,
    elevationDeg: number,
  ): ReactElement => (
    <ListRow
      label={text}
      note={clockText(wording, localTime(time, sighting.place.timeZone), 'second')}
    >
      <Text variant="small" color="muted">
        {directionCode(wording, azimuthDeg, elevationDeg)}
      </Text>
    </ListRow>
  );
  return (
    <List>
      {row(
        appearText(wording, sighting),
        sighting.start,
        sighting.appearAzDeg,
        sighting.appearElevDeg,
      )}
      {row(
        peakText(wording, sighting),
        sighting.maxAt,
        sighting.maxAzDeg,
        sighting.maxElevationDeg,
      )}
      {row(
        disappearText(wording, sighting),
        sighting.end,
        sighting.disappearAzDeg,
        sighting.disappearElevDeg,
      )}
    </List>
  );
}

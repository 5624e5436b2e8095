import { SECOND_MS } from '@sighting/core';
import type { ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import { visibleStationAt } from '../../model/sightings/arc';
import type { PlacedSighting } from '../../model/sightings/placedSighting';
import { degreesText, directionCode } from '../../model/words/directions';
import { appearText, nowText } from '../../model/words/sighting';
import { useCloudCover } from '../../state/clouds';
import { useNowMs } from '../../state/moment';
import { Card } from '../../ui/Card';
import { CloudCredit } from '../../ui/sighting/CloudCredit';
import { PassProfile } from '../../ui/sighting/PassProfile';
import { SightingHeadline } from '../../ui/sighting/SightingHeadline';
import { spokenLabel, tagsOf } from '../../ui/sighting/tags';
import { Stats } from '../../ui/Stats';
import { Tags } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function NextSightingCard({
  sighting,
  onPress,
}: {
  sighting: PlacedSighting;
  onPress: () => void;
}): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const cloudPercent = useCloudCover(sighting.place)(sighting);
  const tags = tagsOf(wording, sighting, cloudPercent);

  return (
    <>
      <Touchable
        aria-label={`${t('home.next')}: ${spokenLabel(wording, sighting, tags)}`}
        onPress={onPress}
      >
        <Card>
          <WhenAndWhere sighting={sighting} />
          <Stats
            stats={[
              {
                label: t('sighting.duration'),
                value: t('units.minutes', { value: sighting.durationMin }),
              },
              { label: t('sighting.maxHeight'), value: degreesText(sighting.maxElevationDeg) },
              {
                label: t('sighting.from'),
                value: directionCode(wording, sighting.appearAzDeg, sighting.appearElevDeg),
              },
              {
                label: t('sighting.to'),
                value: directionCode(wording, sighting.disappearAzDeg, sighting.disappearElevDeg),
              },
            ]}
          />
          <Tags tags={tags} />
        </Card>
      </Touchable>
      {cloudPercent !== null && <CloudCredit />}
    </>
  );
}

/** The parts that change every second. */
function WhenAndWhere({ sighting }: { sighting: PlacedSighting }): ReactElement {
  const wording = useWording();
  const nowMs = useNowMs(SECOND_MS);
  const station = visibleStationAt(sighting, nowMs);
  return (
    <>
      <SightingHeadline label={wording.t('home.next')} sighting={sighting} nowMs={nowMs} />
      <PassProfile sighting={sighting} station={station} />
      <Text>{station ? nowText(wording, station) : appearText(wording, sighting)}</Text>
    </>
  );
}

import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import { briefingText } from '../../model/words/sighting';
import { useUnits } from '../../state/settings';
import type { SourcedPosition } from '../../state/stationPosition';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { SightingHeadline } from '../../ui/sighting/SightingHeadline';
import { tagsOf } from '../../ui/sighting/tags';
import { StationStats } from '../../ui/station/StationStats';
import { Tags } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { NoArc } from './NoArc';
import { Sheet } from './Sheet';
import type { Scene } from './useScene';

interface Props {
  scene: Scene;
  livePosition: SourcedPosition;
  onClose: () => void;
}

export function InfoSheet({ scene, livePosition, onClose }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { place, sighting, isNext, missed, nowMs } = scene;
  return (
    <Sheet title={place.name} onClose={onClose}>
      {missed && <Notice icon={Clock} text={t(`sighting.${missed}`)} />}
      {sighting ? (
        <Column gap="s">
          <SightingHeadline
            label={t(isNext ? 'home.next' : 'detail.title')}
            sighting={sighting}
            nowMs={nowMs}
          />
          <Text>{briefingText(wording, sighting)}</Text>
          <Tags tags={tagsOf(wording, sighting, null)} />
        </Column>
      ) : (
        <NoArc />
      )}
      <Column gap="s">
        <Text variant="strong" role="heading">
          {t('map.title')}
        </Text>
        <StationStats {...livePosition} units={useUnits()} />
      </Column>
    </Sheet>
  );
}

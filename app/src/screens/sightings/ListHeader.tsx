import { NO_FILTER, type SightingFilter } from '@sighting/core';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';

import { useWording } from '../../i18n/WordingContext';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { LabelledChips } from '../../ui/Chips';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface Props {
  placeName: string | undefined;
  total: number;
  shown: number;
  filter: SightingFilter;
  onFilter: (filter: SightingFilter) => void;
}

/** The title, and the filters that fold out under it. */
export function ListHeader({ placeName, total, shown, filter, onFilter }: Props): ReactElement {
  const { t } = useWording();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column gap="m">
      <Row>
        <Column fill>
          <Text variant="title" role="heading">
            {t('tabs.sightings')}
          </Text>
          {placeName ? <Text color="muted">{t('list.subtitle', { place: placeName })}</Text> : null}
        </Column>
        {total > 0 && (
          <IconButton
            icon={SlidersHorizontal}
            label={t('filter.title')}
            isOn={isOpen}
            onPress={() => setIsOpen(!isOpen)}
          />
        )}
      </Row>
      {isOpen && total > 0 && <Filters filter={filter} onFilter={onFilter} />}
      {0 < shown && shown < total && (
        <Row spread wrap>
          <Text color="muted">{t('filter.showing', { shown, total })}</Text>
          <Button label={t('common.reset')} onPress={() => onFilter(NO_FILTER)} />
        </Row>
      )}
    </Column>
  );
}

function Filters({ filter, onFilter }: Pick<Props, 'filter' | 'onFilter'>): ReactElement {
  const { t } = useWording();
  return (
    <Card gap="xs">
      <LabelledChips
        label={t('filter.timeOfDay')}
        options={['any', 'evening', 'morning'] as const}
        labelOf={(option) => t(`filter.${option}`)}
        selected={filter.timeOfDay}
        onSelect={(timeOfDay) => onFilter({ ...filter, timeOfDay })}
      />
      <LabelledChips
        label={t('sighting.duration')}
        options={[0, 2, 4, 6] as const}
        labelOf={(value) => (value ? `≥${t('units.minutes', { value })}` : t('filter.any'))}
        selected={filter.minDurationMin}
        onSelect={(minDurationMin) => onFilter({ ...filter, minDurationMin })}
      />
      <LabelledChips
        label={t('sighting.maxHeight')}
        options={[0, 20, 40, 60] as const}
        labelOf={(degrees) => (degrees ? `≥${degrees}°` : t('filter.any'))}
        selected={filter.minMaxElevDeg}
        onSelect={(minMaxElevDeg) => onFilter({ ...filter, minMaxElevDeg })}
      />
    </Card>
  );
}

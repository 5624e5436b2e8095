import type { StationPosition } from '@sighting/core';

import type { Wording } from '../../i18n/wording';
import { coordinatesText } from './directions';

/** What a screen reader says of a map. */
export function mapDescription(wording: Wording, position: StationPosition | null): string {
  const { t } = wording;
  if (!position) return t('map.descriptionUnknown');
  return t('map.description', {
    coordinates: coordinatesText(wording, position),
    light: t(`station.${position.visibility}`),
  });
}

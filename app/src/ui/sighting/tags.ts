import { isBrief } from '@sighting/core';
import Cloud from 'lucide-react-native/icons/cloud';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Timer from 'lucide-react-native/icons/timer';

import type { Wording } from '../../i18n/wording';
import type { PlacedSighting } from '../../model/sightings/placedSighting';
import { sentenceText } from '../../model/words/sighting';
import type { TagProps } from '../Tag';

/** What is worth knowing about a sighting beyond its figures. */
export function tagsOf(
  { t }: Wording,
  sighting: PlacedSighting,
  cloudPercent: number | null,
): TagProps[] {
  return [
    sighting.isTest && { icon: FlaskConical, text: t('sighting.test') },
    isBrief(sighting) && { icon: Timer, text: t('sighting.brief') },
    cloudPercent !== null && { icon: Cloud, text: t('clouds.cover', { percent: cloudPercent }) },
    sighting.mayShift && { icon: MoveHorizontal, text: t('sighting.mayShift') },
  ].filter((tag) => tag !== false);
}

/** What a screen reader says for a sighting and its tags. */
export function spokenLabel(wording: Wording, sighting: PlacedSighting, tags: TagProps[]): string {
  return [sentenceText(wording, sighting, 'spoken'), ...tags.map(({ text }) => text)].join(', ');
}

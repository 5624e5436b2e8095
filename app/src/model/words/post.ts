import type { Post } from '@sighting/core';

import type { Wording } from '../../i18n/wording';
import { dateText, localTime } from './time';

/** "Blog · 9 Oct 2026" */
export function bylineText(
  wording: Wording,
  { kind, publishedAt }: Pick<Post, 'kind' | 'publishedAt'>,
): string {
  const date = dateText(wording, localTime(publishedAt, wording.phoneTimeZone), 'withYear');
  return `${wording.t(`resources.${kind}`)} · ${date}`;
}

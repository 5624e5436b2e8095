import type { ReactElement } from 'react';

import { youTubeEmbedUrl } from '../../model/resources/youTube';
import type { StreamPlayerProps } from '../../services/views';
import { HlsPlayer } from './HlsPlayer';
import { YouTubePlayer } from './YouTubePlayer';

export function StreamPlayer({ url, onStatus }: StreamPlayerProps): ReactElement {
  const embedUrl = youTubeEmbedUrl(url);
  return embedUrl ? (
    <YouTubePlayer url={embedUrl} onStatus={onStatus} />
  ) : (
    <HlsPlayer url={url} onStatus={onStatus} />
  );
}

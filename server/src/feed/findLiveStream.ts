import { z } from 'zod';

import { okText, withQuery } from '../http/fetchText';
import { jsonText } from '../json';
import type { Services } from '../services';
import { saveLiveStreamUrl } from './store';

const NASA_CHANNEL_ID = 'UCLA_DiR1FfKNvjuUpBHmylQ';
const MAX_REPLY_BYTES = 256 * 1024;

const searchSchema = jsonText.pipe(
  z.object({
    items: z.array(
      z.object({ id: z.object({ videoId: z.string() }), snippet: z.object({ title: z.string() }) }),
    ),
  }),
);

/** NASA's stream gets a new video id whenever it is restarted. */
export async function findLiveStream({ config, db, fetchText, log }: Services): Promise<void> {
  if (!config.youtubeApiKey) return;

  const url = withQuery(config.upstreamUrls.youtubeSearch, {
    part: 'id,snippet',
    channelId: NASA_CHANNEL_ID,
    type: 'video',
    eventType: 'live',
    key: config.youtubeApiKey,
  });
  const { items } = searchSchema.parse(okText(await fetchText(url, { maxBytes: MAX_REPLY_BYTES })));

  const stream = items.find(({ snippet }) => /international space station/i.test(snippet.title));
  if (!stream) return log.warn('NASA has no live stream of the station; the last address stays');

  const watchUrl = withQuery('https://www.youtube.com/watch', { v: stream.id.videoId });
  await saveLiveStreamUrl(db, watchUrl.href);
}

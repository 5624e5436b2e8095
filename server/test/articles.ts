import { REPLAY_START_MS } from '../../dev/fakes/recordedElements';
import { rssOf } from '../../dev/server/standIns/rss';

export function anArticle({
  title = 'A cargo ship arrives',
  publishedMs = REPLAY_START_MS,
  ...rest
}) {
  return {
    id: encodeURIComponent(title),
    title,
    publishedAt: new Date(publishedMs).toISOString(),
    originalUrl: 'https://articles.example/news',
    blocks: [{ type: 'paragraph', text: 'It brings food and experiments.' }],
    ...rest,
  };
}

/** An answer for a stand-in feed, with an article for each of the descriptions. */
export function feedOf(...descriptions) {
  return () => ({ body: rssOf(descriptions.map(anArticle)) });
}

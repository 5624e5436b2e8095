import { HOUR_MS, type Post } from '@sighting/core';

import { inTransaction } from '../database/pool';
import { okText } from '../http/fetchText';
import type { Services } from '../services';
import { parseRss } from './parseRss';
import { hasPosts, savePost } from './store';

const MAX_REPLY_BYTES = 3 * 1024 * 1024;

/** A post dated farther ahead waits for its date, or it would head the list until then. */
const FARTHEST_AHEAD_MS = HOUR_MS;

/** Reads both of NASA's feeds. One that fails keeps its posts, and does not stop the other. */
export async function importPosts(services: Services): Promise<void> {
  const { blog, articles } = services.config.upstreamUrls;
  // The blog comes first, so that a post in both feeds counts as a blog post.
  const feeds = [
    { kind: 'blog', url: blog },
    { kind: 'resource', url: articles },
  ] as const;

  for (const { kind, url } of feeds) {
    try {
      await importFeed(services, kind, url);
    } catch (err) {
      services.log.error({ err, kind }, 'A feed could not be imported');
    }
  }
}

async function importFeed(
  { db, fetchText, log, now }: Services,
  kind: Post['kind'],
  url: string,
): Promise<void> {
  const { items, faults } = parseRss(okText(await fetchText(url, { maxBytes: MAX_REPLY_BYTES })));
  if (faults.length > 0) log.warn({ kind, faults }, 'Items of a feed were left out');
  const due = items.filter((item) => Date.parse(item.publishedAt) <= now() + FARTHEST_AHEAD_MS);

  // All or none, or the rest of an interrupted first import would pass for news.
  await inTransaction(db, async (transaction) => {
    const isFirstImport = !(await hasPosts(transaction, kind));
    for (const item of due) {
      await savePost(transaction, { ...item, kind, awaitsNotice: !isFirstImport });
    }
  });
}

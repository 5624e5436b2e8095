import { DAY_MS } from '@sighting/core';

import { inTransaction } from '../database/pool';
import { takeTurn, type Ration } from '../database/turns';
import { shortened } from '../feed/plainText';
import { loadNews, markAllAnnounced } from '../feed/store';
import type { Services } from '../services';
import { queueBatches } from './batches';
import { NOTICE_LIFE_MS, type Notice } from './sender';

/** NASA has posted six times in 21 minutes. */
const NEWS_NOTICE: Ration = { name: 'news-notice', everyMs: DAY_MS };

/** Long enough for a post that just missed one notice to be the subject of the next. */
const NEWS_FOR_MS = 2 * DAY_MS;

/** With the longest title, this keeps a notice far below both services' 4,096 bytes. */
const MAX_BODY_CHARACTERS = 180;

/** Queues one notice to every phone, about the newest of the posts that came since the last. */
export async function announceNews({ db, now, pushSenders }: Services): Promise<void> {
  if (pushSenders.length === 0) return;

  // The day's turn is spent only if every batch is queued.
  await inTransaction(db, async (transaction) => {
    const post = await loadNews(transaction, now() - NEWS_FOR_MS);
    if (!post || !(await takeTurn(transaction, NEWS_NOTICE, now()))) return;

    const notice: Notice = {
      title: post.title,
      body: shortened(post.summary, MAX_BODY_CHARACTERS),
      payload: { type: 'post', postId: post.id },
      expiresAtMs: now() + NOTICE_LIFE_MS,
    };
    await markAllAnnounced(transaction);
    for (const { platform } of pushSenders) await queueBatches(transaction, platform, notice);
  });
}

import type { ContentFeed } from '@sighting/app/src/services/backend';
import { bodyUrlOf, type Article, type Post } from '@sighting/core';

import { SAMPLE_ARTICLES } from './sampleArticles';

function postOf({ id, title, publishedAt, kind, blocks }: Article): Post {
  return {
    id,
    title,
    publishedAt,
    kind,
    summary: blocks.find((block) => block.type === 'paragraph')?.text ?? '',
    imageUrl: blocks.find((block) => block.type === 'image')?.url ?? null,
    bodyUrl: bodyUrlOf(id),
  };
}

export const fakeContentFeed: ContentFeed = {
  fetchFeed: () =>
    Promise.resolve({
      posts: SAMPLE_ARTICLES.map(postOf),
      liveStreamUrl: 'https://stream.example/live.m3u8',
    }),

  fetchArticle(postId) {
    const article = SAMPLE_ARTICLES.find(({ id }) => id === postId);
    return article
      ? Promise.resolve(article)
      : Promise.reject(new Error(`No sample article ${postId}`));
  },
};

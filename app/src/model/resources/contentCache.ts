import type { Article, Feed } from '@sighting/core';

/** Android's storage takes 2 MB a value and 6 MB in all, and a character can take three bytes. */
const MAX_CHARACTERS = 500_000;
const MAX_ARTICLES = 40;

/** As many of the first items as fit into one stored value. */
function thatFit<T>(items: T[]): T[] {
  let characters = 0;
  return items.filter((item) => {
    characters += JSON.stringify(item).length;
    return characters <= MAX_CHARACTERS;
  });
}

export function feedToCache(feed: Feed): Feed {
  return { ...feed, posts: thatFit(feed.posts) };
}

/** The last one opened comes first, and the one opened longest ago makes room. */
export function withArticle(cached: Article[], opened: Article): Article[] {
  const others = cached.filter(({ id }) => id !== opened.id);
  return thatFit([...thatFit([opened]), ...others].slice(0, MAX_ARTICLES));
}

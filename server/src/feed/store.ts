import { bodyUrlOf, type Article, type Post } from '@sighting/core';

import type { Queryable } from '../database/pool';
import type { FeedItem } from './parseRss';

const FEED_POSTS = 100;

/** More than the feed lists, so that a phone's older copy of it still leads to articles. */
const KEPT_POSTS = 1000;

type Row<T> = Omit<T, 'publishedAt' | 'bodyUrl'> & { publishedAt: Date };

/** A post that is already stored takes the new text, and is not news again. */
export async function savePost(
  db: Queryable,
  post: FeedItem & { kind: Post['kind']; awaitsNotice: boolean },
): Promise<void> {
  await db.query(
    `insert into posts
       (id, kind, awaits_notice, title, published_at, summary, image_url, original_url, blocks)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     on conflict (id) do update
       set (title, published_at, summary, image_url, original_url, blocks)
         = ($4, $5, $6, $7, $8, $9)`,
    [
      post.id,
      post.kind,
      post.awaitsNotice,
      post.title,
      post.publishedAt,
      post.summary,
      post.imageUrl,
      post.originalUrl,
      JSON.stringify(post.blocks),
    ],
  );
}

export async function hasPosts(db: Queryable, kind: Post['kind']): Promise<boolean> {
  const { rows } = await db.query('select from posts where kind = $1 limit 1', [kind]);
  return rows.length > 0;
}

export async function loadNewestPosts(db: Queryable): Promise<Post[]> {
  const { rows } = await db.query<Row<Post>>(
    `select id, title, published_at as "publishedAt", summary, image_url as "imageUrl", kind
     from posts order by published_at desc, id limit $1`,
    [FEED_POSTS],
  );
  return rows.map((row) => ({
    ...row,
    publishedAt: row.publishedAt.toISOString(),
    bodyUrl: bodyUrlOf(row.id),
  }));
}

export async function loadArticle(db: Queryable, id: string): Promise<Article | null> {
  const { rows } = await db.query<Row<Article>>(
    `select id, title, published_at as "publishedAt", kind, original_url as "originalUrl", blocks
     from posts where id = $1`,
    [id],
  );
  const [row] = rows;
  return row ? { ...row, publishedAt: row.publishedAt.toISOString() } : null;
}

/** The newest post that awaits a notice, of those published after the given time. */
export async function loadNews(
  db: Queryable,
  afterMs: number,
): Promise<Pick<Post, 'id' | 'title' | 'summary'> | null> {
  const { rows } = await db.query<Pick<Post, 'id' | 'title' | 'summary'>>(
    `select id, title, summary from posts where awaits_notice and published_at > $1
     order by published_at desc, id limit 1`,
    [new Date(afterMs)],
  );
  return rows[0] ?? null;
}

export async function markAllAnnounced(db: Queryable): Promise<void> {
  await db.query('update posts set awaits_notice = false where awaits_notice');
}

export async function deleteOldPosts(db: Queryable): Promise<void> {
  await db.query(
    `delete from posts
     where id in (select id from posts order by published_at desc, id offset $1)`,
    [KEPT_POSTS],
  );
}

export async function saveLiveStreamUrl(db: Queryable, url: string): Promise<void> {
  await db.query(
    'insert into live_stream (url) values ($1) on conflict (is_only_row) do update set url = $1',
    [url],
  );
}

export async function loadLiveStreamUrl(db: Queryable): Promise<string | null> {
  const { rows } = await db.query<{ url: string }>('select url from live_stream');
  return rows[0]?.url ?? null;
}

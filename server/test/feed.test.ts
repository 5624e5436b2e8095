import { test } from 'node:test';

import { expect } from 'expect';

import { DAY_MS, feedSchema, HOUR_MS } from '@sighting/core';

import { SAMPLE_ARTICLES } from '../../dev/fakes/sampleArticles';
import { feedOf } from './articles';
import { startServer } from './testServer';

const LIVE_STREAM_URL = 'https://video.example/live.m3u8';

async function feedFrom(server) {
  return feedSchema.parse((await server.get('/v1/feed')).json());
}

async function blogTitlesFrom(server) {
  const { posts } = await feedFrom(server);
  return posts.filter(({ kind }) => kind === 'blog').map(({ title }) => title);
}

function liveStreams(titlesById) {
  const items = Object.entries(titlesById).map(([videoId, title]) => ({
    id: { videoId },
    snippet: { title },
  }));
  return () => ({ body: JSON.stringify({ items }) });
}

test('the feed lists blog posts and resources, newest first', async (t) => {
  const server = await startServer(t);
  await server.runJobs();

  expect((await feedFrom(server)).posts).toMatchObject(
    SAMPLE_ARTICLES.map(({ title, kind, publishedAt }) => ({ title, kind, publishedAt })),
  );
});

test("a post's bodyUrl leads to its article", async (t) => {
  const server = await startServer(t);
  await server.runJobs();
  const [{ id, bodyUrl }] = (await feedFrom(server)).posts;

  expect((await server.get(bodyUrl)).json()).toEqual({ ...SAMPLE_ARTICLES[0], id });
});

test('an unknown post is a 404', async (t) => {
  const server = await startServer(t);

  expect((await server.get('/v1/posts/unknown')).statusCode).toBe(404);
});

test("a phone's feed is not sent again until it has changed", async (t) => {
  const server = await startServer(t);
  await server.runJobs();
  const held = { 'if-none-match': (await server.get('/v1/feed')).headers.etag };

  await server.runJobs({ afterMs: HOUR_MS });
  expect((await server.get('/v1/feed', held)).statusCode).toBe(304);

  server.answers.blog = feedOf({ title: 'New' });
  await server.runJobs({ afterMs: HOUR_MS });
  expect((await server.get('/v1/feed', held)).statusCode).toBe(200);
});

test('a failed fetch leaves the last good feed', async (t) => {
  const server = await startServer(t);
  await server.runJobs();

  server.answers.blog = () => ({ status: 503 });
  server.answers.articles = () => ({ body: '<html>Down for repairs</html>' });
  await server.runJobs({ afterMs: HOUR_MS });

  expect((await feedFrom(server)).posts).toHaveLength(SAMPLE_ARTICLES.length);
});

test('one feed that fails does not keep out the other', async (t) => {
  const server = await startServer(t);
  server.answers.blog = () => ({ status: 503 });
  server.answers.articles = feedOf({ title: 'An article' });
  await server.runJobs();

  expect((await feedFrom(server)).posts).toMatchObject([{ title: 'An article' }]);
});

test('a post in both feeds is listed once', async (t) => {
  const server = await startServer(t);
  server.answers.blog = server.answers.articles = feedOf({ title: 'Twice' });
  await server.runJobs();

  expect((await feedFrom(server)).posts).toMatchObject([{ title: 'Twice', kind: 'blog' }]);
});

test('a corrected post replaces the first version', async (t) => {
  const server = await startServer(t);
  server.answers.blog = feedOf({ id: '7', title: 'Lunch today' });
  await server.runJobs();

  server.answers.blog = feedOf({ id: '7', title: 'Launch today' });
  await server.runJobs({ afterMs: HOUR_MS });

  expect(await blogTitlesFrom(server)).toEqual(['Launch today']);
});

test('a post dated tomorrow is not listed yet', async (t) => {
  const server = await startServer(t);
  const tomorrowMs = server.clock.nowMs + DAY_MS;
  server.answers.blog = feedOf({ title: 'Tomorrow', publishedMs: tomorrowMs }, { title: 'Today' });
  await server.runJobs();

  expect(await blogTitlesFrom(server)).toEqual(['Today']);
});

test('the feed stops at 100 posts', async (t) => {
  const server = await startServer(t);
  server.answers.blog = feedOf(...Array.from({ length: 100 }, (_, n) => ({ title: `Post ${n}` })));
  await server.runJobs();

  expect((await feedFrom(server)).posts).toHaveLength(100);
});

test('without a YouTube key, the live stream is the setting and YouTube is not asked', async (t) => {
  const server = await startServer(t, { LIVE_STREAM_URL });
  await server.runJobs();

  expect((await feedFrom(server)).liveStreamUrl).toBe(LIVE_STREAM_URL);
  expect(server.requests.youtubeSearch).toEqual([]);
});

test("with a YouTube key, the live stream is NASA's current one of the station", async (t) => {
  const server = await startServer(t, { YOUTUBE_API_KEY: 'secret' });
  server.answers.youtubeSearch = liveStreams({
    launch12345: 'A launch, live',
    station1234: 'Views from the International Space Station',
  });
  await server.runJobs();

  const query = Object.fromEntries(server.requests.youtubeSearch[0].query);
  expect(query).toMatchObject({ key: 'secret', type: 'video', eventType: 'live' });
  expect((await feedFrom(server)).liveStreamUrl).toBe(
    'https://www.youtube.com/watch?v=station1234',
  );
});

test('when YouTube refuses the key, the setting serves and the key stays out of the log', async (t) => {
  const server = await startServer(t, { LIVE_STREAM_URL, YOUTUBE_API_KEY: 'AIza-refused' });
  await server.runJobs();

  expect((await feedFrom(server)).liveStreamUrl).toBe(LIVE_STREAM_URL);
  expect(server.errorLogText()).toContain('find-live-stream');
  expect(server.logText()).not.toContain('AIza-refused');
});

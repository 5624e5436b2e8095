import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { articleSchema, bodyUrlOf, feedSchema, postIdSchema, type Feed } from '@sighting/core';

import { keepInMemory } from '../database/memoryCopy';
import { errorSchema, sendError } from '../http/errors';
import { notModifiedSchema, prepareJson, sendPreparedJson } from '../http/preparedJson';
import type { Services } from '../services';
import { loadArticle, loadLiveStreamUrl, loadNewestPosts } from './store';

const FEED_CACHING = 'public, max-age=300';

const feedRoute = {
  summary: 'The newest posts, and the address of the live stream',
  response: { 200: feedSchema, 304: notModifiedSchema },
};

const articleRoute = {
  summary: 'One post, as plain blocks',
  params: z.object({ id: postIdSchema }),
  response: { 200: articleSchema, 400: errorSchema, 404: errorSchema },
};

export async function addFeedRoutes(
  app: FastifyInstance,
  services: Pick<Services, 'config' | 'db' | 'log'>,
): Promise<void> {
  const feed = await keepInMemory(services.log, () => loadFeed(services).then(prepareJson));
  app.addHook('onClose', feed.stop);

  app.get('/v1/feed', { schema: feedRoute }, (_request, reply) =>
    sendPreparedJson(reply.header('cache-control', FEED_CACHING), feed.value),
  );

  app
    .withTypeProvider<ZodTypeProvider>()
    .get(bodyUrlOf(':id'), { schema: articleRoute }, async ({ params }, reply) => {
      const article = await loadArticle(services.db, params.id);
      if (!article) return sendError(reply, 404, 'There is no such post.');
      return reply.header('cache-control', FEED_CACHING).send(article);
    });
}

async function loadFeed({ config, db }: Pick<Services, 'config' | 'db'>): Promise<Feed> {
  // Once the key is gone, nothing keeps the stored address up to date.
  const foundUrl = config.youtubeApiKey ? await loadLiveStreamUrl(db) : null;
  return { posts: await loadNewestPosts(db), liveStreamUrl: foundUrl ?? config.liveStreamUrl };
}

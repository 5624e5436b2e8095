import { MINUTE_MS, type Article, type Feed } from '@sighting/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { feedToCache, withArticle } from '../model/resources/contentCache';
import { useServices } from '../services/ServicesContext';
import { useAppData } from './AppDataContext';
import { useIsInView } from './moment';

const FRESH_FOR_MS = 5 * MINUTE_MS;

export interface Content<T> {
  /** The newest there is, fetched or cached. */
  content: T | null;
  /** The last request failed. */
  isOffline: boolean;
  reload: () => Promise<unknown>;
}

export function useFeed(): Content<Feed> {
  const { contentFeed } = useServices();
  const store = useAppData().feed;
  const query = useQuery({
    queryKey: ['feed'],
    queryFn: async () => {
      const feed = await contentFeed.fetchFeed();
      store.setState({ feed: feedToCache(feed) });
      return feed;
    },
    enabled: useIsInView(),
    staleTime: FRESH_FOR_MS,
  });
  return contentOf(query, useStore(store).feed);
}

export function useArticle(postId: string): Content<Article> {
  const { contentFeed } = useServices();
  const store = useAppData().articles;
  const query = useQuery({
    queryKey: ['article', postId],
    queryFn: async () => {
      const article = await contentFeed.fetchArticle(postId);
      store.setState(({ articles }) => ({ articles: withArticle(articles, article) }));
      return article;
    },
    staleTime: FRESH_FOR_MS,
  });
  return contentOf(query, useStore(store).articles.find(({ id }) => id === postId) ?? null);
}

function contentOf<T>(query: UseQueryResult<T>, cached: T | null): Content<T> {
  return { content: query.data ?? cached, isOffline: query.isError, reload: () => query.refetch() };
}

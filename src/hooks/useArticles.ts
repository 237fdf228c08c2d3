import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type Article, type ArticleList, getArticle, listArticles } from '../services/generated';
import { cursorPagination } from '../services/queryClient';
import { useLocale } from './useLocale';

export function useArticles(): UseInfiniteQueryResult<InfiniteData<ArticleList>> {
  const { language } = useLocale();

  return useInfiniteQuery({
    queryKey: ['articles', language],
    queryFn: ({ pageParam, signal }) =>
      listArticles({ query: { language, cursor: pageParam }, signal }),
    ...cursorPagination,
    meta: { persist: 'always' },
  });
}

export function useArticle(articleId: string): UseQueryResult<Article> {
  return useQuery({
    queryKey: ['article', articleId],
    queryFn: ({ signal }) => getArticle({ path: { id: articleId }, signal }),
    meta: { persist: 'recent' },
  });
}

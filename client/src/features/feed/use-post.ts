import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasStatus } from '../../api/api-error';
import { queryKeys } from '../../api/query-keys';
import { useRuntime } from '../../app-shell/runtime-context';
import { copyPostToCards, removePost, type CachedPost } from './post-cache';

/** Loads a post and keeps its cached cards in step. `data` is null if the post is gone. */
export function usePost(postId: string) {
  const { api, queryClient } = useRuntime();

  async function fetchPost(): Promise<CachedPost> {
    try {
      return await api.getPost({ params: { id: postId } });
    } catch (error) {
      if (!hasStatus(error, 404)) throw error;
      removePost(queryClient, postId);
      return null;
    }
  }

  const query = useQuery({ queryKey: queryKeys.post(postId), queryFn: fetchPost, staleTime: 0 });
  // Data from an earlier visit can be older than the cards.
  const freshPost = query.isFetchedAfterMount && query.isSuccess ? query.data : null;

  useEffect(() => {
    if (freshPost) copyPostToCards(queryClient, freshPost);
  }, [queryClient, freshPost]);

  return query;
}

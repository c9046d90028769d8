import type { CommentInput, PostComment } from '@bendline/core/schemas/comment';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useRuntime } from '../../app-shell/runtime-context';
import { ignoreNotFound } from '../feed/ignore-not-found';
import { addCachedComment } from './comment-cache';

/**
 * A failed request may have reached the server. So a retry reuses its id, and an edited retry first deletes it,
 * unless the rider can already see it in `listedComments`.
 */
export function useSendComment(postId: string, listedComments: readonly PostComment[]) {
  const { api, queryClient } = useRuntime();
  const unconfirmedComment = useRef<CommentInput>(null);

  async function sendComment(text: string) {
    const previous = unconfirmedComment.current;
    const isRetry = previous?.text === text;
    if (previous && !isRetry && !listedComments.some(({ id }) => id === previous.id))
      await api.deleteComment({ params: { id: previous.id } }).catch(ignoreNotFound);

    const body = isRetry ? previous : { id: randomUUID(), text };
    unconfirmedComment.current = body;
    addCachedComment(queryClient, await api.createComment({ params: { id: postId }, body }));
    unconfirmedComment.current = null;
  }

  return useMutation({ mutationFn: sendComment }).mutateAsync;
}

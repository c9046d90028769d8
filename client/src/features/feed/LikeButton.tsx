import type { PostCard } from '@bendline/core/schemas/post';
import { useMutation } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import { hasStatus } from '../../api/api-error';
import { queryKeys } from '../../api/query-keys';
import { useRuntime } from '../../app-shell/runtime-context';
import { playHaptic } from '../../components/haptics';
import { showErrorToast } from '../../components/toast';
import { formatCount } from '../../format/measurements';
import { CountButton } from './CountButton';
import { toggleLike } from './like-toggle';
import { removePost } from './post-cache';

export function LikeButton({ post }: { post: PostCard }) {
  const { api, queryClient } = useRuntime();
  // The post id is a mutation variable because the list can recycle this component during a request.
  const { mutateAsync: sendLike } = useMutation({
    mutationFn: ({ id, isLiked }: Pick<PostCard, 'id' | 'isLiked'>) =>
      isLiked ? api.likePost({ params: { id } }) : api.unlikePost({ params: { id } }),
    onSuccess: (_result, { id }) => void queryClient.invalidateQueries({ queryKey: queryKeys.likes(id) }),
    onError(error, { id }) {
      if (hasStatus(error, 404)) removePost(queryClient, id);
    },
  });

  function handlePress() {
    playHaptic('tap');
    toggleLike(queryClient, post, (isLiked) => sendLike({ id: post.id, isLiked })).catch(showErrorToast);
  }

  return (
    <CountButton
      icon={Heart}
      label={`${post.isLiked ? 'Unlike' : 'Like'}, ${formatCount(post.likeCount, 'like')}`}
      count={post.likeCount}
      isActive={post.isLiked}
      onPress={handlePress}
    />
  );
}

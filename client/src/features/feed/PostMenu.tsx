import type { Post } from '@bendline/core/schemas/post';
import { useMutation } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { queryKeys } from '../../api/query-keys';
import { useRuntime } from '../../app-shell/runtime-context';
import { useCloseScreen } from '../../app-shell/use-close-screen';
import { ActionMenu } from '../../components/ActionMenu';
import { requestConfirmation } from '../../components/confirmation';
import { IconButton } from '../../components/IconButton';
import { showErrorToast, showToast } from '../../components/toast';
import { useViewerId } from '../auth/session-context';
import { openReportForm } from '../reports/report-target';
import { useBlockRider } from '../riders/use-block-rider';
import { ignoreNotFound } from './ignore-not-found';
import { removePost } from './post-cache';
import { buildPostLink } from './post-link';

function useDeletePost({ id, author }: Post, onDeleted: () => void) {
  const { api, queryClient } = useRuntime();
  const { mutate: sendDeletion } = useMutation({
    mutationFn: () => api.deletePost({ params: { id } }).catch(ignoreNotFound),
    onError: showErrorToast,
    onSuccess() {
      removePost(queryClient, id);
      void queryClient.invalidateQueries({ queryKey: queryKeys.riderPhotos(author.id) });
      showToast('Post deleted.');
      onDeleted();
    },
  });

  return async function deletePost() {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: 'Delete this post?',
      message: 'Its likes and comments go with it. The ride and its photos stay in your Rides.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) sendDeletion();
  };
}

/** The header buttons of Post Detail. */
export function PostMenu({ post }: { post: Post }) {
  const { share } = useRuntime().services;
  const closeScreen = useCloseScreen();
  const isOwnPost = useViewerId() === post.author.id;
  const deletePost = useDeletePost(post, closeScreen);
  const blockRider = useBlockRider();

  function sharePost() {
    const message = `A ride by ${post.author.displayName} on Bendline: ${buildPostLink(post.id)}`;
    share.shareText(message).catch(showErrorToast);
  }

  async function blockAuthor() {
    if (await blockRider(post.author)) closeScreen();
  }

  const actions = isOwnPost
    ? [{ label: 'Delete post', icon: Trash, isDestructive: true, onPress: () => void deletePost() }]
    : [
        {
          label: 'Report post',
          icon: Flag,
          onPress: () => openReportForm({ targetType: 'post', targetId: post.id }),
        },
        {
          label: `Block @${post.author.handle}`,
          icon: Ban,
          isDestructive: true,
          onPress: () => void blockAuthor(),
        },
      ];

  return (
    <>
      <IconButton icon={Share} label="Share link" onPress={sharePost} />
      <ActionMenu title="Post options" actions={actions} />
    </>
  );
}

import type { PostComment } from '@bendline/core/schemas/comment';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { useRuntime } from '../../app-shell/runtime-context';
import { ActionMenu } from '../../components/ActionMenu';
import { Avatar } from '../../components/Avatar';
import { requestConfirmation } from '../../components/confirmation';
import type { ListRowProps } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { useViewerId } from '../auth/session-context';
import { ignoreNotFound } from '../feed/ignore-not-found';
import { useRelativeTime } from '../feed/use-relative-time';
import { openReportForm } from '../reports/report-target';
import { removeCachedComment } from './comment-cache';

interface CommentRowProps {
  comment: PostComment;
  postAuthorId: string;
}

function CommentMenu({ comment, postAuthorId }: CommentRowProps) {
  const { api, queryClient } = useRuntime();
  const viewerId = useViewerId();
  const { mutate: sendDeletion } = useMutation({
    mutationFn: ({ id }: PostComment) => api.deleteComment({ params: { id } }).catch(ignoreNotFound),
    onSuccess: (_result, deletedComment) => removeCachedComment(queryClient, deletedComment),
    onError: showErrorToast,
  });

  async function deleteComment() {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: 'Delete this comment?',
      message: "It's removed for everyone. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) sendDeletion(comment);
  }

  const isOwnComment = comment.author.id === viewerId;
  const actions: ListRowProps[] = [];
  if (!isOwnComment) {
    const onPress = () => openReportForm({ targetType: 'comment', targetId: comment.id });
    actions.push({ label: 'Report comment', icon: Flag, onPress });
  }
  if (isOwnComment || postAuthorId === viewerId) {
    const onPress = () => void deleteComment();
    actions.push({ label: 'Delete comment', icon: Trash, isDestructive: true, onPress });
  }
  return <ActionMenu title="Comment options" actions={actions} />;
}

export function CommentRow({ comment, postAuthorId }: CommentRowProps) {
  const { author, text, createdAt } = comment;
  const relativeTime = useRelativeTime(createdAt);
  return (
    <View className="flex-row items-start gap-2 py-2 pl-3 pr-2">
      <Touchable
        aria-label={`Open ${author.displayName}'s profile`}
        onPress={() => router.navigate(`/rider/${author.id}`)}
        className="p-1"
      >
        <Avatar rider={author} size={36} />
      </Touchable>
      <View className="flex-1">
        <View className="flex-row items-baseline gap-2">
          <Text variant="smallStrong" numberOfLines={1} className="shrink">
            {author.displayName}
          </Text>
          <Text variant="caption" color="muted" className="shrink-0">
            {relativeTime}
          </Text>
        </View>
        <Text>{text}</Text>
      </View>
      <CommentMenu comment={comment} postAuthorId={postAuthorId} />
    </View>
  );
}

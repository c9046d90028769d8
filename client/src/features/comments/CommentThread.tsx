import type { PostComment } from '@bendline/core/schemas/comment';
import type { Post } from '@bendline/core/schemas/post';
import type { FlashListRef } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconDisc } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { CommentForm } from './CommentForm';
import { CommentRow } from './CommentRow';
import { useComments } from './use-comments';

/** Keeps the bottom of the header, with its heading, above the first comment. */
const VISIBLE_HEADER_HEIGHT = 52;

interface CommentThreadProps {
  post: Post;
  /** Scrolls with the comments. */
  header: ReactElement;
  /** Scrolls past `header` once the comments have loaded. */
  opensAtComments: boolean;
  /** Called on pull to refresh, which also refetches the comments. */
  onRefresh: () => Promise<unknown>;
}

function CommentSkeleton() {
  return (
    <SkeletonGroup className="flex-row gap-3 p-4">
      <Skeleton className="h-9 w-9 rounded-full" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-3 w-28 rounded-small" />
        <Skeleton className="h-4 w-4/5 rounded-small" />
      </View>
    </SkeletonGroup>
  );
}

function NoComments() {
  return (
    <View className="flex-row items-center gap-3 px-4 pb-6 pt-2">
      <IconDisc icon={MessageCircle} />
      <Text color="muted" className="flex-1">
        No comments yet. Be the first.
      </Text>
    </View>
  );
}

/** A post's comments, with the input fixed below them. */
export function CommentThread({ post, header, opensAtComments, onRefresh }: CommentThreadProps) {
  const query = useComments(post.id);
  const listRef = useRef<FlashListRef<PostComment>>(null);
  // A comment can be scrolled to only after it is laid out, which changes the content size.
  const pendingScrollTarget = useRef<'first' | 'last' | null>(opensAtComments ? 'first' : null);

  function scrollToPendingTarget() {
    const list = listRef.current;
    if (!list || !query.data) return;
    if (pendingScrollTarget.current === 'last') list.scrollToEnd({ animated: true });
    if (pendingScrollTarget.current === 'first')
      list.scrollToOffset({ offset: list.getFirstItemOffset() - VISIBLE_HEADER_HEIGHT, animated: true });
    pendingScrollTarget.current = null;
  }

  return (
    <>
      <PagedList
        ref={listRef}
        testID="comments"
        query={query}
        keyExtractor={(comment) => comment.id}
        renderItem={({ item }) => <CommentRow comment={item} postAuthorId={post.author.id} />}
        keyboardDismissMode="on-drag"
        onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
        onContentSizeChange={scrollToPendingTarget}
        ListHeaderComponent={header}
        skeleton={<CommentSkeleton />}
        emptyState={<NoComments />}
      />
      <CommentForm
        postId={post.id}
        listedComments={query.data ?? []}
        onSent={() => {
          pendingScrollTarget.current = 'last';
        }}
      />
    </>
  );
}

import type { Page } from '@bendline/core/schemas/common';
import type { FeedScope, PostCard as PostCardData } from '@bendline/core/schemas/post';
import type { FlashListRef } from '@shopify/flash-list';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import Users from 'lucide-react-native/icons/users';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { queryKeys } from '../../api/query-keys';
import { useRuntime } from '../../app-shell/runtime-context';
import { useTabPress } from '../../app-shell/use-tab-press';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SkeletonGroup } from '../../components/Skeleton';
import { createFeedQueryOptions, refreshFeed } from './feed-query';
import { FeedStatusBanner } from './FeedStatusBanner';
import { PendingPosts } from './PendingPosts';
import { PostCard, PostCardSkeleton } from './PostCard';

const EMPTY_STATES = {
  community: {
    icon: Route,
    title: 'No rides posted yet',
    message: 'Record a ride and be the first to share a road.',
    action: { label: 'Record a ride', onPress: () => router.navigate('/record') },
  },
  friends: {
    icon: Users,
    title: 'Follow riders to see their rides',
    message: 'Their newest posts appear here.',
    action: { label: 'Discover riders', onPress: () => router.navigate('/discover') },
  },
};

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: 16, paddingTop: 16 } });

function flattenPosts({ pages }: InfiniteData<Page<PostCardData>>) {
  return pages.flatMap((page) => page.items);
}

/** The list anchors its scroll position to the first visible key. A constant first key keeps new posts in view at the top. */
function getPostKey(post: PostCardData, index: number) {
  return index === 0 ? 'newest' : post.id;
}

function renderPost({ item }: { item: PostCardData }) {
  return (
    <View className="pb-4">
      <PostCard post={item} />
    </View>
  );
}

/** An unselected list stays mounted and laid out, so it keeps its scroll position. */
export function FeedList({ scope, isSelected }: { scope: FeedScope; isSelected: boolean }) {
  const { api, queryClient } = useRuntime();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<PostCardData>>(null);
  const query = useInfiniteQuery({ ...createFeedQueryOptions(api, scope), select: flattenPosts });

  function refreshList() {
    void queryClient.invalidateQueries({ queryKey: queryKeys.activityStatus });
    return refreshFeed(queryClient, api, scope);
  }

  useTabPress(() => {
    if (!isSelected || !navigation.isFocused()) return;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    void refreshList();
  });

  return (
    <View
      aria-hidden={!isSelected}
      collapsable={false}
      className={`absolute inset-0 ${isSelected ? '' : 'pointer-events-none invisible'}`}
    >
      <FeedStatusBanner query={query} onRetry={() => void refreshList()} />
      <PagedList
        ref={listRef}
        testID={`feed-${scope}`}
        query={query}
        keyExtractor={getPostKey}
        getItemType={(post) => (post.photoUrl === null ? 'route' : 'photo')}
        renderItem={renderPost}
        onRefresh={refreshList}
        scrollEnabled={!query.isPending}
        // iOS ignores a tap on the status bar if more than one scroll view has scrollsToTop.
        scrollsToTop={isSelected}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<PendingPosts publishedPosts={query.data} />}
        emptyState={<EmptyState {...EMPTY_STATES[scope]} />}
        skeleton={
          <SkeletonGroup className="gap-4">
            <PostCardSkeleton />
            <PostCardSkeleton />
          </SkeletonGroup>
        }
      />
    </View>
  );
}

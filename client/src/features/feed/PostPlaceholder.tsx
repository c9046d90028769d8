import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { getErrorMessage } from '../../api/api-error';
import { navigateBack } from '../../app-shell/navigation';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScreenScrollView } from '../../components/Screen';
import { SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { findCachedCard, type CachedPost } from './post-cache';
import { PostAuthor } from './PostAuthor';
import { PostCardSkeleton } from './PostCard';
import { PostMedia } from './PostMedia';
import { PostStats } from './PostStats';

interface PostPlaceholderProps {
  postId: string;
  query: UseQueryResult<CachedPost>;
}

/** Falls back to the post's cached card, so a post in the offline feed can still be read. */
function PostLoadError({ postId, query }: PostPlaceholderProps) {
  const card = findCachedCard(useQueryClient(), postId);
  const retryLoad = () => void query.refetch();
  if (!card) return <ErrorState error={query.error} onRetry={retryLoad} />;

  return (
    <ScreenScrollView>
      <Banner
        tone="warning"
        title="The map and comments didn't load"
        message={getErrorMessage(query.error)}
        action={{ label: 'Retry', onPress: retryLoad }}
      />
      <PostAuthor post={card} />
      {card.caption !== '' && <Text selectable>{card.caption}</Text>}
      <PostMedia {...card} />
      <PostStats stats={card} isLarge />
    </ScreenScrollView>
  );
}

/** Post Detail for a post that is loading, failed to load or is gone. */
export function PostPlaceholder({ postId, query }: PostPlaceholderProps) {
  if (query.isFetching) {
    return (
      <SkeletonGroup className="p-4">
        <PostCardSkeleton />
      </SkeletonGroup>
    );
  }
  if (query.data !== null) return <PostLoadError postId={postId} query={query} />;
  return (
    <EmptyState
      icon={MapPinOff}
      title="This post isn't available"
      message="It was deleted, or it's only for the rider's followers."
      action={{ label: 'Go back', onPress: navigateBack }}
    />
  );
}

import type { PostCard } from '@bendline/core/schemas/post';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { getErrorMessage } from '../../api/api-error';
import { navigateBack } from '../../app-shell/navigation';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Photo } from '../../components/Photo';
import { RouteCardSkeleton } from '../../components/route/RouteCardSkeleton';
import { RoutePicture } from '../../components/route/RoutePicture';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { findCachedCard, type CachedPost } from './post-cache';
import { PostAuthorSkeleton } from './PostAuthor';
import { PostOverview } from './PostOverview';

type PostQuery = UseQueryResult<CachedPost>;

/** What the feed already holds of a post, so that it opens at once and can be read offline. */
function CachedPostContent({ card, query }: { card: PostCard; query: PostQuery }) {
  return (
    <>
      <ScreenScrollView>
        <PostOverview post={card} map={<RoutePicture {...card} />}>
          {query.isFetching && card.thumbnailRoute.length > 0 && (
            <SkeletonGroup>
              <Skeleton className="h-[52px] rounded-control" />
            </SkeletonGroup>
          )}
        </PostOverview>
        {card.photoUrl !== null && (
          <Photo url={card.photoUrl} size="card" className="aspect-[3/2] w-full rounded-panel bg-border" />
        )}
      </ScreenScrollView>
      {query.isError && !query.isFetching && (
        <ScreenFooter>
          <Banner
            tone="warning"
            title="The map and comments didn't load"
            message={getErrorMessage(query.error)}
            action={{ label: 'Retry', onPress: () => void query.refetch() }}
          />
        </ScreenFooter>
      )}
    </>
  );
}

/** Post Detail for a post that is loading, failed to load or is gone. */
export function PostPlaceholder({ postId, query }: { postId: string; query: PostQuery }) {
  const card = findCachedCard(useQueryClient(), postId);

  if (query.data === null && !query.isFetching) {
    return (
      <EmptyState
        icon={MapPinOff}
        title="This post isn't available"
        message="It was deleted, or it's only for the rider's followers."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    );
  }
  if (card) return <CachedPostContent card={card} query={query} />;
  if (!query.isFetching) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <SkeletonGroup className="gap-4 p-4">
      <PostAuthorSkeleton />
      <Skeleton className="my-1 h-4 w-3/4 rounded-small" />
      <RouteCardSkeleton mapClassName="h-72" />
    </SkeletonGroup>
  );
}

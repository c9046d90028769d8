import { randomUUID } from 'node:crypto';
import type { Page } from '@bendline/core/schemas/common';
import { postCardSchema, type Post, type PostCard } from '@bendline/core/schemas/post';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

/** A post by a new rider, built without a server. */
export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    id: randomUUID(),
    author: { id: randomUUID(), handle: 'mara', displayName: 'Mara', avatarUrl: null },
    createdAt: '2026-06-06T08:00:00.000Z',
    caption: '',
    visibility: 'public',
    bikeName: null,
    photoUrl: null,
    photoCount: 0,
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    thumbnailRoute: [],
    distanceM: 1000,
    movingSeconds: 100,
    bends: { count: 0, rating: 'straight' },
    route: [],
    hideEnds: true,
    photos: [],
    ...overrides,
  };
}

/** Each page's cursor is its index. The last page also has a next cursor. */
export function setCachedPages(queryClient: QueryClient, queryKey: QueryKey, pages: Post[][]) {
  queryClient.setQueryData(queryKey, {
    pages: pages.map((posts, index) => ({
      items: posts.map((post) => postCardSchema.parse(post)),
      nextCursor: String(index + 1),
    })),
    pageParams: pages.map((_posts, index) => (index === 0 ? null : String(index))),
  });
}

export function getCachedCards(queryClient: QueryClient, queryKey: QueryKey): PostCard[] {
  const data = queryClient.getQueryData<InfiniteData<Page<PostCard>>>(queryKey);
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function getCachedIds(queryClient: QueryClient, queryKey: QueryKey): string[] {
  return getCachedCards(queryClient, queryKey).map((card) => card.id);
}

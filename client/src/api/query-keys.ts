import type { FeedScope } from '@bendline/core/schemas/post';

/** Every query key. Queries that cache the same item type share a prefix, so one call updates them all. */
export const queryKeys = {
  account: ['account'],
  bikes: (userId: string) => ['bikes', userId],

  profiles: ['profiles'],
  profile: (userId: string) => ['profiles', userId],

  riderLists: ['riderLists'],
  riderSearch: (text: string) => ['riderLists', 'search', text],
  followers: (userId: string) => ['riderLists', 'followers', userId],
  following: (userId: string) => ['riderLists', 'following', userId],
  likes: (postId: string) => ['riderLists', 'likes', postId],
  blocks: ['blocks'],

  postLists: ['postLists'],
  feed: (scope: FeedScope) => ['postLists', 'feed', scope],
  riderPosts: (userId: string) => ['postLists', 'rider', userId],
  posts: ['posts'],
  post: (postId: string) => ['posts', postId],
  postPreview: (rideId: string, hideEnds: boolean) => ['postPreview', rideId, hideEnds],
  riderPhotos: (userId: string) => ['riderPhotos', userId],
  comments: (postId: string) => ['comments', postId],

  activity: ['activity', 'list'],
  activityStatus: ['activity', 'status'],

  rides: ['rides'],
  ride: (rideId: string) => ['rides', 'detail', rideId],
  importedRides: ['rides', 'imported'],
  importedRide: (startedAtMs: number, distanceM: number) => ['rides', 'imported', startedAtMs, distanceM],
} as const;

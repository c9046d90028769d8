import { queryKeys } from '../../api/query-keys';

/** Queries on the ride store. `queryKeys.ride(rideId)` is the prefix of those that a change to the ride makes stale. */
export const rideQueryKeys = {
  listItem: (rideId: string) => [...queryKeys.ride(rideId), 'listItem'],
  listRefresh: (listId: string) => [...queryKeys.rides, 'listRefresh', listId],
  download: (rideId: string) => [...queryKeys.rides, 'download', rideId],
  localPhotos: (photoIds: string[]) => [...queryKeys.rides, 'localPhotos', photoIds],
  uploadQueue: [...queryKeys.rides, 'uploadQueue'],
  unsentRides: [...queryKeys.rides, 'uploadQueue', 'rides'],
  queuedPosts: [...queryKeys.rides, 'uploadQueue', 'posts'],
};

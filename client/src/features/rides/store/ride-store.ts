import type { PostInput } from '@bendline/core/schemas/post';
import type { RideUpdate } from '@bendline/core/schemas/ride';
import type { Queryable } from '../../../db/local-database';
import { deleteAccountJobs, listPostJobs, listUnsentRides } from '../../sync/upload-jobs-db';
import type { FinishedRide, LocalPhoto } from '../finished-ride';
import { listPhotos } from './ride-photos-db';
import type { RideStorage } from './ride-storage';
import { findTrack, markTrackAccessed } from './ride-tracks-db';
import * as writes from './ride-writes';
import {
  deleteSyncedRides,
  findRide,
  listRides,
  listRidesById,
  type RideFilter,
  type TimeRange,
} from './rides-db';

type PhotoMetadata = Omit<LocalPhoto, 'fileName'>;

export interface DisplayPhoto extends PhotoMetadata {
  /** An API path or the URI of a local file; `Photo` accepts both. */
  url: string;
}

export type RideStore = ReturnType<typeof createRideStore>;

/** The rides on this phone. No method uses the network: each change is stored with its upload job. */
export function createRideStore(storage: RideStorage) {
  const { database, files, photoFiles } = storage;

  async function writeRide<Result>(rideId: string, operation: (transaction: Queryable) => Promise<Result>) {
    const result = await storage.changeRide(rideId, operation);
    await photoFiles.deleteUnreferencedFiles();
    return result;
  }

  return {
    watchChanges: storage.watchChanges,

    /** Takes ownership of the photo files. Resolves to false, and changes nothing, if `ride.id` is already stored. */
    saveRide: (accountId: string, ride: FinishedRide) =>
      writeRide(ride.id, (db) => writes.saveRide(db, accountId, ride)),

    updateRide: (accountId: string, rideId: string, changes: RideUpdate) =>
      writeRide(rideId, (db) => writes.updateRide(db, { accountId, rideId }, changes)),

    deleteRide: (accountId: string, rideId: string) =>
      writeRide(rideId, (db) => writes.deleteRide(db, { accountId, rideId })),

    /** Copies `sourceUri`. Resolves to false if the ride is deleted or at its photo limit. */
    addPhoto(accountId: string, rideId: string, sourceUri: string, metadata: PhotoMetadata) {
      const photo = { ...metadata, fileName: `ride-photo-${metadata.id}.jpg` };
      const insertPhoto = () =>
        storage.changeRide(rideId, (db) => writes.addPhoto(db, { accountId, rideId }, photo));
      return photoFiles
        .importFile(sourceUri, photo.fileName, insertPhoto)
        .finally(photoFiles.deleteUnreferencedFiles);
    },

    deletePhoto: (accountId: string, rideId: string, photoId: string) =>
      writeRide(rideId, (db) => writes.deletePhoto(db, { accountId, rideId }, photoId)),

    /** The post is published after its ride and photos. Idempotent on `post.id`. */
    queuePost: (accountId: string, post: PostInput) =>
      writeRide(post.rideId, (db) => writes.queuePost(db, accountId, post)),

    /** Also deletes the post from the server, in case it has already arrived there. */
    cancelPost: (accountId: string, { id, rideId }: Pick<PostInput, 'id' | 'rideId'>) =>
      writeRide(rideId, (db) => writes.cancelPost(db, { accountId, rideId }, id)),

    /** For sign-out: keeps only the rides that have something left to upload. */
    deleteSyncedRides: (accountId: string) => deleteSyncedRides(database, accountId),

    async deleteAccountData(accountId: string) {
      await database.runTransaction(async (db) => {
        await deleteAccountJobs(db, accountId);
        await deleteSyncedRides(db, accountId);
      });
      await photoFiles.deleteUnreferencedFiles();
    },

    findRide: (accountId: string, rideId: string) => findRide(database, { accountId, rideId }),
    listRides: (filter: RideFilter, range: TimeRange, limit?: number) =>
      listRides(database, filter, range, limit),
    listRidesById: (accountId: string, rideIds: readonly string[]) =>
      listRidesById(database, accountId, rideIds),
    listUnsentRides: (accountId: string) => listUnsentRides(database, accountId),
    countUnsentRides: async (accountId: string) => (await listUnsentRides(database, accountId)).length,
    listQueuedPosts: (accountId: string) => listPostJobs(database, accountId),

    /** Null if the track is not cached. */
    async findTrack(accountId: string, rideId: string) {
      // The access time only orders eviction, so a full disk must not prevent the read.
      await Promise.allSettled([markTrackAccessed(database, { accountId, rideId })]);
      return findTrack(database, { accountId, rideId });
    },

    async listPhotos(accountId: string, rideId: string): Promise<DisplayPhoto[]> {
      const photos = await listPhotos(database, { accountId, rideId });
      return Promise.all(
        photos.map(async (photo) => ({
          ...photo,
          url: photo.fileName === null ? photo.url : await files.getFileUri(photo.fileName),
        })),
      );
    },
  };
}

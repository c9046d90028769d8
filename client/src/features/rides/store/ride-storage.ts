import type { LocalDatabase, Queryable } from '../../../db/local-database';
import type { CrashReporter } from '../../../services/crash-reporter';
import type { FileService } from '../../../services/files';
import type { Unsubscribe } from '../../../services/subscription';
import { createPhotoFiles } from './photo-files';

type ChangeListener = (rideIds: readonly string[]) => void;

export type RideStorage = ReturnType<typeof createRideStorage>;

/** The write path that the ride store, the upload queue and the downloader share. */
export function createRideStorage(database: LocalDatabase, files: FileService, crashReporter: CrashReporter) {
  const listeners = new Set<ChangeListener>();
  const revisionsByRideId = new Map<string, number>();
  let latestRevision = 0;

  function notifyListeners(rideIds: readonly string[]) {
    if (rideIds.length > 0) listeners.forEach((listener) => listener(rideIds));
  }

  return {
    database,
    files,
    photoFiles: createPhotoFiles(database, files, crashReporter),
    notifyListeners,

    watchChanges: (listener: ChangeListener): Unsubscribe => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Runs a change that originates on this phone in a transaction, then notifies the listeners. */
    async changeRide<Result>(rideId: string, operation: (transaction: Queryable) => Promise<Result>) {
      const result = await database.runTransaction((transaction) => {
        latestRevision += 1;
        revisionsByRideId.set(rideId, latestRevision);
        return operation(transaction);
      });
      notifyListeners([rideId]);
      return result;
    },

    /** Returns a predicate that tells whether `changeRide` has run for a ride since this call. */
    trackChanges() {
      const startRevision = latestRevision;
      return (rideId: string) => (revisionsByRideId.get(rideId) ?? 0) > startRevision;
    },
  };
}

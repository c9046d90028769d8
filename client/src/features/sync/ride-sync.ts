import type { LocalDatabase } from '../../db/local-database';
import type { Services } from '../../services/services';
import type { SystemService } from '../../services/system';
import { createRideStorage } from '../rides/store/ride-storage';
import { createRideStore } from '../rides/store/ride-store';
import { createRideDownloader } from './ride-downloader';
import { createUploadQueue, type UploadQueueOptions } from './upload-queue';

interface RideSyncOptions extends UploadQueueOptions, Pick<Services, 'files' | 'network'> {
  database: LocalDatabase;
  system: Pick<SystemService, 'watchForeground'>;
  /** Calls `listener` after each change of `getSession()`, including the restore at launch. */
  watchSession: (listener: () => void) => void;
}

/** Builds the ride store, the upload queue and the downloader, and subscribes them to the phone's events. */
export function createRideSync(options: RideSyncOptions) {
  const { database, files, network, system, crashReporter, getSession, watchSession } = options;
  const storage = createRideStorage(database, files, crashReporter);
  const rideStore = createRideStore(storage);
  const uploadQueue = createUploadQueue(storage, options);

  network.watchConnectivity(uploadQueue.setOnline);
  system.watchForeground((isInForeground) => {
    if (isInForeground) void uploadQueue.retryJobs();
  });

  let accountId = getSession()?.userId;
  watchSession(() => {
    const previousAccountId = accountId;
    accountId = getSession()?.userId;
    if (previousAccountId && previousAccountId !== accountId) {
      rideStore
        .deleteSyncedRides(previousAccountId)
        .catch((error: unknown) => crashReporter.reportError(error, 'delete-synced-rides'));
    }
    void uploadQueue.retryJobs();
  });

  return {
    rideStore,
    uploadQueue,
    photoFiles: storage.photoFiles,
    rideDownloader: createRideDownloader(storage, options),
  };
}

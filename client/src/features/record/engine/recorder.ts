import { createRideStatus, type RideEvent } from '@bendline/core/track/ride-state';
import type { StoreApi } from 'zustand/vanilla';
import { startRecorderLifecycle } from './recorder-lifecycle';
import { createRecorderRuntime } from './recorder-runtime';
import type { RecorderActions, RecorderDependencies, RecorderState } from './recorder-types';
import type { Recording } from './recording';
import { createRecordingPhotos } from './recording-photos';

export interface Recorder extends RecorderActions {
  store: StoreApi<RecorderState>;
}

/** Create one at start-up, outside React: background fixes can arrive with no screen mounted. */
export function createRecorder(dependencies: RecorderDependencies): Recorder {
  const { system, photoFiles, createId } = dependencies;
  const runtime = createRecorderRuntime(dependencies);
  const { repository, gpsMonitor, getAccountId, runUpdate } = runtime;
  const photos = createRecordingPhotos(dependencies);
  // A 401 can sign the rider out while the camera is open.
  let cameraAccountId: string | undefined;
  startRecorderLifecycle(dependencies, runtime, (recording) => photos.recoverCameraPhoto(recording));

  /** Resolves to undefined if the account has no unsaved ride. */
  function updateRecording<Result>(
    update: (recording: Recording) => Result | Promise<Result>,
    accountId = getAccountId(),
  ): Promise<Result | undefined> {
    return runUpdate(() => {
      const recording = repository.findByAccount(accountId);
      return recording && update(recording);
    });
  }

  function addRecording(bikeId: string | null) {
    const accountId = getAccountId();
    if (!accountId || repository.findByAccount(accountId)) return;
    const status = createRideStatus(system.getCurrentTimeMs());
    repository.addRecording({
      accountId,
      ride: { id: createId(), status, needsRecovery: false, bikeId, draft: null, photos: [] },
      segmentStartsMs: [status.startedAtMs],
      pendingPhotoTag: null,
    });
  }

  function applyEvent(event: RideEvent) {
    return updateRecording((recording) => recording.applyEvent(event, system.getCurrentTimeMs()));
  }

  async function preparePhoto(): Promise<boolean> {
    cameraAccountId = getAccountId();
    const position = gpsMonitor.getAccuratePosition();
    return (await updateRecording((recording) => photos.preparePhoto(recording, position))) ?? false;
  }

  /** For an update that removes photos. Their files are deleted only after the update is stored. */
  async function updateAndDeleteFiles(
    update: (recording: Recording) => void | Promise<void>,
    accountId?: string,
  ) {
    await updateRecording(update, accountId);
    await photoFiles.deleteUnreferencedFiles();
  }

  function discardRide(accountId?: string) {
    return updateAndDeleteFiles((recording) => repository.removeRecording(recording), accountId);
  }

  async function completeRecording(recording: Recording) {
    if (recording.ride.status.state === 'finished') await repository.removeRecording(recording);
  }

  return {
    store: runtime.store,
    startPreview: runtime.startPreview,
    subscribeToFixes: runtime.subscribeToFixes,

    startRide: (bikeId) => runUpdate(() => addRecording(bikeId)),
    pauseRide: () => applyEvent('pause'),
    resumeRide: () => applyEvent('resume'),
    finishRide: () => applyEvent('finish'),
    discardRide: () => discardRide(),
    setBike: (bikeId) => updateRecording((recording) => recording.updateRide({ bikeId })),
    saveDraft: (draft) => updateRecording((recording) => recording.updateRide({ draft })),

    preparePhoto,
    addCameraPhoto: (image) =>
      updateRecording((recording) => photos.addCameraPhoto(recording, image), cameraAccountId),
    addLibraryPhotos: (images) => updateRecording((recording) => photos.addLibraryPhotos(recording, images)),
    removePhoto: (photoId) => updateAndDeleteFiles((recording) => photos.removePhoto(recording, photoId)),

    loadFinishedRide: async () => (await updateRecording((recording) => recording.toFinishedRide())) ?? null,
    completeRide: () => updateAndDeleteFiles(completeRecording),
    deleteAccountData: discardRide,
  };
}

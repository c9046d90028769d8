import type { Coordinate } from '@bendline/core/geo/coordinate';
import { LIMITS } from '@bendline/core/limits';
import { findPositionAtTime } from '@bendline/core/track/position-at-time';
import type { PickedImage } from '../../../services/image-picker';
import type { RecorderDependencies } from './recorder-types';
import type { Recording } from './recording';
import { upsertRecording, type PhotoTag } from './recording-db';

function createPhotoTag(position: Coordinate | null, takenAtMs: number): PhotoTag {
  return { lat: position?.lat ?? null, lng: position?.lng ?? null, takenAtMs };
}

function hasPhotoCapacity(recording: Recording): boolean {
  return recording.ride.photos.length < LIMITS.photosPerRide;
}

export function createRecordingPhotos({
  database,
  photoFiles,
  imagePicker,
  system,
  createId,
}: RecorderDependencies) {
  async function addPhoto(recording: Recording, { uri, width, height }: PickedImage, tag: PhotoTag) {
    if (!hasPhotoCapacity(recording)) return;
    const id = createId();
    const fileName = `${id}.jpg`;
    const photos = [...recording.ride.photos, { id, fileName, width, height, ...tag }];
    await photoFiles.importFile(uri, fileName, async () => {
      // Stored first: a file that only memory refers to counts as unreferenced.
      await upsertRecording(database, { ...recording.details, ride: { ...recording.ride, photos } });
      recording.updateRide({ photos });
    });
  }

  async function addCameraPhoto(recording: Recording, image: PickedImage | undefined) {
    const tag = recording.details.pendingPhotoTag ?? createPhotoTag(null, system.getCurrentTimeMs());
    recording.updateDetails({ pendingPhotoTag: null });
    if (image) await addPhoto(recording, image, tag);
  }

  return {
    addCameraPhoto,

    preparePhoto(recording: Recording, position: Coordinate | null): boolean {
      if (!hasPhotoCapacity(recording)) return false;
      recording.updateDetails({ pendingPhotoTag: createPhotoTag(position, system.getCurrentTimeMs()) });
      return true;
    },

    /** Collects the shot if Android ended the app's activity while the camera was open. */
    async recoverCameraPhoto(recording: Recording) {
      const image = recording.details.pendingPhotoTag && (await imagePicker.recoverPendingPhoto());
      if (image) await addCameraPhoto(recording, image);
    },

    async addLibraryPhotos(recording: Recording, images: readonly PickedImage[]) {
      for (const image of images) {
        const { takenAtMs } = image;
        const position = takenAtMs === null ? null : findPositionAtTime(recording.track.segments, takenAtMs);
        await addPhoto(recording, image, createPhotoTag(position, takenAtMs ?? system.getCurrentTimeMs()));
      }
    },

    removePhoto(recording: Recording, photoId: string) {
      recording.updateRide({ photos: recording.ride.photos.filter(({ id }) => id !== photoId) });
    },
  };
}

import type { Coordinate } from '@bendline/core/geo/coordinate';
import type { RideStatus } from '@bendline/core/track/ride-state';
import type { Fix, TrackStats } from '@bendline/core/track/types';
import type { LocalDatabase } from '../../../db/local-database';
import type { PickedImage } from '../../../services/image-picker';
import type { Services } from '../../../services/services';
import type { Unsubscribe } from '../../../services/subscription';
import type { FinishedRide, LocalPhoto } from '../../rides/finished-ride';
import type { PhotoFiles } from '../../rides/store/photo-files';

export interface RecorderDependencies extends Pick<
  Services,
  'location' | 'system' | 'imagePicker' | 'crashReporter'
> {
  database: LocalDatabase;
  photoFiles: PhotoFiles;
  createId: () => string;
  sessionState: {
    getState: () => { session: { userId: string } | null };
    subscribe: (listener: () => void) => Unsubscribe;
  };
}

/** `waiting`: no fix yet. `weak`: fixes are too inaccurate to record. `lost`: fixes have stopped. */
export type GpsSignal = 'waiting' | 'good' | 'weak' | 'lost';

/** A piece of the live line. A chunk that has not changed is the same object, so cache by identity. */
export interface LineChunk {
  id: string;
  coordinates: readonly Coordinate[];
}

/** What the rider has typed in Ride Summary. */
export interface SummaryDraft {
  title: string;
  note: string;
}

/** A ride that is not saved yet. The object changes on actions, not on each fix. */
export interface ActiveRide {
  id: string;
  /** For the timer: `computeElapsedSeconds(ride.status, system.getCurrentTimeMs())`. */
  status: RideStatus;
  /**
   * Recording was interrupted (the app was launched over 30 s after the last fix, or another account
   * signed in), so the ride was paused at its last fix. Offer Resume or Finish; either clears this.
   */
  needsRecovery: boolean;
  bikeId: string | null;
  /** Null until `saveDraft` is called. */
  draft: SummaryDraft | null;
  photos: LocalPhoto[];
}

export interface RecorderState {
  /** False until stored recordings have been read. */
  isLoaded: boolean;
  /** The signed-in account's unsaved ride. State `finished` means that Ride Summary should be open. */
  ride: ActiveRide | null;
  /** All zero without a ride. */
  stats: TrackStats;
  /** Draw each chunk as its own line. While recording, the last one ends at `position`. */
  liveLine: readonly LineChunk[];
  /** The last known position; null before the first fix. */
  position: Coordinate | null;
  /** Held below 2 m/s; null until the rider has moved. */
  headingDeg: number | null;
  /** Null before the first fix and after 5 s without an accurate one. */
  speedMps: number | null;
  signal: GpsSignal;
  /** The ride cannot be written, probably to a full disk. It waits in memory and writes are retried. */
  hasWriteFailure: boolean;
  /** The ride is recording without background updates, so it is tracked only while the app is open. */
  isForegroundOnly: boolean;
}

/**
 * Actions run one at a time and resolve after `store` shows their result. One that the ride's state
 * does not allow does nothing, so a double tap is harmless. The recorder never requests a permission.
 */
export interface RecorderActions {
  /**
   * Keeps position, heading, speed and signal live while no ride is recording. Call it while the map
   * is focused, and again once foreground permission is granted.
   */
  startPreview: () => Unsubscribe;
  /** Calls `listener` with each accurate, plausible fix, carrying the displayed speed and held heading. */
  subscribeToFixes: (listener: (fix: Fix) => void) => Unsubscribe;

  /** Request location permissions first. Rejects if the database cannot be read. */
  startRide: (bikeId: string | null) => Promise<void>;
  pauseRide: () => Promise<void>;
  /** Starts a new segment. Check location permissions first. */
  resumeRide: () => Promise<void>;
  finishRide: () => Promise<void>;
  /** Deletes the ride, in any state, with its photo files. */
  discardRide: () => Promise<void>;
  setBike: (bikeId: string | null) => Promise<void>;
  saveDraft: (draft: SummaryDraft) => Promise<void>;

  /**
   * Call before opening the camera: stores the position and time, so that the shot is recovered if
   * Android ends the app. Resolves to false if the ride has 30 photos; do not open the camera then.
   */
  preparePhoto: () => Promise<boolean>;
  /** Call after the camera closes, with undefined if it gave no image. Rejects if the copy fails. */
  addCameraPhoto: (image: PickedImage | undefined) => Promise<void>;
  /** Pins each image by its time on the track and ignores those past 30. Rejects if a copy fails. */
  addLibraryPhotos: (images: readonly PickedImage[]) => Promise<void>;
  removePhoto: (photoId: string) => Promise<void>;

  /** Null unless the ride is finished. Title and note are the draft's: '' and null without one. */
  loadFinishedRide: () => Promise<FinishedRide | null>;
  /** Deletes the recording. Call after the ride store has saved the finished ride. */
  completeRide: () => Promise<void>;
  deleteAccountData: (accountId: string) => Promise<void>;
}

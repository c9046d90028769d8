import type { RecorderDependencies } from './recorder-types';
import { Recording } from './recording';
import {
  deleteRecording,
  deleteSavedRecordings,
  selectRecordings,
  type RecordingDetails,
} from './recording-db';

/** The unsaved rides on this phone: at most one per account, and at most one of them recording. */
export function createRecordingRepository({ database, crashReporter }: RecorderDependencies) {
  let recordings: Recording[] = [];
  let isLoaded = false;
  let hasWriteFailure = false;

  return {
    hasWriteFailure: () => hasWriteFailure,
    findByAccount: (accountId: string | undefined) =>
      recordings.find((recording) => recording.details.accountId === accountId),
    findTracked: () => recordings.find((recording) => recording.isRecording),

    /** Does nothing once it has succeeded. */
    async loadRecordings() {
      if (isLoaded) return;
      await deleteSavedRecordings(database);
      const stored = await selectRecordings(database);
      recordings = await Promise.all(stored.map((details) => Recording.restore(database, details)));
      isLoaded = true;
    },

    addRecording(details: RecordingDetails) {
      recordings.push(new Recording(details));
    },

    async removeRecording(recording: Recording) {
      await deleteRecording(database, recording.details.accountId);
      recordings = recordings.filter((other) => other !== recording);
    },

    /** Never rejects. A run of failures is reported once. */
    async writeChanges() {
      try {
        for (const recording of recordings) await recording.writeChanges(database);
        hasWriteFailure = false;
      } catch (error) {
        if (!hasWriteFailure) crashReporter.reportError(error, 'write-recording');
        hasWriteFailure = true;
      }
    },
  };
}

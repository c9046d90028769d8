import { Mutex } from 'async-mutex';
import type { Queryable } from '../../../db/local-database';
import type { CrashReporter } from '../../../services/crash-reporter';
import type { FileService } from '../../../services/files';

/** Schedules the file for deletion once no saved or unsaved ride refers to it. */
export async function registerFile(db: Queryable, fileName: string) {
  await db.query('INSERT INTO ride_files (name) VALUES (?) ON CONFLICT DO NOTHING', [fileName]);
}

function listUnreferencedFiles(db: Queryable) {
  return db.query<{ name: string }>(
    `SELECT name FROM ride_files
     WHERE NOT EXISTS (SELECT 1 FROM ride_photos WHERE file_name = name)
       AND name NOT IN (SELECT value ->> 'fileName' FROM recordings, json_each(details_json, '$.ride.photos'))`,
  );
}

export type PhotoFiles = ReturnType<typeof createPhotoFiles>;

/**
 * Owns the photo files of the recorder and the ride store, which must share one instance. A file is
 * registered before it is written and unregistered after it is deleted, so a crash orphans none.
 */
export function createPhotoFiles(database: Queryable, files: FileService, crashReporter: CrashReporter) {
  const mutex = new Mutex();

  async function deleteUnreferencedFiles() {
    for (const { name } of await listUnreferencedFiles(database)) {
      await files.deleteFile(name);
      await database.query('DELETE FROM ride_files WHERE name = ?', [name]);
    }
  }

  return {
    /** Copies `sourceUri`, and protects the copy from deletion until `insertReference` settles. */
    importFile: <Result>(sourceUri: string, fileName: string, insertReference: () => Promise<Result>) =>
      mutex.runExclusive(async () => {
        await registerFile(database, fileName);
        await files.copyFile(sourceUri, fileName);
        return insertReference();
      }),

    /** Never rejects: a file that cannot be deleted now is deleted by a later call. */
    deleteUnreferencedFiles: () =>
      mutex
        .runExclusive(deleteUnreferencedFiles)
        .catch((error: unknown) => crashReporter.reportError(error, 'delete-photo-files')),
  };
}

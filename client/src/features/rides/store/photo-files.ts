import { Mutex } from 'async-mutex';
import type { Queryable } from '../../../db/local-database';
import type { FileService } from '../../../services/files';

/** Makes the ride store responsible for deleting the file. */
export async function registerFile(db: Queryable, fileName: string) {
  await db.query('INSERT INTO ride_files (name) VALUES (?) ON CONFLICT DO NOTHING', [fileName]);
}

/** A file is registered before it is written and unregistered after it is deleted, so a crash orphans none. */
export function createPhotoFiles(database: Queryable, files: FileService) {
  const mutex = new Mutex();

  return {
    /** Copies `sourceUri`, and protects the copy from deletion until `insertReference` settles. */
    importFile: <Result>(sourceUri: string, fileName: string, insertReference: () => Promise<Result>) =>
      mutex.runExclusive(async () => {
        await registerFile(database, fileName);
        await files.copyFile(sourceUri, fileName);
        return insertReference();
      }),

    deleteUnreferencedFiles: () =>
      mutex.runExclusive(async () => {
        const rows = await database.query<{ name: string }>(
          'SELECT name FROM ride_files WHERE NOT EXISTS (SELECT 1 FROM ride_photos WHERE file_name = name)',
        );
        for (const { name } of rows) {
          await files.deleteFile(name);
          await database.query('DELETE FROM ride_files WHERE name = ?', [name]);
        }
      }),
  };
}

import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export interface MediaStorage {
  /** Resolves once the file would survive a power failure. */
  writeFile(name: string, content: Buffer): Promise<void>;
  /** Null if the file does not exist. */
  readFile(name: string): Promise<Buffer | null>;
  /** Succeeds if the file does not exist. */
  removeFile(name: string): Promise<void>;
}

async function syncToDisk(path: string) {
  const handle = await open(path);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Creates `directory` if it is missing, and throws if it cannot be written. */
export async function openMediaDirectory(directory: string): Promise<MediaStorage> {
  await mkdir(directory, { recursive: true });
  const probePath = join(directory, `${randomUUID()}.probe`);
  await writeFile(probePath, '');
  await rm(probePath);

  return {
    async writeFile(name, content) {
      await writeFile(join(directory, name), content, { flush: true });
      await syncToDisk(directory);
    },
    readFile: (name) =>
      readFile(join(directory, name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    removeFile: (name) => rm(join(directory, name), { force: true }),
  };
}

import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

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

/** mkdir's `recursive` option loops forever where an existing parent answers ENOENT, as /proc does. */
async function createDirectory(path: string) {
  if (existsSync(path)) return;
  await createDirectory(dirname(path));
  await mkdir(path).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EEXIST') throw error;
  });
}

/** Creates `directory` if it is missing, and throws if it cannot be written. */
export async function openMediaDirectory(directory: string): Promise<MediaStorage> {
  await createDirectory(resolve(directory));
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

import { assertGpxSize, GpxError } from '@bendline/core/gpx/gpx-error';
import { importGpx, type GpxImport } from '@bendline/core/gpx/gpx-import';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useServices } from '../../app-shell/runtime-context';
import { showErrorToast } from '../../components/toast';
import type { PickedFile } from '../../services/files';

const PROGRESS_INTERVAL_MS = 100;

type GpxFileState =
  | { status: 'reading'; fraction: number }
  | { status: 'failed'; message: string }
  | { status: 'ready'; content: GpxImport };

export type GpxFile = { id: string; fileName: string } & GpxFileState;

async function readFile(file: PickedFile, onProgress: (fraction: number) => void): Promise<GpxFileState> {
  let reportedAtMs = Date.now();

  async function reportProgress(fraction: number) {
    if (Date.now() - reportedAtMs < PROGRESS_INTERVAL_MS) return;
    onProgress(fraction);
    // Yields the JavaScript thread, so that the screen can render and respond.
    await new Promise((resolve) => setTimeout(resolve));
    reportedAtMs = Date.now();
  }

  try {
    assertGpxSize(file.sizeBytes);
    return { status: 'ready', content: await importGpx(await file.readText(), reportProgress) };
  } catch (error) {
    return {
      status: 'failed',
      message: error instanceof GpxError ? error.message : "This file couldn't be opened as UTF-8 text.",
    };
  }
}

/** The files chosen on this screen, latest choice first. They are read one at a time to bound memory. */
export function useGpxFiles() {
  const services = useServices();
  const [files, setFiles] = useState<GpxFile[]>([]);

  function setFileState(id: string, state: GpxFileState) {
    setFiles((current) =>
      current.map((file) => (file.id === id ? { id, fileName: file.fileName, ...state } : file)),
    );
  }

  async function chooseAndReadFiles() {
    const choices = (await services.files.pickFiles()).map((file) => ({ id: randomUUID(), file }));
    const addedFiles = choices.map(({ id, file }): GpxFile => ({
      id,
      fileName: file.name,
      status: 'reading',
      fraction: 0,
    }));
    setFiles((current) => [...addedFiles, ...current]);
    for (const { id, file } of choices) {
      setFileState(id, await readFile(file, (fraction) => setFileState(id, { status: 'reading', fraction })));
    }
  }

  return { files, chooseFiles: () => void chooseAndReadFiles().catch(showErrorToast) };
}

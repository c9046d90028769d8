import type { FileService } from '@bendline/client/src/services/files';
import { createStore, del, get, keys, set } from 'idb-keyval';

const fileStore = createStore('preview.files', 'files');
const objectUrls = new Map<string, string>();

const fetchBlob = async (uri: string) => (await fetch(uri)).blob();

function openFileChooser(): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserFileService: FileService = {
  copyFile: async (sourceUri, name) => set(name, await fetchBlob(sourceUri), fileStore),
  async getFileUri(name) {
    const url = objectUrls.get(name) ?? URL.createObjectURL((await get<Blob>(name, fileStore)) ?? new Blob());
    objectUrls.set(name, url);
    return url;
  },
  listFileNames: () => keys<string>(fileStore),
  deleteFile: (name) => del(name, fileStore),
  createJpegUploadPart: fetchBlob,
  async pickFiles() {
    const files = await openFileChooser();
    return files.map((file) => ({ name: file.name, sizeBytes: file.size, readText: () => file.text() }));
  },
};

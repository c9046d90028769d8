import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileService } from '../files';

function openMediaDirectory(): Directory {
  const directory = new Directory(Paths.document, 'media');
  directory.create({ idempotent: true });
  return directory;
}

export const nativeFileService: FileService = {
  async copyFile(sourceUri, name) {
    await new File(sourceUri).copy(new File(openMediaDirectory(), name), { overwrite: true });
  },
  getFileUri: async (name) => new File(openMediaDirectory(), name).uri,
  listFileNames: async () =>
    openMediaDirectory()
      .list()
      .map((entry) => entry.name),
  async deleteFile(name) {
    const file = new File(openMediaDirectory(), name);
    if (file.exists) file.delete();
  },
  createJpegUploadPart: async (uri) => ({ uri, name: 'image.jpg', type: 'image/jpeg' }),
  async pickFiles() {
    // No type filter: Android has no registered MIME type for GPX.
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { name, sizeBytes: file.size, readText: () => file.text() };
    });
  },
};

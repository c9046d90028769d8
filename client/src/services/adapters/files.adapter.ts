import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileService } from '../files';

export const EXPORT_DIRECTORY_NAME = 'Exports';
/** In the cache directory. Expo's modules write to the last three, and a picked original keeps its GPS tags. */
const TEMPORARY_DIRECTORY_NAMES = [
  EXPORT_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];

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
  deleteTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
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

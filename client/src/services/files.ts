/** A FormData part: React Native takes a file descriptor where a browser takes a Blob. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

/** Durable files. Persist a file's `name`, never its URI: iOS moves the app's directory on update. */
export interface FileService {
  copyFile(sourceUri: string, name: string): Promise<void>;
  getFileUri(name: string): Promise<string>;
  listFileNames(): Promise<string[]>;
  /** Does nothing if the file is missing. */
  deleteFile(name: string): Promise<void>;
  /** Deletes exported files and the pickers' copies, on a device that keeps them. */
  deleteTemporaryFiles?(): void;
  createJpegUploadPart(uri: string): Promise<UploadPart>;
  /** Opens the system document picker. Empty if cancelled. */
  pickFiles(): Promise<PickedFile[]>;
}

/** A JPEG in the cache directory, scaled to at most 2048 px and without metadata. */
export interface PickedImage {
  uri: string;
  width: number;
  height: number;
  /** From the original's EXIF data. */
  takenAtMs: number | null;
}

/** `images` is empty if the rider cancelled. */
export type PickResult = { isDenied: true } | { isDenied: false; images: PickedImage[] };

export interface ImagePickerService {
  takePhoto(): Promise<PickResult>;
  pickImages(maxCount: number): Promise<PickResult>;
  /** Returns, once, the photo taken if Android ended the app while the camera was open. */
  recoverPendingPhoto(): Promise<PickedImage | null>;
}

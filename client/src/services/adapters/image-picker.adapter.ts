import { LIMITS } from '@bendline/core/limits';
import { timestampSchema } from '@bendline/core/schemas/common';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { ImagePickerService, PickedImage } from '../image-picker';

const JPEG_QUALITY = 0.85;

/** EXIF writes local time as "2026:05:17 14:03:09". */
function readCaptureTimeMs({ exif }: ImagePicker.ImagePickerAsset): number | null {
  const localTime = String(exif?.DateTimeOriginal).replace(/^(\d{4}):(\d{2}):(\d{2}) /, '$1-$2-$3T');
  const timeMs = Date.parse(localTime + String(exif?.OffsetTimeOriginal ?? ''));
  // A camera with an unset clock can write a time for which the server would refuse the photo.
  return timestampSchema.safeParse(new Date(timeMs).toJSON()).success ? timeMs : null;
}

/** Always re-encodes, which converts HEIC and drops metadata. */
async function convertAsset(asset: ImagePicker.ImagePickerAsset): Promise<PickedImage> {
  const context = ImageManipulator.manipulate(asset.uri);
  // Measured after rendering, because the asset's own size can ignore its orientation.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > LIMITS.imageEdgePx) {
    const longEdge = image.width >= image.height ? 'width' : 'height';
    image.release();
    image = await context.resize({ [longEdge]: LIMITS.imageEdgePx }).renderAsync();
  }
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Waiting for garbage collection would hold the bitmaps of a whole multi-photo selection.
  image.release();
  context.release();
  return { uri, width, height, takenAtMs: readCaptureTimeMs(asset) };
}

async function convertAssets({ assets }: ImagePicker.ImagePickerResult): Promise<PickedImage[]> {
  const images = [];
  // Sequential: each decoded photo takes tens of megabytes.
  for (const asset of assets ?? []) images.push(await convertAsset(asset));
  return images;
}

export const expoImagePickerService: ImagePickerService = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { isDenied: true };
    return { isDenied: false, images: await convertAssets(await ImagePicker.launchCameraAsync()) };
  },
  async pickImages(maxCount) {
    // The system photo picker needs no permission.
    const result = await ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      exif: true,
    });
    return { isDenied: false, images: await convertAssets(result) };
  },
  async recoverPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? ((await convertAssets(result))[0] ?? null) : null;
  },
};

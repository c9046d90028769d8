import { LIMITS } from '@bendline/core/limits';
import { imageSizeSchema, type ImageSize } from '@bendline/core/schemas/image';
import sharp from 'sharp';
import { ApiError, createFieldError } from '../api-error';

const MAX_EDGE_PX: Record<ImageSize, number> = { thumbnail: 480, card: 1200, full: LIMITS.imageEdgePx };
const JPEG_QUALITY = 82;
const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

export interface EncodedImage {
  width: number;
  height: number;
  files: { size: ImageSize; content: Buffer }[];
}

function isJpegOrPng(content: Buffer): boolean {
  return [JPEG_SIGNATURE, PNG_SIGNATURE].some((signature) =>
    signature.equals(content.subarray(0, signature.length)),
  );
}

function getResizeOptions(size: ImageSize) {
  return {
    width: MAX_EDGE_PX[size],
    height: MAX_EDGE_PX[size],
    fit: 'inside',
    withoutEnlargement: true,
  } as const;
}

function throwDamagedImageError(): never {
  throw createFieldError('file', "That image is damaged and couldn't be read.");
}

async function decodeUprightPixels(content: Buffer) {
  // Checked before sharp sees the bytes, so its other decoders (SVG, TIFF, HEIF) never run.
  if (!isJpegOrPng(content)) throw createFieldError('file', 'An image must be a JPEG or a PNG.');

  const { width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(throwDamagedImageError);
  if (width * height > LIMITS.imagePixels) {
    throw new ApiError(413, 'too_large', `An image can be at most ${LIMITS.imagePixels / 1e6} megapixels.`);
  }

  // The default, failOn: 'warning', refuses the slightly irregular JPEGs that some cameras write.
  return sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(getResizeOptions('full'))
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwDamagedImageError);
}

/** Encodes a JPEG of each size from the decoded pixels, so no metadata of the upload survives. */
export async function encodeImage(content: Buffer): Promise<EncodedImage> {
  const { data: pixels, info } = await decodeUprightPixels(content);
  const { width, height, channels } = info;
  const files = await Promise.all(
    imageSizeSchema.options.map(async (size) => ({
      size,
      content: await sharp(pixels, { raw: { width, height, channels } })
        .resize(getResizeOptions(size))
        .jpeg({ quality: JPEG_QUALITY })
        .toBuffer(),
    })),
  );
  return { width, height, files };
}

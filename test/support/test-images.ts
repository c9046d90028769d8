import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { TestRider } from './test-rider';

interface ImageOptions {
  width?: number;
  height?: number;
  color?: string;
}

export function createJpeg({
  width = 64,
  height = 48,
  color = '#3b82f6',
}: ImageOptions = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .jpeg()
    .toBuffer();
}

/** Uploads `file`, or a small JPEG. */
export async function uploadImage(rider: Pick<TestRider, 'api'>, file?: Uint8Array) {
  return rider.api.uploadImage({ body: { id: randomUUID() }, file: file ?? (await createJpeg()) });
}

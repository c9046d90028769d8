import type { PickResult } from '@bendline/client/src/services/image-picker';
import { drawLandscape } from '../demo/pictures/landscape';
import { createSvgDataUrl, PICTURE_HEIGHT, PICTURE_WIDTH } from '../demo/pictures/svg';
import { useDeviceState } from './device-state';

const PICTURE_COUNT = 10_000;

export async function takeGeneratedPhoto(): Promise<PickResult> {
  if (useDeviceState.getState().isCameraDenied) return { isDenied: true };
  const image = new Image();
  image.src = createSvgDataUrl(drawLandscape(Math.floor(Math.random() * PICTURE_COUNT)));
  await image.decode();

  const canvas = new OffscreenCanvas(PICTURE_WIDTH, PICTURE_HEIGHT);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  const uri = URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 }));
  return {
    isDenied: false,
    images: [{ uri, width: PICTURE_WIDTH, height: PICTURE_HEIGHT, takenAtMs: null }],
  };
}

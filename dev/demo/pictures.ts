import sharp from 'sharp';
import { drawAvatar } from './pictures/avatar';
import { drawLandscape } from './pictures/landscape';
import { drawMotorcycle, type MotorcycleStyle } from './pictures/motorcycle';

function renderJpeg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).jpeg({ quality: 92, chromaSubsampling: '4:4:4' }).toBuffer();
}

export const createLandscapeJpeg = (pictureIndex: number) => renderJpeg(drawLandscape(pictureIndex));

export const createMotorcycleJpeg = (style: MotorcycleStyle, pictureIndex = 0) =>
  renderJpeg(drawMotorcycle(style, pictureIndex));

export const createAvatarJpeg = (avatarIndex: number) => renderJpeg(drawAvatar(avatarIndex));

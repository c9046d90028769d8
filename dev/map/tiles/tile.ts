import type { ColorScheme } from '@bendline/client/src/theme/colors';
import type { Box, Point } from '../../region/plane';
import type { MapPalette } from '../palette';
import { computeScale } from '../view';

export const TILE_SIZE_PX = 256;

export interface TileRequest {
  column: number;
  row: number;
  zoom: number;
  scheme: ColorScheme;
  pixelRatio: number;
}

export interface MapLabel {
  kind: keyof MapPalette['labels'];
  text: string;
  point: Point;
  /** The direction of the street, in radians. Other labels are horizontal. */
  angle?: number;
}

/** Labels are not part of the bitmap, because they stay upright when the map rotates. */
export interface Tile {
  request: TileRequest;
  bitmap: ImageBitmap;
  labels: MapLabel[];
}

export interface TileCanvas {
  context: OffscreenCanvasRenderingContext2D;
  box: Box;
  zoom: number;
  palette: MapPalette;
}

export function computeTileBox({ column, row, zoom }: TileRequest): Box {
  const sizeM = TILE_SIZE_PX / computeScale(zoom);
  return { left: column * sizeM, top: row * sizeM, right: (column + 1) * sizeM, bottom: (row + 1) * sizeM };
}

export function createOffscreenContext(sizePx: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(sizePx, sizePx).getContext('2d', { alpha: false });
  if (!context) throw new Error('OffscreenCanvas has no 2D context');
  return context;
}

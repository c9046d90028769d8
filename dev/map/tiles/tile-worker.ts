import { MAP_PALETTES } from '../palette';
import { listLabels } from './list-labels';
import { paintFeatures } from './paint-features';
import { paintTerrain } from './paint-terrain';
import { computeTileBox, createOffscreenContext, TILE_SIZE_PX, type Tile, type TileRequest } from './tile';

function renderTile(request: TileRequest): Tile {
  const context = createOffscreenContext(Math.round(TILE_SIZE_PX * request.pixelRatio));
  const box = computeTileBox(request);
  const canvas = { context, box, zoom: request.zoom, palette: MAP_PALETTES[request.scheme] };
  paintTerrain(canvas);
  paintFeatures(canvas);
  return { request, bitmap: context.canvas.transferToImageBitmap(), labels: listLabels(box, request.zoom) };
}

self.onmessage = ({ data: request }: MessageEvent<TileRequest>) => {
  const tile = renderTile(request);
  self.postMessage(tile, { transfer: [tile.bitmap] });
};

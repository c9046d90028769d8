import type { ColorScheme } from '@bendline/client/src/theme/colors';
import { RADIANS_PER_DEGREE } from '@bendline/core/geo/distance';
import { hasOverlap } from '../region/plane';
import { computeTileBox, TILE_SIZE_PX, type Tile, type TileRequest } from './tiles/tile';
import { listCachedTiles } from './tiles/tile-cache';
import { computeScale, computeVisibleBox, projectToScreen, type View, type Viewport } from './view';

const ZOOM_STEP = 0.5;
const MAX_PLACEHOLDER_ZOOM_DIFFERENCE = 3;
const MAX_PLACEHOLDER_COUNT = 24;
// Tiles overlap slightly, or anti-aliasing would show their edges.
const OVERLAP_PX = 0.6;

/** The tiles that cover the viewport, nearest the centre first. */
export function listVisibleTiles(view: View, viewport: Viewport, scheme: ColorScheme, pixelRatio: number) {
  const zoom = Math.round(view.zoom / ZOOM_STEP) * ZOOM_STEP;
  const sizeM = TILE_SIZE_PX / computeScale(zoom);
  const box = computeVisibleBox(view, viewport);
  const requests: TileRequest[] = [];
  for (let row = Math.floor(box.top / sizeM); row < box.bottom / sizeM; row += 1) {
    for (let column = Math.floor(box.left / sizeM); column < box.right / sizeM; column += 1)
      requests.push({ column, row, zoom, scheme, pixelRatio });
  }
  const measureOffset = ({ column, row }: TileRequest) =>
    Math.hypot(column + 0.5 - view.center.x / sizeM, row + 0.5 - view.center.y / sizeM);
  return requests.sort((a, b) => measureOffset(a) - measureOffset(b));
}

/** Cached tiles of other zoom levels that cover `missingRequests`, the closest level last. */
export function listPlaceholderTiles(missingRequests: TileRequest[], zoom: number): Tile[] {
  const measureZoomDifference = ({ request }: Tile) => Math.abs(request.zoom - zoom);
  const coversMissingTile = ({ request }: Tile) =>
    missingRequests.some(
      (missing) =>
        missing.scheme === request.scheme && hasOverlap(computeTileBox(missing), computeTileBox(request)),
    );
  return listCachedTiles()
    .filter(
      (tile) => measureZoomDifference(tile) <= MAX_PLACEHOLDER_ZOOM_DIFFERENCE && coversMissingTile(tile),
    )
    .sort((a, b) => measureZoomDifference(b) - measureZoomDifference(a))
    .slice(-MAX_PLACEHOLDER_COUNT);
}

export function paintTiles(context: CanvasRenderingContext2D, view: View, tiles: Tile[]) {
  for (const { request, bitmap } of tiles) {
    const box = computeTileBox(request);
    const corner = projectToScreen(view, { x: box.left, y: box.top });
    const sizePx = (box.right - box.left) * computeScale(view.zoom) + OVERLAP_PX;
    context.save();
    context.translate(corner.x, corner.y);
    context.rotate(-view.headingDeg * RADIANS_PER_DEGREE);
    context.drawImage(bitmap, -OVERLAP_PX / 2, -OVERLAP_PX / 2, sizePx, sizePx);
    context.restore();
  }
}

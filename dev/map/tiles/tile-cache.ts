import type { Tile, TileRequest } from './tile';

const MAX_TILE_COUNT = 120;
// Two requests in flight keep the worker busy while a reply waits for the main thread.
const MAX_PENDING_COUNT = 2;

interface TileWatcher {
  requests: TileRequest[];
  onTileLoad: () => void;
}

/** In order of last use. */
const tiles = new Map<string, Tile>();
const pendingKeys = new Set<string>();
const watchers = new Set<TileWatcher>();
let worker: Worker | undefined;

function getTileKey({ scheme, pixelRatio, zoom, column, row }: TileRequest): string {
  return [scheme, pixelRatio, zoom, column, row].join('/');
}

function storeTile(tile: Tile) {
  const key = getTileKey(tile.request);
  tiles.delete(key);
  tiles.set(key, tile);
  for (const [oldestKey, { bitmap }] of tiles) {
    if (tiles.size <= MAX_TILE_COUNT) break;
    bitmap.close();
    tiles.delete(oldestKey);
  }
}

function startWorker(): Worker {
  const tileWorker = new Worker(new URL('./tile-worker', window.location.href));
  tileWorker.onmessage = ({ data: tile }: MessageEvent<Tile>) => {
    pendingKeys.delete(getTileKey(tile.request));
    storeTile(tile);
    requestMissingTiles();
    for (const watcher of watchers) watcher.onTileLoad();
  };
  return tileWorker;
}

function requestMissingTiles() {
  for (const request of [...watchers].flatMap((watcher) => watcher.requests)) {
    const key = getTileKey(request);
    if (tiles.has(key) || pendingKeys.has(key)) continue;
    if (pendingKeys.size >= MAX_PENDING_COUNT) return;
    pendingKeys.add(key);
    worker ??= startWorker();
    worker.postMessage(request);
  }
}

/** Also marks the tile as recently used. */
export function findTile(request: TileRequest): Tile | undefined {
  const tile = tiles.get(getTileKey(request));
  if (tile) storeTile(tile);
  return tile;
}

export function listCachedTiles(): Tile[] {
  return [...tiles.values()];
}

/** Renders `requests` in order, off the main thread, until the returned function is called. */
export function loadTiles(requests: TileRequest[], onTileLoad: () => void): () => void {
  const watcher = { requests, onTileLoad };
  watchers.add(watcher);
  requestMissingTiles();
  return () => watchers.delete(watcher);
}

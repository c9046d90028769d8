import type { MapLine } from '../../../services/map';
import type { LineChunk } from '../engine/recorder-types';

const LINE_WIDTH = 6;
const LINE_Z_INDEX = 5;

/** The converter returns the same `MapLine` for the same chunk, so the map redraws only changed chunks. */
export function createChunkConverter(color: string): (chunk: LineChunk) => MapLine {
  const linesByChunk = new WeakMap<LineChunk, MapLine>();

  return function convertChunk(chunk) {
    const line = linesByChunk.get(chunk) ?? { ...chunk, color, width: LINE_WIDTH, zIndex: LINE_Z_INDEX };
    linesByChunk.set(chunk, line);
    return line;
  };
}

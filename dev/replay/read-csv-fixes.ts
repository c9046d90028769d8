import type { Fix } from '@bendline/core/track/types';

const HEADER = 'segment,timeMs,lat,lng,speedMps,accuracyM,headingDeg';
const COLUMN_NAMES = HEADER.split(',');

/** "NaN" is accepted: devices do report it, and dropping such a fix is the job of the track rules. */
function parseCell(cell: string, columnIndex: number, lineNumber: number): number | null {
  if (cell === '') return null;
  const value = Number(cell);
  if (Number.isNaN(value) && cell.toLowerCase() !== 'nan')
    throw new Error(`line ${lineNumber}: ${COLUMN_NAMES[columnIndex]} is not a number`);
  return value;
}

function splitCells(line: string): string[] {
  return line.split(',').map((cell) => cell.trim());
}

/** Parses the replay format (docs/recording.md) into one list of fixes per segment. */
export function readCsvFixes(text: string): Fix[][] {
  const [header = '', ...lines] = text.split(/\r\n|\r|\n/);
  if (splitCells(header).join() !== HEADER) throw new Error(`line 1: expected the header ${HEADER}`);

  const fixSegments: Fix[][] = [];
  let currentSegment: number | null | undefined;
  for (const [index, line] of lines.entries()) {
    if (line.trim() === '') continue;
    const lineNumber = index + 2;
    const cells = splitCells(line);
    if (cells.length !== COLUMN_NAMES.length)
      throw new Error(`line ${lineNumber}: expected ${COLUMN_NAMES.length} cells, found ${cells.length}`);

    const [segment, timeMs, lat, lng, speedMps = null, accuracyM = null, headingDeg = null] = cells.map(
      (cell, columnIndex) => parseCell(cell, columnIndex, lineNumber),
    );
    if (segment !== currentSegment) fixSegments.push([]);
    currentSegment = segment;
    const fix = { timeMs: timeMs ?? NaN, lat: lat ?? NaN, lng: lng ?? NaN, speedMps, accuracyM, headingDeg };
    fixSegments.at(-1)?.push(fix);
  }
  return fixSegments;
}

import { buildTrack } from '@bendline/core/track/build-track';
import { readFileSync } from 'node:fs';
import { readCsvFixes } from './read-csv-fixes';

function replayFile(path: string) {
  const { segments, stats } = buildTrack(readCsvFixes(readFileSync(path, 'utf8')));
  return { ...stats, segments: segments.length, points: segments.flat().length };
}

function roundFigure(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(2)) : value;
}

const paths = process.argv.slice(2);
if (paths.length === 0) {
  console.error('Usage: npm run -s replay -- FILE...');
  process.exitCode = 2;
}

for (const path of paths) {
  try {
    console.log(JSON.stringify(replayFile(path), roundFigure));
  } catch (error) {
    console.error(`${path}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}

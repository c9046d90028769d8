import { countPoints } from '@bendline/core/geo/simplify';
import { assertGpxSize } from '@bendline/core/gpx/gpx-error';
import { importGpx } from '@bendline/core/gpx/gpx-import';
import { buildTrack } from '@bendline/core/track/build-track';
import { readFileSync, statSync } from 'node:fs';
import { readCsvFixes } from './read-csv-fixes';

async function importGpxFile(path: string) {
  assertGpxSize(statSync(path).size);
  const { ride, line, lengthM } = await importGpx(readFileSync(path, 'utf8'));
  return (
    ride ?? {
      segments: line,
      stats: { distanceM: lengthM, movingSeconds: 0, maxSpeedMps: 0, avgSpeedMps: 0 },
    }
  );
}

async function replayFile(path: string) {
  const { segments, stats } = /\.gpx$/i.test(path)
    ? await importGpxFile(path)
    : buildTrack(readCsvFixes(readFileSync(path, 'utf8')));
  return { ...stats, segments: segments.length, points: countPoints(segments) };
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
    console.log(JSON.stringify(await replayFile(path), roundFigure));
  } catch (error) {
    console.error(`${path}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}

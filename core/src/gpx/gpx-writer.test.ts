import { expect, it } from 'vitest';
import { buildRoad, createWindingPieces, sampleRoad } from '../../../test/support/generated-road';
import { GPX_START_MS } from '../../../test/support/gpx-text';
import { buildTrack } from '../track/build-track';
import { importGpx } from './gpx-import';
import { writeGpx } from './gpx-writer';

const road = buildRoad(createWindingPieces(20, 9));

function convertToFixes(points, startMs) {
  return points.map((point, index) => ({
    ...point,
    timeMs: startMs + index * 1000,
    speedMps: null,
    accuracyM: 6,
    headingDeg: null,
  }));
}

function recordRide() {
  const riding = sampleRoad(road.slice(0, 3000), 15, 2);
  const standingForAnHour = sampleRoad(Array(3600).fill(road[3000]), 1, 2);
  const walkingPace = sampleRoad(road.slice(3000, 3600), 1, 2);
  const afterPause = sampleRoad(road.slice(5000), 20, 2);
  return buildTrack([
    convertToFixes([...riding, ...standingForAnHour, ...walkingPace], GPX_START_MS),
    convertToFixes(afterPause, GPX_START_MS + 7_200_000),
  ]);
}

const recorded = recordRide();

it('keeps the segments through export and import', async () => {
  const { ride } = await importGpx(writeGpx('Ride', recorded.segments));
  expect(ride.segments.map((segment) => segment[0].timeMs)).toEqual(
    recorded.segments.map((segment) => segment[0].timeMs),
  );
});

it('keeps the distance through export and import', async () => {
  const { ride } = await importGpx(writeGpx('Ride', recorded.segments));
  expect(ride.stats.distanceM).toBeCloseTo(recorded.stats.distanceM, 3);
});

it('keeps markup in a title as text', async () => {
  const title = `</name><trkpt lat="1" lon="1"/> & 'Café' ]]> 🏍️`;
  expect((await importGpx(writeGpx(title, recorded.segments))).name).toBe(title);
});

it('drops title characters that XML cannot represent', async () => {
  expect((await importGpx(writeGpx('Pass\u0007o', recorded.segments))).name).toBe('Passo');
});

it('exports a ride without times as a line to follow', async () => {
  expect((await importGpx(writeGpx('Ride', [sampleRoad(road, 50)]))).ride).toBeNull();
});

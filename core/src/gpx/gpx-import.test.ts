import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  buildRoad,
  createStraight,
  createWindingPieces,
  sampleRoad,
} from '../../../test/support/generated-road';
import { createRouteXml, createTrackXml, GPX_START_MS, wrapInGpx } from '../../../test/support/gpx-text';
import { computeLengthM } from '../geo/distance';
import { assertGpxSize, GpxError } from './gpx-error';
import { importGpx } from './gpx-import';

const points = sampleRoad(buildRoad([createStraight(1000)]), 20);
const timedFile = wrapInGpx(createTrackXml(points, 1));

it('imports a timed track as a ride', async () => {
  expect(await importGpx(timedFile)).toMatchObject({
    name: 'Passo Gardena',
    ride: {
      startedAtMs: GPX_START_MS,
      elapsedSeconds: 50,
      stats: { distanceM: expect.closeTo(1000, -1), movingSeconds: 50 },
    },
  });
});

it.each([
  ['a byte order mark', `\ufeff${timedFile}`],
  ['blank lines before the declaration', `\n\n${timedFile}`],
  ['CRLF line endings', timedFile.replaceAll('\n', '\r\n')],
  ['a namespace prefix', timedFile.replace(/<(\/?)(\w)/g, '<$1gpx:$2').replace('xmlns=', 'xmlns:gpx=')],
  ['a name in CDATA', timedFile.replace('Passo Gardena', '<![CDATA[ Passo\n Gardena ]]>')],
  ['times with an offset', timedFile.replaceAll('T09:', 'T11:').replaceAll('.000Z', '.000000+02:00')],
  ['times with an offset without a colon', timedFile.replaceAll('T09:', 'T11:').replaceAll('.000Z', '+0200')],
  ['times with an offset in hours', timedFile.replaceAll('T09:', 'T11:').replaceAll('.000Z', '.0+02')],
  ['times without a zone', timedFile.replaceAll('.000Z', '')],
  ['an empty segment', timedFile.replace('<trkseg>', '<trkseg/><trkseg>')],
  ['a route beside the track', timedFile.replace('<trk>', `${createRouteXml(points.slice(0, 3))}<trk>`)],
])('gives the same result with %s', async (_name, variant) => {
  expect(await importGpx(variant)).toEqual(await importGpx(timedFile));
});

it.each([
  ['a track without times', createTrackXml(points)],
  ['a track whose times never advance', createTrackXml(points, 0)],
  ['a track timed at an impossible speed', createTrackXml(points, 0.01)],
  ['a route', createRouteXml(points)],
])('imports %s as a line to follow', async (_name, content) => {
  expect(await importGpx(wrapInGpx(content))).toMatchObject({ ride: null, lengthM: expect.closeTo(1000, 0) });
});

it("follows the road that Garmin stores inside a route's points", async () => {
  const shape =
    '<extensions><x:RoutePointExtension><x:rpt lat="46.1" lon="11.2"/></x:RoutePointExtension></extensions>';
  const { line } = await importGpx(
    wrapInGpx(`<rte><rtept lat="46" lon="11">${shape}</rtept><rtept lat="46.2" lon="11"/></rte>`),
  );
  expect(line[0].map(({ lat }) => lat)).toEqual([46, 46.1, 46.2]);
});

it('keeps the length of a track with one point a minute', async () => {
  const sparsePoints = sampleRoad(buildRoad(createWindingPieces(300, 5)), 1200);
  const { ride } = await importGpx(wrapInGpx(createTrackXml(sparsePoints, 60)));
  expect(ride.stats.distanceM / computeLengthM([sparsePoints])).toBeCloseTo(1, 3);
});

it('counts a final stop as elapsed time', async () => {
  const drift = sampleRoad(Array(120).fill(points.at(-1)), 1, 1);
  const { ride } = await importGpx(wrapInGpx(createTrackXml([...points, ...drift], 1)));
  expect(ride).toMatchObject({ elapsedSeconds: 170, endedAtMs: GPX_START_MS + 170_000 });
});

it('adds no elapsed time for a last point with a wrong date', async () => {
  const fileText = timedFile.replace(
    new Date(GPX_START_MS + 50_000).toISOString(),
    new Date(GPX_START_MS + 86_400_000).toISOString(),
  );
  expect((await importGpx(fileText)).ride.elapsedSeconds).toBe(49);
});

it('orders tracks by time', async () => {
  const laterTrack = createTrackXml(points, 1, { startMs: GPX_START_MS + 3_600_000 });
  const { ride } = await importGpx(wrapInGpx(laterTrack + createTrackXml(points, 1)));
  expect([ride.startedAtMs, ride.endedAtMs]).toEqual([GPX_START_MS, GPX_START_MS + 3_650_000]);
});

it.each([
  ['only waypoints', wrapInGpx('<wpt lat="46" lon="11"/>')],
  ['only a single point', wrapInGpx(createTrackXml(points.slice(0, 1), 1))],
  ['no track or route', wrapInGpx('')],
  ['cut off', timedFile.slice(0, 2000)],
  ['empty', ' \n'],
  ["isn't a GPX file", '<kml></kml>'],
  ["isn't a GPX file", 'lat,lng\n46,11'],
  ["line 4 isn't valid XML", timedFile.replace('</ele>', '&bad;</ele>')],
  ['line 4 has no valid latitude', timedFile.replace('46.5000000', '46,5')],
])('rejects with a message that says "%s"', async (message, fileText) => {
  await expect(importGpx(fileText)).rejects.toThrow(message);
});

it('does not expand entities that a file declares', async () => {
  const fileText = timedFile
    .replace('<gpx', '<!DOCTYPE gpx [<!ENTITY a "aaaa">]><gpx')
    .replace('Passo', '&a;');
  await expect(importGpx(fileText)).rejects.toThrow(GpxError);
});

it('rejects a file over 30 MB', () => {
  expect(() => assertGpxSize(30 * 1024 * 1024 + 1)).toThrow('larger than 30 MB');
});

it('returns finite figures or a GpxError for any corrupted file', async () => {
  const property = fc.asyncProperty(
    fc.nat(timedFile.length),
    fc.nat(20),
    fc.string({ maxLength: 4 }),
    async (index, removedLength, insertion) => {
      const result = await importGpx(
        timedFile.slice(0, index) + insertion + timedFile.slice(index + removedLength),
      ).catch((error) => error);
      const figures = [result.lengthM, ...Object.values(result.ride?.stats ?? {})];
      expect(result instanceof GpxError || figures.every(Number.isFinite)).toBe(true);
    },
  );
  await fc.assert(property, { seed: 11, numRuns: 2000 });
});

it('rejects a file that is cut off at any position', async () => {
  const property = fc.asyncProperty(fc.nat(timedFile.trimEnd().length - 1), async (length) => {
    await expect(importGpx(timedFile.slice(0, length))).rejects.toThrow(GpxError);
  });
  await fc.assert(property, { seed: 12, numRuns: 500 });
});

it('offers no ride for a year that the server refuses', async () => {
  expect((await importGpx(timedFile.replaceAll('2026-', '2226-'))).ride).toBeNull();
});

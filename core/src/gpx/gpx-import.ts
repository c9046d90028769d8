import type { Segments } from '../geo/coordinate';
import { computeDistanceM, computeLengthM } from '../geo/distance';
import { countPoints } from '../geo/simplify';
import { LIMITS } from '../limits';
import { buildTrack, type Track } from '../track/build-track';
import { computeLoggedSeconds } from '../track/logged-time';
import { createIntake } from '../track/stages/intake';
import { createMeasurementStage } from '../track/stages/measurement';
import type { Fix } from '../track/types';
import { GpxError } from './gpx-error';
import { readGpx, type GpxDocument, type GpxLine, type GpxPoint, type ProgressCallback } from './gpx-reader';
import { GPX_CREATOR } from './gpx-writer';

/** The server accepts rides from 1970 until this time. */
const MAX_TIME_MS = Date.UTC(2200, 0, 1);

export interface ImportedRide extends Track {
  startedAtMs: number;
  endedAtMs: number;
  elapsedSeconds: number;
}

export interface GpxImport {
  /** Short enough for a ride title. */
  name: string | null;
  /** The unfiltered line, for following. */
  line: Segments;
  lengthM: number;
  /** Null without usable times. It has no segments if the track never moves. */
  ride: ImportedRide | null;
}

function selectLine({ track, route, waypointCount }: GpxDocument): GpxLine {
  for (const { name, segments } of [track, route]) {
    const drawableSegments = segments.filter((segment) => segment.length > 1);
    if (drawableSegments.length > 0) return { name, segments: drawableSegments };
  }
  if (track.segments.length + route.segments.length > 0)
    throw new GpxError('This file has only a single point, so there is no line to import.');
  throw new GpxError(
    waypointCount > 0
      ? 'This file has only waypoints, with no track or route.'
      : 'This file has no track or route.',
  );
}

function convertToFixes(points: readonly GpxPoint[]): Fix[] {
  return points.flatMap(({ lat, lng, timeMs, speedMps }) =>
    timeMs === null || timeMs < 0 || timeMs >= MAX_TIME_MS
      ? []
      : { lat, lng, timeMs, speedMps, accuracyM: null, headingDeg: null },
  );
}

function countPlausibleSteps(fixes: readonly Fix[]): number {
  return fixes.filter((fix, index) => {
    const previous = fixes[index - 1] ?? fix;
    const seconds = (fix.timeMs - previous.timeMs) / 1000;
    return seconds > 0 && computeDistanceM(previous, fix) <= seconds * LIMITS.speedMps;
  }).length;
}

function getTimeSpan(points: readonly { timeMs: number }[]) {
  const startMs = points[0]?.timeMs ?? 0;
  const endMs = points.at(-1)?.timeMs ?? 0;
  return { startMs, endMs, seconds: (endMs - startMs) / 1000 };
}

/** Skips the filtering stages: a second pass would thin the points around each stop again. */
function measureFilteredTrack(fixSegments: Segments<Fix>): Track {
  const measurement = createMeasurementStage();
  const intake = createIntake(measurement);
  for (const fixes of fixSegments) {
    intake.startSegment();
    for (const fix of fixes) intake.addFix(fix);
  }
  return { segments: measurement.segments, stats: measurement.getStats() };
}

function buildImportedRide(
  line: Segments<GpxPoint>,
  lengthM: number,
  isOwnExport: boolean,
): ImportedRide | null {
  // A file can list its tracks in any order.
  const fixSegments = line
    .map(convertToFixes)
    .sort((a, b) => getTimeSpan(a).startMs - getTimeSpan(b).startMs);
  const stepCount = countPoints(line) - line.length;
  const plausibleStepCount = fixSegments.reduce((count, fixes) => count + countPlausibleSteps(fixes), 0);
  const isFiltered = isOwnExport && plausibleStepCount === stepCount;
  const track = isFiltered ? measureFilteredTrack(fixSegments) : buildTrack(fixSegments);
  const { startMs, endMs } = getTimeSpan(track.segments.flat());

  // Either test alone fails a good log: drift can be most of its length, and a 10 Hz log repeats its times.
  const hasUsableTimes = track.stats.distanceM > lengthM / 2 || plausibleStepCount > stepCount / 2;
  if (!hasUsableTimes) return null;

  // The kept points leave out a final stop, and the logged time a long stop in a filtered track.
  const keptSeconds = track.segments.reduce((total, segment) => total + getTimeSpan(segment).seconds, 0);
  const elapsedSeconds = Math.max(keptSeconds, computeLoggedSeconds(fixSegments));
  const endedAtMs = Math.max(endMs, startMs + Math.round(elapsedSeconds * 1000));
  if (endedAtMs - startMs > LIMITS.rideSeconds * 1000) return null;
  return { ...track, startedAtMs: startMs, endedAtMs, elapsedSeconds };
}

/** Rejects with GpxError. */
export async function importGpx(fileText: string, onProgress?: ProgressCallback): Promise<GpxImport> {
  const document = await readGpx(fileText, onProgress);
  const { name, segments } = selectLine(document);
  const fullName = (name ?? document.name)?.replace(/\s+/g, ' ');
  const lengthM = computeLengthM(segments);
  return {
    name: fullName ? Array.from(fullName).slice(0, LIMITS.rideTitleLength).join('').trim() : null,
    line: segments,
    lengthM,
    ride: buildImportedRide(segments, lengthM, document.creator === GPX_CREATOR),
  };
}

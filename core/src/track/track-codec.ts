import { isValidCoordinate, type Coordinate, type Segments } from '../geo/coordinate';
import { decodePolyline, encodePolyline } from '../geo/polyline';
import { LIMITS } from '../limits';
import { countIntegers, decodeIntegers, encodeIntegers } from './integer-stream';
import type { TrackPoint } from './types';

const SPEED_UNITS_PER_MPS = 10;

export interface EncodedRoute {
  polyline: string;
  segmentStarts: number[];
}

export interface EncodedTrack extends EncodedRoute {
  /** Per point, milliseconds since the previous point; the first is relative to the ride's start. */
  timeStream?: string | null;
  /** Per point, speed in units of 0.1 m/s. */
  speedStream?: string | null;
}

/** Riders read `message`. */
export class TrackFormatError extends Error {
  constructor(
    readonly field: keyof EncodedTrack,
    message: string,
  ) {
    super(message);
  }
}

export function encodeRoute(segments: Segments): EncodedRoute {
  const segmentStarts = [0];
  let pointCount = 0;
  for (const segment of segments) {
    if (pointCount > 0 && segment.length > 0) segmentStarts.push(pointCount);
    pointCount += segment.length;
  }
  return { polyline: encodePolyline(segments.flat()), segmentStarts };
}

export function encodeTrack(segments: Segments<TrackPoint>, startedAtMs: number): Required<EncodedTrack> {
  const points = segments.flat();
  const intervalsMs = points.map(
    (point, index) => Math.round(point.timeMs) - Math.round(points[index - 1]?.timeMs ?? startedAtMs),
  );
  return {
    ...encodeRoute(segments),
    timeStream: encodeIntegers(intervalsMs),
    speedStream: encodeIntegers(points.map((point) => Math.round(point.speedMps * SPEED_UNITS_PER_MPS))),
  };
}

function decodeCoordinates(polyline: string): Coordinate[] {
  const integerCount = countIntegers(polyline);
  if (integerCount === null || integerCount % 2 !== 0)
    throw new TrackFormatError('polyline', 'The route is not a valid encoded polyline.');
  if (integerCount / 2 > LIMITS.ridePoints) {
    throw new TrackFormatError(
      'polyline',
      `A ride can have at most ${LIMITS.ridePoints.toLocaleString('en')} points.`,
    );
  }
  const coordinates = decodePolyline(polyline);
  if (!coordinates.every(isValidCoordinate))
    throw new TrackFormatError('polyline', 'The route has a latitude or longitude out of range.');
  return coordinates;
}

function splitSegments<Point>(points: Point[], segmentStarts: number[]): Point[][] {
  const isValid =
    segmentStarts.length > 0 &&
    segmentStarts.every((start, index) =>
      index === 0 ? start === 0 : start > (segmentStarts[index - 1] ?? 0) && start < points.length,
    );
  if (!isValid)
    throw new TrackFormatError(
      'segmentStarts',
      'Segment starts must begin at 0, increase and stay within the route.',
    );
  return points.length === 0
    ? []
    : segmentStarts.map((start, index) => points.slice(start, segmentStarts[index + 1]));
}

function decodeStream(field: 'timeStream' | 'speedStream', stream: string, pointCount: number): number[] {
  if (countIntegers(stream) !== pointCount)
    throw new TrackFormatError(field, 'The ride needs one time and one speed for each point of its route.');
  return decodeIntegers(stream);
}

/** Throws TrackFormatError. A ride with no points has no segments. */
export function decodeRoute({ polyline, segmentStarts }: EncodedRoute): Coordinate[][] {
  return splitSegments(decodeCoordinates(polyline), segmentStarts);
}

/** Throws TrackFormatError. Null for a track without time and speed streams. */
export function decodeTrack(track: EncodedTrack, startedAtMs: number): TrackPoint[][] | null {
  if (typeof track.timeStream !== 'string' && typeof track.speedStream !== 'string') return null;
  const coordinates = decodeCoordinates(track.polyline);
  const intervalsMs = decodeStream('timeStream', track.timeStream ?? '', coordinates.length);
  const speeds = decodeStream('speedStream', track.speedStream ?? '', coordinates.length);

  let timeMs = startedAtMs;
  const points = coordinates.map(({ lat, lng }, index) => {
    const intervalMs = intervalsMs[index] ?? 0;
    const speedMps = (speeds[index] ?? 0) / SPEED_UNITS_PER_MPS;
    timeMs += intervalMs;
    if ((index > 0 && intervalMs < 0) || Math.abs(timeMs - startedAtMs) > LIMITS.rideSeconds * 1000) {
      throw new TrackFormatError(
        'timeStream',
        "Point times must not decrease, and must be within a year of the ride's start.",
      );
    }
    if (speedMps < 0 || speedMps > LIMITS.speedMps)
      throw new TrackFormatError('speedStream', `Point speeds must be between 0 and ${LIMITS.speedMps} m/s.`);
    return { lat, lng, timeMs, speedMps };
  });
  return splitSegments(points, track.segmentStarts);
}

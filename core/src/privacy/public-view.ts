import type { Coordinate, Segments } from '../geo/coordinate';
import { computeDistanceM, computeLengthM } from '../geo/distance';
import { encodePolyline } from '../geo/polyline';
import { resampleLine } from '../geo/resample';
import { simplifyLine, simplifySegments } from '../geo/simplify';
import { computeBendStats } from '../route/bends';
import { createThumbnailRoute } from '../route/thumbnail';
import type { PostPreview } from '../schemas/post';
import { MIN_MOVING_SPEED_MPS } from '../track/moving-speed';
import { findSpanInCircle, isInCircle, type Circle } from './circle';
import { ZONE_RADIUS_M } from './privacy-zone';
import { computeIntervalSeconds, type RoutePoint } from './route-point';
import { findVisibleLine } from './visible-line';

const SAMPLE_SPACING_M = 25;
// The spacing grows to stay within this count; it passes 50 m only for a line over 25,000 km.
const MAX_SAMPLE_COUNT = 500_000;
const SIMPLIFY_TOLERANCE_M = 3;
const MAX_ROUTE_POINT_COUNT = 5000;
const MIN_STRETCH_LENGTH_M = 5;
const MAX_PIN_OFFSET_M = 200;

export interface PrivateRide {
  segments: Segments<RoutePoint>;
  movingSeconds: number;
  photoPositions: readonly (Coordinate | null)[];
}

export interface PublicView {
  preview: PostPreview;
  /** One per entry of `photoPositions`; null where the position is withheld. */
  photoPins: (Coordinate | null)[];
}

/** Resamples before simplifying, because the spacing of recorded points reveals speed. */
function createPublicRoute(line: Segments, lengthM: number): Coordinate[][] {
  const spacingM = Math.max(SAMPLE_SPACING_M, lengthM / MAX_SAMPLE_COUNT);
  const stretches = line.map((stretch) =>
    simplifyLine(resampleLine(stretch, spacingM), SIMPLIFY_TOLERANCE_M),
  );
  return simplifySegments(stretches, MAX_ROUTE_POINT_COUNT);
}

/** Null for a line without times. */
function sumMovingSeconds(line: Segments<RoutePoint>): number | null {
  let movingSeconds = 0;
  for (const stretch of line) {
    for (const [index, to] of stretch.entries()) {
      const from = stretch[index - 1] ?? to;
      const seconds = computeIntervalSeconds(from, to);
      if (seconds === null) return null;
      if (computeDistanceM(from, to) >= seconds * MIN_MOVING_SPEED_MPS) movingSeconds += seconds;
    }
  }
  return movingSeconds;
}

/** The ride's own totals are published only if all or none of it is visible: otherwise they measure the hidden part. */
function computeFigures(ride: PrivateRide, line: Segments<RoutePoint>, visibleLengthM: number) {
  const rideLengthM = computeLengthM(ride.segments);
  if (line.length === 0 || visibleLengthM === rideLengthM)
    return { distanceM: Math.round(rideLengthM), movingSeconds: Math.round(ride.movingSeconds) };

  const movingSeconds = sumMovingSeconds(line) ?? (ride.movingSeconds * visibleLengthM) / rideLengthM;
  return { distanceM: Math.round(visibleLengthM), movingSeconds: Math.round(movingSeconds) };
}

export function isPinPublic(position: Coordinate, line: Segments, zones: readonly Circle[]): boolean {
  // Every zone counts, cut or not, because taking a photo is a stop.
  if (zones.some((zone) => isInCircle(position, zone))) return false;
  const surroundings = { center: position, radiusM: MAX_PIN_OFFSET_M };
  return line.some((stretch) =>
    stretch.some((to, index) => findSpanInCircle(stretch[index - 1] ?? to, to, surroundings)),
  );
}

/**
 * Builds everything that other riders learn about a ride. `zoneCenters` holds all of the rider's
 * privacy zones, including those of this ride's ends; null shows the whole ride.
 */
export function buildPublicView(ride: PrivateRide, zoneCenters: readonly Coordinate[] | null): PublicView {
  const zones = zoneCenters?.map((center) => ({ center, radiusM: ZONE_RADIUS_M }));
  const line = zones
    ? findVisibleLine(ride.segments, zones).filter(
        (stretch) => computeLengthM([stretch]) >= MIN_STRETCH_LENGTH_M,
      )
    : ride.segments.filter((segment) => segment.length > 1);
  const lengthM = computeLengthM(line);
  const route = createPublicRoute(line, lengthM);

  return {
    preview: {
      ...computeFigures(ride, line, lengthM),
      route: route.map(encodePolyline),
      thumbnailRoute: createThumbnailRoute(route),
      bends: computeBendStats(line),
    },
    photoPins: ride.photoPositions.map((position) =>
      position && isPinPublic(position, line, zones ?? []) ? position : null,
    ),
  };
}

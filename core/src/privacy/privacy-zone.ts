import { computeDestination } from '../geo/bearing';
import type { Coordinate, Segments } from '../geo/coordinate';
import { computeDistanceM } from '../geo/distance';

export const ZONE_RADIUS_M = 1000;
const MAX_CENTER_OFFSET_M = 500;
const ZONE_REUSE_DISTANCE_M = 250;

export interface PrivacyZone {
  /** The ride end that created the zone. */
  anchor: Coordinate;
  center: Coordinate;
}

/** The first and last point; empty for a ride with no points. */
export function getRideEnds(segments: Segments): Coordinate[] {
  const nonEmptySegments = segments.filter((segment) => segment.length > 0);
  return [nonEmptySegments[0]?.[0], nonEmptySegments.at(-1)?.at(-1)].flatMap((end) =>
    end ? [{ lat: end.lat, lng: end.lng }] : [],
  );
}

function createZone(anchor: Coordinate, getRandomFraction: () => number): PrivacyZone {
  // The square root spreads centers evenly over the disc, so no part of it is a better guess for the anchor.
  const offsetM = MAX_CENTER_OFFSET_M * Math.sqrt(getRandomFraction());
  return { anchor, center: computeDestination(anchor, 360 * getRandomFraction(), offsetM) };
}

/** Returns a new zone for each of `ends` that no zone serves. `getRandomFraction` must be a secure source. */
export function createMissingZones(
  ends: readonly Coordinate[],
  existingZones: readonly PrivacyZone[],
  getRandomFraction: () => number,
): PrivacyZone[] {
  const newZones: PrivacyZone[] = [];
  for (const end of ends) {
    const servesEnd = (zone: PrivacyZone) => computeDistanceM(zone.anchor, end) <= ZONE_REUSE_DISTANCE_M;
    if (!existingZones.some(servesEnd) && !newZones.some(servesEnd))
      newZones.push(createZone(end, getRandomFraction));
  }
  return newZones;
}

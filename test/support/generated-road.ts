import { computeDestination } from '@bendline/core/geo/bearing';
import type { Coordinate } from '@bendline/core/geo/coordinate';
import { createRandom } from '../../dev/region/random';

export interface RoadPiece {
  lengthM: number;
  turnDeg: number;
}

export const ROAD_ORIGIN: Coordinate = { lat: 46.5, lng: 11.8 };

export const createStraight = (lengthM: number): RoadPiece => ({ lengthM, turnDeg: 0 });

/** A positive `turnDeg` turns right. */
export const createArc = (radiusM: number, turnDeg: number): RoadPiece => ({
  lengthM: (Math.abs(turnDeg) * Math.PI * radiusM) / 180,
  turnDeg,
});

/** The road's centre line with one point per metre, so an index is a distance along it. */
export function buildRoad(pieces: RoadPiece[], origin = ROAD_ORIGIN, initialBearingDeg = 0): Coordinate[] {
  const points = [origin];
  let position = origin;
  let bearingDeg = initialBearingDeg;
  for (const { lengthM, turnDeg } of pieces) {
    const stepCount = Math.round(lengthM);
    for (let step = 0; step < stepCount; step += 1) {
      bearingDeg += turnDeg / stepCount;
      position = computeDestination(position, bearingDeg, 1);
      points.push(position);
    }
  }
  return points;
}

/** `bendCount` bends of 50 to 170 degrees and 25 to 200 m radius, in random directions, between straights. */
export function createWindingPieces(bendCount: number, seed: number): RoadPiece[] {
  const random = createRandom(seed).nextFloat;
  const bends = Array.from({ length: bendCount }, () => [
    createArc(25 + random() * 175, (50 + random() * 120) * (random() < 0.5 ? -1 : 1)),
    createStraight(120 + random() * 300),
  ]);
  return [createStraight(200), ...bends.flat()];
}

/** Every `spacingM`-th point and the last, moved by Gaussian noise of `noiseM` on each axis. */
export function sampleRoad(road: Coordinate[], spacingM: number, noiseM = 0, seed = 1): Coordinate[] {
  const random = createRandom(seed).nextFloat;
  return road
    .filter((_, index) => index % spacingM === 0 || index === road.length - 1)
    .map((point) =>
      computeDestination(point, random() * 360, noiseM * Math.sqrt(-2 * Math.log(1 - random()))),
    );
}

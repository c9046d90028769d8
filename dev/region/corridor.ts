import type { NoiseFunction2D } from 'simplex-noise';
import { clampValue, createShape, measureDistance, offsetPoint, smoothLine, type Point } from './plane';
import type { Random } from './random';
import type { TownLink } from './towns';

const RIVER_OFFSET_M = 260;
const HAIRPIN_WIDTH_M = 46;
const LAKE_STEP_COUNT = 22;

type Corridor = ReturnType<typeof createCorridor>;

/** A curved coordinate system between two towns, shared by a road, its river and its lake. */
export function createCorridor({ from, to }: TownLink, noise: NoiseFunction2D, random: Random) {
  const lengthM = measureDistance(from.point, to.point);
  const angle = Math.atan2(to.point.y - from.point.y, to.point.x - from.point.x);
  const noiseRow = random.nextFloat(0, 200);
  const sampleNoise = (alongM: number, wavelengthM: number) =>
    noise(alongM / wavelengthM, noiseRow + wavelengthM);

  return {
    lengthM,
    random,
    sampleNoise,
    /** 0 at both towns, rising to 1 at `rampM` from them. */
    computeTaper: (alongM: number, rampM: number) =>
      clampValue(Math.min(alongM, lengthM - alongM) / rampM, 0, 1),
    locatePoint: (alongM: number, lateralM: number): Point => {
      const swingM = lengthM * 0.15 * sampleNoise(alongM, 6500) + 330 * sampleNoise(alongM, 2300);
      const curveM = Math.sin((Math.PI * alongM) / lengthM) * swingM;
      return offsetPoint(from.point, { x: alongM, y: curveM + lateralM }, angle);
    },
  };
}

function createBends(corridor: Corridor, startM: number, endM: number, amplitudeM: number): Point[] {
  const points = [];
  for (let alongM = startM; alongM < endM - 120; alongM += corridor.random.nextFloat(130, 260)) {
    const wave = corridor.sampleNoise(alongM, 1500) + 0.55 * corridor.sampleNoise(alongM, 430);
    points.push(corridor.locatePoint(alongM, wave * amplitudeM * corridor.computeTaper(alongM, 500)));
  }
  return points;
}

function createHairpins({ random, locatePoint }: Corridor, startM: number, endM: number): Point[] {
  const points = [];
  const skew = random.nextFloat(-0.5, 0.5);
  const locateSkewedPoint = (alongM: number, lateralM: number) =>
    locatePoint(alongM + lateralM * skew, lateralM);
  let side = random.pickItem([-1, 1]);
  for (let alongM = startM + 100; alongM < endM - 150; alongM += random.nextFloat(110, 190)) {
    const apexM = side * random.nextFloat(130, 380);
    const entryM = apexM - side * HAIRPIN_WIDTH_M;
    points.push(
      locateSkewedPoint(alongM - random.nextFloat(0, 45), apexM * 0.25),
      locateSkewedPoint(alongM, entryM),
      locateSkewedPoint(alongM, apexM),
      locateSkewedPoint(alongM + HAIRPIN_WIDTH_M, apexM),
      locateSkewedPoint(alongM + HAIRPIN_WIDTH_M, entryM),
    );
    side = -side;
  }
  return points;
}

function finishRoad(corridor: Corridor, controlPoints: Point[]) {
  return createShape(smoothLine([...controlPoints, corridor.locatePoint(corridor.lengthM, 0)], 3));
}

export function createValleyRoad(corridor: Corridor) {
  return finishRoad(corridor, createBends(corridor, 0, corridor.lengthM, corridor.random.nextFloat(45, 125)));
}

export function createPassRoad(corridor: Corridor) {
  const { lengthM, random } = corridor;
  const climbStartM = lengthM * random.nextFloat(0.25, 0.35);
  const descentEndM = lengthM * random.nextFloat(0.64, 0.75);
  return finishRoad(corridor, [
    ...createBends(corridor, 0, climbStartM, 170),
    ...createHairpins(corridor, climbStartM, lengthM * 0.43),
    ...createBends(corridor, lengthM * 0.43, lengthM * 0.58, 190),
    ...createHairpins(corridor, lengthM * 0.58, descentEndM),
    ...createBends(corridor, descentEndM, lengthM, 170),
  ]);
}

export function createRiver({ lengthM, locatePoint, sampleNoise, computeTaper }: Corridor) {
  const stepCount = Math.round(lengthM / 170);
  const points = Array.from({ length: stepCount + 1 }, (_, step) => {
    const alongM = (lengthM * step) / stepCount;
    const taper = computeTaper(alongM, 1200);
    const meanderM = 75 * computeTaper(alongM, 150) * sampleNoise(alongM, 420);
    const { x, y } = locatePoint(alongM, taper * RIVER_OFFSET_M + meanderM);
    // All rivers of a town meet at one point, south-east of its centre.
    return { x: x + (1 - taper) * 190, y: y + (1 - taper) * 150 };
  });
  return createShape(smoothLine(points, 2));
}

/** Widens the river on the side away from the road. */
export function createLake({ lengthM, locatePoint, sampleNoise, random }: Corridor) {
  const halfLengthM = lengthM * random.nextFloat(0.14, 0.24);
  const widthM = random.nextFloat(550, 1050);
  const shore = Array.from({ length: 2 * LAKE_STEP_COUNT + 1 }, (_, step) => {
    const angle = (Math.PI * step) / LAKE_STEP_COUNT;
    const alongM = lengthM / 2 + halfLengthM * Math.cos(angle);
    const roughness = 1 + 0.3 * sampleNoise(alongM, 1300) + 0.12 * sampleNoise(alongM, 350);
    const extentM = step < LAKE_STEP_COUNT ? widthM * roughness : 85;
    return locatePoint(alongM, RIVER_OFFSET_M + Math.sin(angle) * extentM);
  });
  return {
    ...createShape(smoothLine(shore, 2)),
    center: locatePoint(lengthM / 2, RIVER_OFFSET_M + widthM * 0.4),
  };
}

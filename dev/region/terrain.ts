import { createNoise2D } from 'simplex-noise';
import { clampValue, type Point } from './plane';
import { createRandom } from './random';
import { getRegion } from './region';
import { REGION_RADIUS_M } from './towns';

const CELL_SIZE_M = 300;
const GRID_RADIUS = Math.ceil((REGION_RADIUS_M + 9000) / CELL_SIZE_M);
const GRID_SIZE = 2 * GRID_RADIUS + 1;
const VALLEY_RADIUS_CELLS = 10;
const VALLEY_FLOOR_M = 700;

const noise = createNoise2D(createRandom(11).nextFloat);

export interface TerrainSample {
  elevationM: number;
  /** Positive inside a wood. */
  woodLevel: number;
  /** Positive inside a lake. Always negative in the region, whose lakes are polygons. */
  lakeLevel: number;
}

function stampValley(grid: Float32Array, point: Point) {
  const centerColumn = point.x / CELL_SIZE_M + GRID_RADIUS;
  const centerRow = point.y / CELL_SIZE_M + GRID_RADIUS;
  for (
    let row = Math.ceil(centerRow - VALLEY_RADIUS_CELLS);
    row < centerRow + VALLEY_RADIUS_CELLS;
    row += 1
  ) {
    const firstColumn = Math.ceil(centerColumn - VALLEY_RADIUS_CELLS);
    for (let column = firstColumn; column < centerColumn + VALLEY_RADIUS_CELLS; column += 1) {
      const distance = Math.sqrt((column - centerColumn) ** 2 + (row - centerRow) ** 2);
      const fraction = Math.min(1, distance / VALLEY_RADIUS_CELLS);
      const index = row * GRID_SIZE + column;
      grid[index] = Math.max(grid[index] ?? 0, 1 - fraction * fraction * (3 - 2 * fraction));
    }
  }
}

function createValleyGrid(): Float32Array {
  const grid = new Float32Array(GRID_SIZE * GRID_SIZE);
  const { rivers, lakes } = getRegion();
  for (const { points } of [...rivers, ...lakes]) {
    for (const point of points.filter((_, index) => index % 8 === 0)) stampValley(grid, point);
  }
  return grid;
}

let valleyGrid: Float32Array | undefined;

function computeSplineWeight(distance: number): number {
  return distance < 0.5 ? 0.75 - distance * distance : 0.5 * (1.5 - distance) ** 2;
}

/** 1 on a river, falling to 0 on the ridges. A quadratic B-spline keeps the grid out of the hill shading. */
function sampleValleyDepth(x: number, y: number): number {
  if (Math.max(Math.abs(x), Math.abs(y)) > (GRID_RADIUS - 2) * CELL_SIZE_M) return 0;
  valleyGrid ??= createValleyGrid();
  const exactColumn = x / CELL_SIZE_M + GRID_RADIUS;
  const exactRow = y / CELL_SIZE_M + GRID_RADIUS;
  let depth = 0;
  for (let row = Math.round(exactRow) - 1; row <= Math.round(exactRow) + 1; row += 1) {
    const rowWeight = computeSplineWeight(Math.abs(row - exactRow));
    for (let column = Math.round(exactColumn) - 1; column <= Math.round(exactColumn) + 1; column += 1) {
      const weight = rowWeight * computeSplineWeight(Math.abs(column - exactColumn));
      depth += weight * (valleyGrid[row * GRID_SIZE + column] ?? 0);
    }
  }
  return depth;
}

/** Sums octaves from `maxWavelengthM` down to `minWavelengthM`. */
function sampleFractal(x: number, y: number, maxWavelengthM: number, minWavelengthM: number, gain: number) {
  let sum = 0;
  let amplitude = 1;
  for (let wavelengthM = maxWavelengthM; wavelengthM > minWavelengthM; wavelengthM /= 2.1) {
    sum += amplitude * noise(x / wavelengthM + wavelengthM, y / wavelengthM);
    amplitude *= gain;
  }
  return sum;
}

/** Folded noise, whose creases form mountain crests. */
function sampleRidges(x: number, y: number, minWavelengthM: number) {
  let sum = 0;
  let amplitude = 1;
  for (let wavelengthM = 8000; wavelengthM > minWavelengthM; wavelengthM /= 2.1) {
    const value = noise(x / wavelengthM, y / wavelengthM + wavelengthM);
    sum += amplitude * (0.4 - Math.sqrt(value * value + 0.004));
    amplitude *= 0.42;
  }
  return sum;
}

/** Defined for the whole world. Detail finer than `spacingM`, the distance between samples, is omitted. */
export function sampleTerrain(x: number, y: number, spacingM: number): TerrainSample {
  const minWavelengthM = Math.max(70, spacingM * 3);
  const outsideM = Math.sqrt(x * x + y * y) - REGION_RADIUS_M;
  const outsideFraction = clampValue(outsideM / 12_000, 0, 1);
  const landformLevel = outsideM > 0 ? sampleFractal(x, y, 120_000, 8000, 0.7) : 0;
  const lowlandBias = Math.min(0.6, 0.25 + outsideM / 400_000);
  const lowlandFraction = outsideFraction * clampValue(lowlandBias + 0.35 * landformLevel, 0, 0.8);
  const reliefM =
    (1 - sampleValleyDepth(x, y)) * (900 + 800 * sampleRidges(x, y, Math.max(350, spacingM * 3)));
  const hillsM = 32 * sampleFractal(x, y, 1500, Math.max(150, minWavelengthM), 0.4);
  const heightM = reliefM * (1 - lowlandFraction) + hillsM;
  // Woods cover the slopes between the valley meadows and the tree line.
  const slopeBias = Math.min(heightM / 260 - 0.42, 0.42 - 0.75 * lowlandFraction, (860 - heightM) / 260);
  const basinLevel = outsideM > 0 ? sampleFractal(x, y, 14_000, minWavelengthM, 0.45) : 0;

  return {
    elevationM: VALLEY_FLOOR_M + heightM,
    woodLevel: slopeBias + 0.5 * sampleFractal(x, y, 9000, Math.max(70, spacingM * 2), 0.76),
    lakeLevel: outsideFraction * basinLevel - 0.3 - reliefM / 1400,
  };
}

import type { Coordinate } from '@bendline/core/geo/coordinate';
import { countPoints, simplifySegments } from '@bendline/core/geo/simplify';
import type { MapLine } from '../../../services/map';
import type { SpeedSection } from './speed-profile';

const MAX_POINT_COUNT = 2000;
const MAX_SIMPLIFIER_INPUT_COUNT = 4 * MAX_POINT_COUNT;

/** Slowest first. A data scale, so it is the same for every theme and accent. */
export const SPEED_COLORS = ['#2563eb', '#06b6d4', '#65c21a', '#f59e0b', '#e11d48'] as const;

/** SPEED_COLORS divide this range into equal bands. */
export interface SpeedScale {
  minMps: number;
  maxMps: number;
}

function getSpeedColor(speedMps: number, { minMps, maxMps }: SpeedScale): string {
  const bandIndex = Math.floor(((speedMps - minMps) / (maxMps - minMps)) * SPEED_COLORS.length);
  return SPEED_COLORS[Math.min(bandIndex, SPEED_COLORS.length - 1)] ?? SPEED_COLORS[0];
}

interface ColoredLine {
  coordinates: readonly Coordinate[];
  color: string;
}

/** Joins consecutive lines that have the same colour and share their boundary point. */
function joinLines(lines: readonly ColoredLine[]): ColoredLine[] {
  const joinedLines: ColoredLine[] = [];
  for (const line of lines) {
    const previous = joinedLines.at(-1);
    if (previous?.color === line.color && previous.coordinates.at(-1) === line.coordinates[0])
      previous.coordinates = previous.coordinates.concat(line.coordinates.slice(1));
    else joinedLines.push({ ...line });
  }
  return joinedLines;
}

/** The route coloured by speed, with at most MAX_POINT_COUNT points. */
export function createSpeedLines(sections: readonly SpeedSection[], scale: SpeedScale): MapLine[] {
  // Simplifying dominates the cost of opening a long ride, so its input is decimated first.
  const stride = Math.ceil(countPoints(sections.map(({ points }) => points)) / MAX_SIMPLIFIER_INPUT_COUNT);
  const lines = joinLines(
    sections.map(({ points, speedMps }) => ({
      coordinates: points.filter((_, index) => index % stride === 0 || index === points.length - 1),
      color: getSpeedColor(speedMps, scale),
    })),
  );
  // Simplifying can drop lines, but it keeps each remaining line's first point.
  const colorsByFirstPoint = new Map(lines.map(({ coordinates, color }) => [coordinates[0], color]));
  return simplifySegments(
    lines.map((line) => line.coordinates),
    MAX_POINT_COUNT,
  ).map((coordinates, index) => ({
    id: `speed-${index}`,
    coordinates,
    color: colorsByFirstPoint.get(coordinates[0]) ?? SPEED_COLORS[0],
    width: 5,
    zIndex: 2,
  }));
}

/** A wider line of one colour under `speedLines`, which separates them from the map. */
export function createCasingLines(speedLines: readonly MapLine[], color: string): MapLine[] {
  return joinLines(speedLines.map(({ coordinates }) => ({ coordinates, color }))).map((line, index) => ({
    ...line,
    id: `casing-${index}`,
    width: 9,
    zIndex: 1,
  }));
}

import type { NoiseFunction2D } from 'simplex-noise';
import { interpolatePoint, measureDistance, type Point } from '../../region/plane';
import type { Random } from '../../region/random';
import type { Lighting } from './lighting';
import {
  defineGradient,
  drawGlow,
  fillCircle,
  fillPath,
  formatPath,
  mixColors,
  PICTURE_HEIGHT,
  PICTURE_WIDTH,
  repeatElement,
} from './svg';

export interface Scene {
  lighting: Lighting;
  random: Random;
  noise: NoiseFunction2D;
}

function drawCloud({ random, lighting }: Scene): string {
  const x = random.nextFloat(0, PICTURE_WIDTH);
  const y = random.nextFloat(60, 280);
  return repeatElement(5, () => {
    const center = { x: x + random.nextFloat(-120, 120), y: y + random.nextFloat(-16, 16) };
    return drawGlow(
      center,
      random.nextFloat(90, 210),
      random.nextFloat(10, 26),
      lighting.sun,
      lighting.hasStars ? 0.08 : 0.45,
    );
  });
}

/** The sun is always on the left; the caller mirrors some pictures. */
export function drawSky(scene: Scene): string {
  const { lighting, random } = scene;
  const sun = { x: random.nextFloat(140, 420), y: lighting.sunY };
  const drawStar = () =>
    fillCircle(
      random.nextFloat(0, PICTURE_WIDTH),
      random.nextFloat(0, 300),
      random.nextFloat(0.5, 1.6),
      '#dfe6ff',
    );
  return [
    defineGradient('sky', [...lighting.sky, lighting.haze]),
    fillPath(`M0 0H${PICTURE_WIDTH}V640H0Z`, 'url(#sky)'),
    repeatElement(lighting.hasStars ? 110 : 0, drawStar),
    drawGlow(sun, 360, 320, lighting.sun, lighting.hasStars ? 0.2 : 0.7),
    fillCircle(sun.x, sun.y, lighting.hasStars ? 22 : 34, lighting.sun),
    repeatElement(4, () => drawCloud(scene)),
  ].join('');
}

/** Midpoint displacement. The result excludes `from`. */
function createJaggedLine(random: Random, from: Point, to: Point, depth = 5): Point[] {
  if (depth === 0) return [to];
  const range = measureDistance(from, to) * 0.11;
  const { x, y } = interpolatePoint(from, to, 0.5);
  const middle = { x: x + random.nextFloat(-range, range), y: y + random.nextFloat(-range, range) };
  return [
    ...createJaggedLine(random, from, middle, depth - 1),
    ...createJaggedLine(random, middle, to, depth - 1),
  ];
}

function drawPeak({ random, lighting }: Scene, summit: Point, baseY: number, hazeFraction: number): string {
  const id = `peak-${Math.round(summit.x)}-${Math.round(summit.y)}`;
  const height = baseY - summit.y;
  const descendFrom = (from: Point, slope: number) =>
    createJaggedLine(random, from, { x: from.x + slope * (baseY - from.y), y: baseY });
  const leftEdge = descendFrom(summit, -random.nextFloat(1, 1.5));
  const rightEdge = descendFrom(summit, random.nextFloat(1, 1.5));
  const outline = `${formatPath([...leftEdge.toReversed(), summit, ...rightEdge])}Z`;
  const formatFace = (from: Point, leftSlope: number, rightSlope: number) =>
    formatPath([...descendFrom(from, leftSlope).toReversed(), from, ...descendFrom(from, rightSlope)]);
  const snowLine = Array.from({ length: 41 }, (_, step) => ({
    x: summit.x + (step - 20) * 13,
    y: summit.y + (height - 170) * 0.5 + random.nextFloat(-20, 20),
  }));
  const litColor = mixColors(lighting.litRock, lighting.haze, hazeFraction);
  const shadeColor = mixColors(lighting.shadedRock, lighting.haze, hazeFraction);

  return `<clipPath id="${id}"><path d="${outline}"/></clipPath><g clip-path="url(#${id})">
    ${fillPath(outline, litColor)}
    ${fillPath(`${formatPath(snowLine)}V0H${summit.x - 260}Z`, mixColors(lighting.sun, litColor, 0.15 + hazeFraction))}
    ${repeatElement(4, () => fillPath(formatFace(random.pickItem(leftEdge), -0.45, -0.1), shadeColor, 0.26))}
    ${fillPath(`${formatPath([{ x: summit.x, y: 0 }, summit, ...descendFrom(summit, random.nextFloat(-0.25, 0.35))])}h900V0Z`, shadeColor, 0.82)}
    ${repeatElement(3, () => fillPath(formatFace(random.pickItem(rightEdge), 0.1, 0.45), litColor, 0.17))}
  </g>`;
}

/** Two ranges of peaks whose feet fade into haze at `baseY`. */
export function drawMountains(scene: Scene, baseY: number, maxHeight: number): string {
  const { random, lighting } = scene;
  const drawRange = (peakCount: number, heightFactor: number, hazeFraction: number) =>
    random
      .shuffleItems(Array.from({ length: peakCount }, (_, index) => index))
      .map((index) => {
        const x = ((index + random.nextFloat(0.15, 0.85)) * PICTURE_WIDTH) / peakCount;
        // Peaks are lower on the left, which leaves the sun visible.
        const height = maxHeight * heightFactor * random.nextFloat(0.72, 1) * (x < 480 ? 0.68 : 1);
        return drawPeak(scene, { x, y: baseY - height }, baseY, hazeFraction);
      })
      .join('');
  const haze = fillPath(`M0 ${baseY - 190}H${PICTURE_WIDTH}V${baseY + 1}H0Z`, 'url(#haze)');
  return [
    defineGradient('haze', [`${lighting.haze}00`, `${lighting.haze}66`, lighting.haze]),
    drawRange(6, 0.78, 0.58),
    haze,
    drawRange(4, 1, 0.05),
    haze,
    fillPath(`M0 ${baseY}H${PICTURE_WIDTH}V${PICTURE_HEIGHT}H0Z`, lighting.haze),
  ].join('');
}

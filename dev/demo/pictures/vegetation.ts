import type { Point } from '../../region/plane';
import type { Random } from '../../region/random';
import type { Scene } from './backdrop';
import {
  defineGradient,
  fillPath,
  formatPath,
  mixColors,
  PICTURE_HEIGHT,
  PICTURE_WIDTH,
  repeatElement,
} from './svg';

interface HillOptions {
  /** The crest's mean y at the centre of the picture. */
  y: number;
  /** 0 at the horizon, 1 in the foreground. */
  proximity: number;
  /** How far the crest rises at the left and right edges. */
  edgeRise?: number;
  treeHeight?: number;
}

function formatConifer(random: Random, base: Point, height: number): string {
  const tierCount = Math.round(Math.min(15, 2 + height / 16));
  const createSide = (direction: number) =>
    Array.from({ length: tierCount }, (_, tier) => {
      const fraction = (tier + 1) / tierCount;
      const width = direction * height * 0.21 * fraction * random.nextFloat(0.78, 1.15);
      const y = base.y - height * (1 - 0.9 * fraction);
      const innerWidth = tier === tierCount - 1 ? direction * height * 0.014 : width * 0.42;
      return [
        { x: base.x + width, y },
        { x: base.x + innerWidth, y: y - height * 0.014 },
      ];
    })
      .flat()
      .concat({ x: base.x + direction * height * 0.016, y: base.y + height * 0.04 });
  return `${formatPath([{ x: base.x, y: base.y - height }, ...createSide(1), ...createSide(-1).toReversed()])}Z`;
}

/** A cluster of conifers around `base`, drawn from the farthest to the nearest. */
export function drawConifers(
  { random, lighting }: Scene,
  base: Point,
  height: number,
  count: number,
): string {
  return repeatElement(count, (index) => {
    const x = base.x + random.nextFloat(-0.42, 0.42) * height;
    const color = mixColors(lighting.shadow, lighting.grass, 0.26 * (1 - (index + 1) / count));
    return fillPath(
      formatConifer(random, { x, y: base.y + index * 2 }, height * random.nextFloat(0.55, 1)),
      color,
    );
  });
}

function createCrest({ noise }: Scene, { y, edgeRise = 0 }: HillOptions): Point[] {
  return Array.from({ length: PICTURE_WIDTH / 6 + 1 }, (_, step) => {
    const x = step * 6;
    const rise = edgeRise * ((2 * x) / PICTURE_WIDTH - 1) ** 2;
    return { x, y: y - rise + 24 * noise(x / 620, y) + 5 * noise(x / 170, -y) };
  });
}

function fillBelowCrest(crest: Point[], id: string, colors: string[]): string {
  return defineGradient(id, colors) + fillPath(`${formatPath(crest)}V${PICTURE_HEIGHT}H0Z`, `url(#${id})`);
}

/** A wooded ridge with mist at its foot. */
export function drawWoodedHill(scene: Scene, options: HillOptions): string {
  const { random, lighting, noise } = scene;
  const { y, proximity, treeHeight = 14 + 50 * proximity ** 2 } = options;
  const distantColor = mixColors(lighting.haze, lighting.shadedRock, 0.5);
  const color = mixColors(distantColor, mixColors(lighting.shadow, lighting.grass, 0.16), proximity);
  const mistColor = mixColors(color, lighting.haze, 0.5 * (1.1 - proximity));
  const crest = createCrest(scene, options);
  const trees = crest
    .filter(({ x }) => noise(x / 260, y + 50) > -0.5 && random.nextBoolean(20 / treeHeight))
    .map((point) =>
      formatConifer(
        random,
        { x: point.x, y: point.y + treeHeight * 0.2 },
        treeHeight * random.nextFloat(0.65, 1.25),
      ),
    );
  return fillPath(trees.join(''), color) + fillBelowCrest(crest, `wood-${y}`, [color, mistColor, mistColor]);
}

export function drawMeadow(scene: Scene, options: HillOptions): string {
  const { grass, haze, shadow } = scene.lighting;
  const color = mixColors(grass, haze, 0.5 * (1 - options.proximity));
  return fillBelowCrest(createCrest(scene, options), `meadow-${options.y}`, [
    color,
    mixColors(color, shadow, 0.5),
  ]);
}

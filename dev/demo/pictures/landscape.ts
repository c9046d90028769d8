import { createNoise2D } from 'simplex-noise';
import type { Point } from '../../region/plane';
import { createRandom, getCyclicItem } from '../../region/random';
import { drawMountains, drawSky, type Scene } from './backdrop';
import { LIGHTINGS, type LightingName } from './lighting';
import { drawHairpinRoad, drawSweepingRoad } from './roads';
import {
  createSvgDocument,
  defineGradient,
  drawGlow,
  fillCircle,
  fillPath,
  mixColors,
  PICTURE_WIDTH,
  repeatElement,
  strokePath,
} from './svg';
import { drawConifers, drawMeadow, drawWoodedHill } from './vegetation';

const SHORE_Y = 490;
const LIGHTING_ORDER: LightingName[] = [
  'morning',
  'sunset',
  'noon',
  'golden',
  'autumn',
  'dawn',
  'mist',
  'dusk',
];

function drawChapel({ lighting }: Scene, { x, y }: Point): string {
  const wall = mixColors('#ffffff', lighting.litRock, 0.45);
  const roof = mixColors('#a3402c', lighting.shadow, 0.35);
  return `<g transform="translate(${x} ${y})">
    ${fillPath('M-34 0H76L120 9H-10Z', lighting.shadow, 0.25)}
    ${fillPath('M0 0V-34H76V0Z', mixColors(wall, lighting.shadedRock, 0.3))}
    ${fillPath('M-34 0V-88H-8V-34H4V0Z', wall)}
    ${fillPath('M-8 -58H66L82 -32H-8ZM-38 -87L-21 -146L-4 -87Z', roof)}
    ${strokePath('M-21 -76v8M20 -22v9M40 -22v9M60 -22v9M-21 -14v11', lighting.hasStars ? '#ffd27a' : lighting.shadow, 6)}
  </g>`;
}

function drawRoadScene(scene: Scene): string[] {
  return [
    drawSky(scene),
    drawMountains(scene, 490, 390),
    drawWoodedHill(scene, { y: 470, proximity: 0.3, edgeRise: 70 }),
    drawWoodedHill(scene, { y: 495, proximity: 0.6, edgeRise: 40 }),
    drawMeadow(scene, { y: 500, proximity: 0.8 }),
    drawSweepingRoad(scene, 485),
    drawConifers(scene, { x: 1090, y: 610 }, 230, 7),
    drawConifers(scene, { x: 60, y: 760 }, 420, 4),
  ];
}

function drawLakeScene(scene: Scene): string[] {
  const { random, lighting } = scene;
  const shore = [
    drawSky(scene),
    drawMountains(scene, SHORE_Y - 10, 380),
    drawWoodedHill(scene, { y: 462, proximity: 0.35, edgeRise: 70 }),
    drawWoodedHill(scene, { y: 505, proximity: 0.7, edgeRise: 130 }),
  ];
  const water = `M0 ${SHORE_Y}H${PICTURE_WIDTH}V800H0Z`;
  const deepColor = mixColors(mixColors(lighting.sky[0], '#0b7f86', 0.45), lighting.shadow, 0.35);
  const drawRipple = () => {
    const depth = random.nextFloat() ** 2;
    const path = `M${random.nextFloat(-50, PICTURE_WIDTH)} ${SHORE_Y + 4 + depth * 300}h${random.nextFloat(30, 110) * (1 + depth)}`;
    return strokePath(path, lighting.sky[2], 1 + depth * 1.5, 0.2);
  };
  return [
    `<g id="shore">${shore.join('')}</g><clipPath id="lake"><path d="${water}"/></clipPath>`,
    `<g clip-path="url(#lake)"><use href="#shore" transform="matrix(1 0 0 -0.75 0 ${SHORE_Y * 1.75})"/></g>`,
    defineGradient('water', [`${lighting.haze}55`, `${deepColor}77`, `${deepColor}dd`]),
    fillPath(water, 'url(#water)'),
    repeatElement(70, drawRipple),
    fillPath('M0 715C120 712 260 750 420 800H0Z', lighting.shadow),
    drawConifers(scene, { x: 70, y: 755 }, 360, 5),
  ];
}

function drawPassScene(scene: Scene): string[] {
  return [
    drawSky(scene),
    drawMountains(scene, 420, 350),
    drawWoodedHill(scene, { y: 410, proximity: 0.35, edgeRise: 70 }),
    drawMeadow(scene, { y: 425, proximity: 0.7, edgeRise: 40 }),
    drawGlow({ x: 480, y: 540 }, 620, 120, scene.lighting.sun, 0.22),
    drawHairpinRoad(scene, 265),
    drawConifers(scene, { x: 210, y: 480 }, 70, 8),
    drawConifers(scene, { x: 1010, y: 535 }, 85, 7),
    drawConifers(scene, { x: 90, y: 590 }, 140, 8),
    drawConifers(scene, { x: 1150, y: 640 }, 170, 6),
    drawConifers(scene, { x: 20, y: 830 }, 290, 4),
  ];
}

function drawForestScene(scene: Scene): string[] {
  const ridges = [0.12, 0.3, 0.5, 0.75, 1].map((proximity, index) => {
    const y = 440 + index * 82;
    const mist = drawGlow(
      { x: scene.random.nextFloat(200, 1000), y: y - 20 },
      600,
      70,
      scene.lighting.sky[2],
      0.5,
    );
    return (
      mist +
      drawWoodedHill(scene, {
        y,
        proximity,
        edgeRise: index % 2 === 0 ? 70 : -35,
        treeHeight: 16 + index ** 2 * 7,
      })
    );
  });
  return [drawSky(scene), drawMountains(scene, 470, 320), ...ridges];
}

function drawMeadowScene(scene: Scene): string[] {
  const { random, lighting } = scene;
  const drawFlower = () => {
    const depth = random.nextFloat();
    const color = mixColors(random.pickItem(['#ffffff', '#ffd84d']), lighting.grass, 0.3);
    return fillCircle(random.nextFloat(0, PICTURE_WIDTH), 725 + depth * 75, 1 + depth * 2, color);
  };
  return [
    drawSky(scene),
    drawMountains(scene, 540, 460),
    drawWoodedHill(scene, { y: 505, proximity: 0.3, edgeRise: 60 }),
    drawWoodedHill(scene, { y: 555, proximity: 0.62, edgeRise: 70 }),
    drawMeadow(scene, { y: 570, proximity: 0.6, edgeRise: -40 }),
    drawConifers(scene, { x: 560, y: 606 }, 110, 4),
    drawChapel(scene, { x: 420, y: 620 }),
    drawMeadow(scene, { y: 685, proximity: 1, edgeRise: 50 }),
    repeatElement(130, drawFlower),
    drawConifers(scene, { x: 1120, y: 760 }, 330, 4),
  ];
}

const SCENE_PAINTERS = {
  road: drawRoadScene,
  lake: drawLakeScene,
  pass: drawPassScene,
  forest: drawForestScene,
  meadow: drawMeadowScene,
};

export type Subject = keyof typeof SCENE_PAINTERS;

/** The first picture index from `minIndex` that shows `subject` in `lighting`. */
export function findPictureIndex(subject: Subject, lighting: LightingName, minIndex: number): number {
  // The subject and lighting counts are coprime, so every combination occurs.
  const isMatch =
    getCyclicItem(Object.keys(SCENE_PAINTERS), minIndex) === subject &&
    getCyclicItem(LIGHTING_ORDER, minIndex) === lighting;
  return isMatch ? minIndex : findPictureIndex(subject, lighting, minIndex + 1);
}

export function createScene(pictureIndex: number): Scene {
  const random = createRandom(pictureIndex);
  const lighting = LIGHTINGS[getCyclicItem(LIGHTING_ORDER, pictureIndex)];
  return { random, lighting, noise: createNoise2D(random.nextFloat) };
}

/** Consecutive indices differ in subject (road, lake, pass, forest, meadow) and in time of day. */
export function drawLandscape(pictureIndex: number): string {
  const scene = createScene(pictureIndex);
  const elements = getCyclicItem(Object.values(SCENE_PAINTERS), pictureIndex)(scene);
  const transform = scene.random.nextBoolean() ? `matrix(-1 0 0 1 ${PICTURE_WIDTH} 0)` : 'scale(1)';
  return createSvgDocument([`<g transform="${transform}">`, ...elements, '</g>']);
}

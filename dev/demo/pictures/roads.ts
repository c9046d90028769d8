import { smoothLine, type Point } from '../../region/plane';
import type { Scene } from './backdrop';
import { defineGradient, fillPath, formatPath, mixColors, repeatElement, strokePath } from './svg';

const CAMERA_HEIGHT_M = 5;
const FOCAL_LENGTH_PX = 800;
const HALF_WIDTH_M = 3.4;

interface Camera {
  horizonY: number;
  heightM: number;
}

/** Projects a ground position, `x` metres to the right of the camera and `y` metres ahead of it. */
function projectGroundPoint({ horizonY, heightM }: Camera, { x, y }: Point): Point {
  return { x: 600 + (FOCAL_LENGTH_PX * x) / y, y: horizonY + (FOCAL_LENGTH_PX * heightM) / y };
}

function offsetLine(line: Point[], offsetM: number): Point[] {
  return line.map((point, index) => {
    const before = line[index - 1] ?? point;
    const after = line[index + 1] ?? point;
    const angle = Math.atan2(after.y - before.y, after.x - before.x);
    return { x: point.x + offsetM * Math.sin(angle), y: point.y - offsetM * Math.cos(angle) };
  });
}

function drawRoadSurface({ lighting }: Scene, camera: Camera, centerLine: Point[]): string {
  const formatStrip = (line: Point[], offsetM: number, halfWidthM: number) => {
    const outline = [
      ...offsetLine(line, offsetM - halfWidthM),
      ...offsetLine(line, offsetM + halfWidthM).toReversed(),
    ];
    return formatPath(outline.map((point) => projectGroundPoint(camera, point)));
  };
  const asphalt = mixColors('#454a55', lighting.shadow, 0.35);
  const paint = mixColors('#ffffff', lighting.haze, 0.3);
  return [
    defineGradient('asphalt', [
      mixColors(asphalt, lighting.haze, 0.5),
      mixColors(asphalt, lighting.haze, 0.14),
      asphalt,
    ]),
    fillPath(
      formatStrip(centerLine, 0, HALF_WIDTH_M + 0.7),
      mixColors(lighting.grass, lighting.litRock, 0.4),
      0.7,
    ),
    fillPath(formatStrip(centerLine, 0, HALF_WIDTH_M), 'url(#asphalt)'),
    fillPath(formatStrip(centerLine, HALF_WIDTH_M - 0.35, 0.09), paint),
    fillPath(formatStrip(centerLine, 0.35 - HALF_WIDTH_M, 0.09), paint),
    repeatElement(Math.floor(centerLine.length / 4), (dash) =>
      fillPath(formatStrip(centerLine.slice(dash * 4, dash * 4 + 3), 0, 0.09), paint),
    ),
  ].join('');
}

function drawMarkerPost({ lighting }: Scene, camera: Camera, position: Point): string {
  const { x, y } = projectGroundPoint(camera, position);
  const height = FOCAL_LENGTH_PX / position.y;
  return (
    strokePath(`M${x} ${y}v${-height}`, mixColors('#ffffff', lighting.haze, 0.3), height * 0.14) +
    strokePath(`M${x} ${y - height * 0.7}v${-height * 0.1}`, lighting.shadow, height * 0.14)
  );
}

/** An S-bend seen from the saddle. It ends 50 px below `horizonY`. */
export function drawSweepingRoad(scene: Scene, horizonY: number): string {
  const camera = { horizonY, heightM: CAMERA_HEIGHT_M };
  const swingM = scene.random.nextFloat(4, 8);
  const controlPoints = [
    { x: -1, y: 6 },
    { x: -1, y: 14 },
    { x: swingM, y: 25 },
    { x: -swingM * 1.6, y: 42 },
    { x: 0, y: 62 },
    { x: 24, y: 76 },
    { x: 70, y: 80 },
  ];
  const centerLine = smoothLine(controlPoints, 4);
  const posts = [-1, 1].flatMap((side) =>
    offsetLine(centerLine, side * (HALF_WIDTH_M + 0.9)).filter((_, index) => index % 9 === 0),
  );
  return (
    drawRoadSurface(scene, camera, centerLine) +
    posts.map((post) => drawMarkerPost(scene, camera, post)).join('')
  );
}

/** Stacked hairpins seen from the top of a pass. They end 190 px below `horizonY`. */
export function drawHairpinRoad(scene: Scene, horizonY: number): string {
  const turns = [104, 128, 156, 190].flatMap((y, index) => {
    const x = (index % 2 === 0 ? 1 : -1) * scene.random.nextFloat(32, 58);
    const entryX = x - Math.sign(x) * 18;
    return [
      { x: entryX, y: y - 10 },
      { x, y: y - 10 },
      { x, y: y + 10 },
      { x: entryX, y: y + 10 },
    ];
  });
  const controlPoints = [
    { x: -50, y: 70 },
    { x: -30, y: 92 },
    ...turns,
    { x: 40, y: 215 },
    { x: 90, y: 250 },
    { x: 210, y: 250 },
  ];
  return drawRoadSurface(scene, { horizonY, heightM: 60 }, smoothLine(controlPoints, 4));
}

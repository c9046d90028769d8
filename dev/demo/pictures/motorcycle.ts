import { drawMountains, drawSky } from './backdrop';
import { createScene } from './landscape';
import { MOTORCYCLE_PAINTERS } from './motorcycle-types';
import { createSvgDocument, defineGradient, drawGlow, fillPath, mixColors, strokePath } from './svg';
import { drawMeadow, drawWoodedHill } from './vegetation';

export interface MotorcycleStyle {
  type: keyof typeof MOTORCYCLE_PAINTERS;
  /** #rrggbb */
  color: string;
}

/** A side view at the roadside. `pictureIndex` selects the scenery and the time of day. */
export function drawMotorcycle({ type, color }: MotorcycleStyle, pictureIndex: number): string {
  const scene = createScene(pictureIndex);
  const { haze, shadow } = scene.lighting;
  const asphalt = mixColors('#7b808a', haze, 0.35);
  return createSvgDocument([
    drawSky(scene),
    drawMountains(scene, 500, 420),
    drawWoodedHill(scene, { y: 490, proximity: 0.12, edgeRise: 70 }),
    drawWoodedHill(scene, { y: 545, proximity: 0.32, edgeRise: 80, treeHeight: 30 }),
    drawMeadow(scene, { y: 560, proximity: 0.3 }),
    defineGradient('asphalt', [asphalt, mixColors(asphalt, shadow, 0.55)]),
    fillPath('M0 596H1200V800H0Z', 'url(#asphalt)'),
    strokePath('M0 608H1200', '#ffffff', 4, 0.5),
    fillPath('M60 750H330L316 762H36ZM520 750H790L796 762H516ZM980 750H1200V762H996Z', '#ffffff', 0.5),
    drawGlow({ x: 600, y: 660 }, 520, 34, '#000000', 0.6),
    drawGlow({ x: 336, y: 658 }, 120, 12, '#000000', 0.8),
    drawGlow({ x: 864, y: 658 }, 120, 12, '#000000', 0.8),
    defineGradient('paint', [mixColors(color, '#ffffff', 0.22), color, mixColors(color, '#000000', 0.35)]),
    defineGradient('metal', ['#f1f3f6', '#b9bfc9', '#737a86']),
    '<g transform="translate(160 166) scale(0.88)">',
    ...MOTORCYCLE_PAINTERS[type](color),
    '</g>',
  ]);
}

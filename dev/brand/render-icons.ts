import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { BRAND_MARK } from '../../client/src/components/brand-mark';

const AMBER = '#f59e0b';
const SLATE = '#0f172a';
const WHITE = '#ffffff';

// Android masks adaptive icons to their central 61%, hence the smaller scale.
const ICONS = [
  { name: 'icon', sizePx: 1024, scale: 0.8, background: SLATE, lineColor: AMBER, dotColor: WHITE },
  { name: 'adaptive-icon', sizePx: 1024, scale: 0.56, background: 'none', lineColor: AMBER, dotColor: WHITE },
  {
    name: 'adaptive-icon-monochrome',
    sizePx: 1024,
    scale: 0.56,
    background: 'none',
    lineColor: WHITE,
    dotColor: WHITE,
  },
  { name: 'splash-icon', sizePx: 1024, scale: 0.7, background: 'none', lineColor: AMBER, dotColor: AMBER },
  { name: 'favicon', sizePx: 64, scale: 0.95, background: SLATE, lineColor: AMBER, dotColor: WHITE },
];

for (const { name, sizePx, scale, background, lineColor, dotColor } of ICONS) {
  const { path, strokeWidth, endPoint } = BRAND_MARK;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${background}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${path}" fill="none" stroke="${lineColor}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
      <circle cx="${endPoint.cx}" cy="${endPoint.cy}" r="${endPoint.r}" fill="${dotColor}"/>
    </g>
  </svg>`;
  await sharp(Buffer.from(svg)).toFile(
    fileURLToPath(new URL(`../../client/assets/images/${name}.png`, import.meta.url)),
  );
}

import { fillCircle, fillPath, repeatElement, strokePath } from './svg';

// A motorcycle faces right on a 1000 by 560 grid. The axles are at x 200 and 800, and the ground is at y 560.
export const PAINT = 'url(#paint)';
export const METAL = 'url(#metal)';
export const BLACK = '#16181d';
export const GRAPHITE = '#2c3038';
export const STEEL = '#636a76';
export const SILVER = '#c9ced6';
export const GOLD = '#d5a23c';

function drawRing(radius: number, color: string, width: number, dashes = 'none'): string {
  return `<circle r="${radius}" fill="none" stroke="${color}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;
}

export function drawWheel(
  x: number,
  style: 'cast' | 'wire' | 'offRoad',
  rimColor: string,
  radius = 132,
): string {
  const rimRadius = radius - 35;
  const spokes =
    style === 'cast'
      ? repeatElement(
          5,
          (index) =>
            `<g transform="rotate(${index * 72 + x})">${strokePath(`M0 0V40L-15 ${rimRadius}M0 40L15 ${rimRadius}`, BLACK, 8)}</g>`,
        )
      : repeatElement(
          18,
          (index) =>
            `<g transform="rotate(${index * 20})">${strokePath(`M18 0L0 ${rimRadius}M-18 0L16 ${rimRadius - 2}`, SILVER, 1.5)}</g>`,
        );
  return `<g transform="translate(${x} ${560 - radius})">
    ${spokes}
    ${style === 'offRoad' ? drawRing(radius - 1, BLACK, 8, '15 9') : ''}
    ${drawRing(radius - 17, BLACK, 32)}${drawRing(radius - 16, '#2a2d34', 9)}
    ${drawRing(rimRadius, style === 'cast' ? GRAPHITE : rimColor, 10)}${drawRing(rimRadius + 2, rimColor, 3)}
    ${drawRing(x > 500 ? 55 : 42, '#aab0ba', 16)}${drawRing(x > 500 ? 55 : 42, STEEL, 4, '3 8')}
    ${fillCircle(0, 0, 23, GRAPHITE)}
  </g>`;
}

export function drawSwingarm(color: string): string {
  return [
    strokePath('M200 390L440 392M200 470L440 428', '#3d3a34', 6),
    strokePath('M368 385L398 285', STEEL, 12),
    repeatElement(6, (index) => strokePath(`M${360 + index * 3.6} ${362 - index * 12}l26 4`, GOLD, 6)),
    fillPath('M184 418L330 374L425 368L430 412L335 420L190 444Z', color),
    strokePath('M215 417L332 383L405 378', '#ffffff', 3, 0.2),
    fillCircle(200, 429, 11, SILVER),
  ].join('');
}

export function drawEngine(finColor: string, coverFill: string): string {
  return [
    fillPath('M400 255L640 215L636 320L612 400L590 468L430 474L396 420Z', BLACK),
    fillPath('M512 272L612 288L596 380L498 366Z', GRAPHITE),
    repeatElement(7, (index) => strokePath(`M${510 - index * 2} ${284 + index * 12}l102 15`, finColor, 4)),
    fillPath('M432 372Q470 352 520 372L590 388Q604 430 578 456H446Q420 420 432 372Z', coverFill),
    fillCircle(486, 410, 39, BLACK),
    fillCircle(486, 410, 35, coverFill),
    fillCircle(486, 410, 20, STEEL),
    fillCircle(560, 422, 21, BLACK),
    fillCircle(560, 422, 17, METAL),
    repeatElement(8, (index) =>
      fillCircle(486 + 29 * Math.cos(index * 0.785), 410 + 29 * Math.sin(index * 0.785), 2.2, SILVER),
    ),
  ].join('');
}

export function drawFork(tubeColor: string, axleY = 428): string {
  return [
    strokePath(`M800 ${axleY}L668 146`, SILVER, 14),
    strokePath(`M747 ${axleY - 113}L672 155`, tubeColor, 22),
    strokePath(`M800 ${axleY}l-16 -35`, GRAPHITE, 22),
    strokePath(`M748 ${axleY - 14}q-4 22 8 42`, GRAPHITE, 20),
    strokePath('M652 158l32 -14M680 220l32 -14', BLACK, 13),
    fillCircle(800, axleY, 9, SILVER),
  ].join('');
}

/** The handlebar with its lever and mirror; the grip is at height `y`. */
export function drawHandlebar(y: number, color: string): string {
  return [
    strokePath(`M668 146L660 ${y + 14}L632 ${y}`, color, 9),
    strokePath(`M636 ${y + 1}l-38 -4`, BLACK, 14),
    strokePath(`M646 ${y + 2}l8 -30l-12 -20`, color, 4),
    `<ellipse cx="638" cy="${y - 58}" rx="11" ry="17" fill="${color}"/>`,
  ].join('');
}

export function drawFootrest(): string {
  return (
    strokePath('M440 465L408 556h-14', GRAPHITE, 8) +
    strokePath('M418 398L388 432h46', SILVER, 6) +
    fillCircle(414, 390, 10, SILVER)
  );
}

export function drawHighlight(path: string): string {
  return strokePath(path, '#ffffff', 5, 0.45);
}

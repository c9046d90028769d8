import type { Point } from '../../region/plane';

export const PICTURE_WIDTH = 1200;
export const PICTURE_HEIGHT = 800;

/** Linear interpolation between two #rrggbb colours. */
export function mixColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    return Math.round(start + (end - start) * fraction);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function formatPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function fillPath(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function strokePath(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function fillCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

/** A top-to-bottom gradient with evenly spaced stops, for use as `url(#id)`. */
export function defineGradient(id: string, colors: readonly string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

/** An ellipse that fades to transparent. It renders much faster than a blur filter. */
export function drawGlow(
  { x, y }: Point,
  radiusX: number,
  radiusY: number,
  color: string,
  opacity: number,
): string {
  const id = `glow-${color.slice(1)}-${Math.round(x)}-${Math.round(y)}-${Math.round(radiusX)}`;
  return `<radialGradient id="${id}">
      <stop stop-color="${color}" stop-opacity="${opacity}"/>
      <stop offset="0.5" stop-color="${color}" stop-opacity="${opacity * 0.4}"/>
      <stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </radialGradient>
    <ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="url(#${id})"/>`;
}

export function repeatElement(count: number, drawElement: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawElement(index)).join('');
}

export function createSvgDocument(
  elements: string[],
  width = PICTURE_WIDTH,
  height = PICTURE_HEIGHT,
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${elements.join('')}</svg>`;
}

export function createSvgDataUrl(svg: string): string {
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

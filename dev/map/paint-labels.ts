import { RADIANS_PER_DEGREE } from '@bendline/core/geo/distance';
import { createBoxAround, hasOverlap, type Box } from '../region/plane';
import type { MapPalette } from './palette';
import { computeScaleBar } from './scale-bar';
import type { MapLabel } from './tiles/tile';
import { projectToScreen, type View, type Viewport } from './view';

const HALF_LINE_HEIGHT_PX = 7;
const LABEL_GAP_PX = 10;
const SCALE_BAR_MARGIN_PX = 16;

/** Where two labels collide, the lower `rank` is drawn. */
const LABEL_STYLES: Record<MapLabel['kind'], { rank: number; font: string; offsetY: number }> = {
  town: { rank: 0, offsetY: -15, font: '14px Barlow-SemiBold, sans-serif' },
  village: { rank: 1, offsetY: -13, font: '11.5px Barlow-SemiBold, sans-serif' },
  pass: { rank: 2, offsetY: -13, font: 'italic 11px Barlow-Regular, sans-serif' },
  lake: { rank: 3, offsetY: 0, font: 'italic 11px Barlow-Regular, sans-serif' },
  street: { rank: 4, offsetY: 0, font: '10.5px Barlow-Regular, sans-serif' },
};

function paintText(context: CanvasRenderingContext2D, text: string, color: string, palette: MapPalette) {
  context.lineJoin = 'round';
  context.lineWidth = 3;
  context.strokeStyle = palette.labelHalo;
  context.strokeText(text, 0, 0);
  context.fillStyle = color;
  context.fillText(text, 0, 0);
}

export function paintLabels(
  context: CanvasRenderingContext2D,
  view: View,
  labels: MapLabel[],
  palette: MapPalette,
) {
  // The position breaks ties, so the same label wins on every frame.
  const sortedLabels = labels.toSorted(
    (a, b) => LABEL_STYLES[a.kind].rank - LABEL_STYLES[b.kind].rank || a.point.x - b.point.x,
  );
  const occupiedBoxes: Box[] = [];
  context.textAlign = 'center';
  context.textBaseline = 'middle';

  for (const { kind, text, point, angle } of sortedLabels) {
    context.font = LABEL_STYLES[kind].font;
    // atan(tan()) folds the angle into a half turn, so text is never upside down.
    const screenAngle =
      angle === undefined ? 0 : Math.atan(Math.tan(angle - view.headingDeg * RADIANS_PER_DEGREE));
    const { x, y } = projectToScreen(view, point);
    const pixel = { x, y: y + LABEL_STYLES[kind].offsetY };
    const halfWidthPx = context.measureText(text).width / 2;
    const box = createBoxAround(
      pixel,
      halfWidthPx * Math.cos(screenAngle),
      halfWidthPx * Math.abs(Math.sin(screenAngle)) + HALF_LINE_HEIGHT_PX,
    );
    if (occupiedBoxes.some((occupied) => hasOverlap(occupied, box, LABEL_GAP_PX))) continue;
    occupiedBoxes.push(box);

    context.save();
    context.translate(pixel.x, pixel.y);
    context.rotate(screenAngle);
    paintText(context, text, palette.labels[kind], palette);
    context.restore();
  }
}

export function paintScaleBar(
  context: CanvasRenderingContext2D,
  view: View,
  { height, padding }: Viewport,
  palette: MapPalette,
) {
  const { widthPx, text } = computeScaleBar(view);
  // Padding that the left edge shares is a margin around a route; only the rest covers the map.
  const coveredPx = Math.max(0, padding.bottom - padding.left);
  context.save();
  context.translate(SCALE_BAR_MARGIN_PX, height - coveredPx - SCALE_BAR_MARGIN_PX);
  context.strokeStyle = palette.labels.village;
  context.lineWidth = 1.25;
  context.stroke(new Path2D(`M0 -5V0H${widthPx}V-5`));
  context.translate(widthPx / 2, -9);
  context.font = LABEL_STYLES.street.font;
  paintText(context, text, palette.labels.village, palette);
  context.restore();
}

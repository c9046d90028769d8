import { colord, type RgbColor } from 'colord';
import { clampValue, type Box } from '../../region/plane';
import { sampleTerrain } from '../../region/terrain';
import type { MapPalette } from '../palette';
import { readField, traceContours, tracePositiveArea, type Field } from './isolines';
import { createOffscreenContext, TILE_SIZE_PX, type TileCanvas } from './tile';

const CELL_COUNT = 64;
// Samples beyond each edge make the shading continuous from tile to tile.
const MARGIN_CELLS = 2;
const FIELD_SIZE = CELL_COUNT + 1 + 2 * MARGIN_CELLS;
const MIN_CONTOUR_ZOOM = 12;

function sampleFields(box: Box, spacingM: number) {
  const createField = (): Field => ({ size: FIELD_SIZE, values: new Float32Array(FIELD_SIZE ** 2) });
  const fields = { elevation: createField(), woods: createField(), lakes: createField() };
  for (let index = 0; index < FIELD_SIZE ** 2; index += 1) {
    const x = box.left + ((index % FIELD_SIZE) - MARGIN_CELLS) * spacingM;
    const y = box.top + (Math.floor(index / FIELD_SIZE) - MARGIN_CELLS) * spacingM;
    const sample = sampleTerrain(x, y, spacingM);
    fields.elevation.values[index] = sample.elevationM;
    fields.woods.values[index] = sample.woodLevel;
    fields.lakes.values[index] = sample.lakeLevel;
  }
  return fields;
}

function blendRgb(base: RgbColor, top: RgbColor, opacity: number): RgbColor {
  const blendChannel = (from: number, to: number) => from + (to - from) * clampValue(opacity, 0, 1);
  return { r: blendChannel(base.r, top.r), g: blendChannel(base.g, top.g), b: blendChannel(base.b, top.b) };
}

/** Elevation tints with hill shading lit from the north-west, one pixel per sample. */
function createReliefImage(elevation: Field, spacingM: number, zoom: number, palette: MapPalette) {
  const parseColor = (hex: string) => colord(hex).toRgb();
  const land = parseColor(palette.land);
  const highland = parseColor(palette.highland);
  const summit = parseColor(palette.summit);
  const shade = parseColor(palette.shade);
  const highlight = parseColor(palette.highlight);
  // Shading fades towards street level, where one slope fills the screen.
  const contrast = clampValue(1 - (zoom - 12) * 0.14, 0.35, 1);

  const image = new ImageData(FIELD_SIZE, FIELD_SIZE);
  elevation.values.forEach((elevationM, index) => {
    const column = index % FIELD_SIZE;
    const row = Math.floor(index / FIELD_SIZE);
    const riseM = readField(elevation, column + 1, row + 1) - readField(elevation, column - 1, row - 1);
    const light = contrast * Math.tanh((0.5 * riseM) / spacingM);
    const tint = blendRgb(
      blendRgb(land, highland, (elevationM - 1300) / 300),
      summit,
      (elevationM - 1750) / 250,
    );
    const color =
      light > 0
        ? blendRgb(tint, highlight, light * palette.highlightOpacity)
        : blendRgb(tint, shade, -light * palette.shadeOpacity);
    image.data.set([color.r, color.g, color.b, 255], index * 4);
  });
  const context = createOffscreenContext(FIELD_SIZE);
  context.putImageData(image, 0, 0);
  return context.canvas;
}

function selectContourIntervalM(zoom: number): number {
  if (zoom >= 15) return 20;
  return zoom >= 13.5 ? 50 : 100;
}

export function paintTerrain({ context, box, zoom, palette }: TileCanvas) {
  const spacingM = (box.right - box.left) / CELL_COUNT;
  const { elevation, woods, lakes } = sampleFields(box, spacingM);
  const cellPx = context.canvas.width / CELL_COUNT;
  context.setTransform(cellPx, 0, 0, cellPx, -MARGIN_CELLS * cellPx, -MARGIN_CELLS * cellPx);

  context.drawImage(createReliefImage(elevation, spacingM, zoom, palette), -0.5, -0.5);
  context.fillStyle = palette.wood;
  context.fill(tracePositiveArea(woods));
  if (zoom >= MIN_CONTOUR_ZOOM) {
    context.strokeStyle = palette.contour;
    context.lineWidth = CELL_COUNT / TILE_SIZE_PX;
    context.stroke(traceContours(elevation, selectContourIntervalM(zoom)));
  }
  context.fillStyle = palette.water;
  context.fill(tracePositiveArea(lakes));
}

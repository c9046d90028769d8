import type { MapLine } from '@bendline/client/src/services/map';
import { memo, useMemo } from 'react';
import { convertToPoint } from '../region/plane';
import { computeScale, projectToScreen, type View } from './view';

// SVG has single-precision coordinates, so points are relative to a grid node near the view.
const ORIGIN_SPACING_M = 100_000;

const snapToOriginGrid = (value: number) => Math.round(value / ORIGIN_SPACING_M) * ORIGIN_SPACING_M || 0;

interface PolylineProps {
  line: MapLine;
  originX: number;
  originY: number;
}

const Polyline = memo(function Polyline({ line, originX, originY }: PolylineProps) {
  const points = line.coordinates.map((coordinate) => {
    const { x, y } = convertToPoint(coordinate, originX);
    return `${(x - originX).toFixed(1)},${(y - originY).toFixed(1)}`;
  });
  return (
    <polyline
      data-line-id={line.id}
      data-point-count={points.length}
      points={points.join(' ')}
      stroke={line.color}
      strokeWidth={line.width}
      vectorEffect="non-scaling-stroke"
    />
  );
});

/** A camera move changes one transform; a line is projected again only when it is a different object. */
export function MapLines({ lines, view }: { lines: readonly MapLine[]; view: View }) {
  const originX = snapToOriginGrid(view.center.x);
  const originY = snapToOriginGrid(view.center.y);
  const polylines = useMemo(
    () =>
      lines
        .toSorted((a, b) => (a.zIndex ?? 0) - (b.zIndex ?? 0))
        .map((line) => <Polyline key={line.id} line={line} originX={originX} originY={originY} />),
    [lines, originX, originY],
  );
  const { x, y } = projectToScreen(view, { x: originX, y: originY });

  return (
    <svg aria-hidden width="100%" height="100%" style={{ position: 'absolute' }}>
      <g
        transform={`translate(${x} ${y}) rotate(${-view.headingDeg}) scale(${computeScale(view.zoom)})`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        pointerEvents="none"
      >
        {polylines}
      </g>
    </svg>
  );
}

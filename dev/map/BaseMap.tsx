import type { ColorScheme } from '@bendline/client/src/theme/colors';
import { useLayoutEffect, useReducer, useRef } from 'react';
import { paintLabels, paintScaleBar } from './paint-labels';
import { listPlaceholderTiles, listVisibleTiles, paintTiles } from './paint-tiles';
import { MAP_PALETTES } from './palette';
import { findTile, loadTiles } from './tiles/tile-cache';
import type { View, Viewport } from './view';

const MAX_PIXEL_RATIO = 2;

interface BaseMapProps {
  view: View;
  viewport: Viewport;
  scheme: ColorScheme;
}

/** Terrain, roads, labels and the scale bar. `data-missing-tile-count` is 0 once all of it is drawn. */
export function BaseMap({ view, viewport, scheme }: BaseMapProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [loadCount, incrementLoadCount] = useReducer((count: number) => count + 1, 0);
  const pixelRatio = Math.min(MAX_PIXEL_RATIO, window.devicePixelRatio);

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d', { alpha: false });
    if (!context) return;
    const palette = MAP_PALETTES[scheme];
    const requests = listVisibleTiles(view, viewport, scheme, pixelRatio);
    const tiles = requests.flatMap((request) => findTile(request) ?? []);
    const missingRequests = requests.filter((request) => !findTile(request));

    context.setTransform(pixelRatio, 0, 0, pixelRatio, 0, 0);
    context.fillStyle = palette.land;
    context.fillRect(0, 0, viewport.width, viewport.height);
    paintTiles(context, view, [...listPlaceholderTiles(missingRequests, view.zoom), ...tiles]);
    paintLabels(
      context,
      view,
      tiles.flatMap((tile) => tile.labels),
      palette,
    );
    paintScaleBar(context, view, viewport, palette);

    context.canvas.setAttribute('data-missing-tile-count', String(missingRequests.length));
    if (missingRequests.length > 0) return loadTiles(missingRequests, incrementLoadCount);
  }, [view, viewport, scheme, pixelRatio, loadCount]);

  return (
    <canvas
      ref={canvasRef}
      aria-hidden
      width={Math.round(viewport.width * pixelRatio)}
      height={Math.round(viewport.height * pixelRatio)}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}

import type { MapViewProps } from '@bendline/client/src/services/map';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { BaseMap } from './BaseMap';
import { createCameraController } from './camera-controller';
import { watchGestures } from './gestures';
import { registerMapLines } from './guide-lines';
import { MapLines } from './MapLines';
import { MapMarkerView } from './MapMarkerView';
import { computeMarkerLayout } from './marker-layout';
import { MAP_PALETTES } from './palette';
import { useViewport } from './use-viewport';
import { applyGesture } from './view';

export function BrowserMapView({
  camera,
  padding,
  lines,
  markers,
  scheme,
  isInteractive,
  onUserPan,
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const viewport = useViewport(containerRef, padding);
  const [controller] = useState(createCameraController);
  const { view, isFollowing } = useStore(controller.store);
  const reportUserPan = useEffectEvent(() => onUserPan?.());

  useLayoutEffect(() => {
    if (viewport) controller.setCamera(camera, viewport);
    return controller.cancelAnimation;
  }, [controller, camera, viewport]);

  useEffect(() => {
    if (!isInteractive || !containerRef.current) return;
    return watchGestures(containerRef.current, (fromPixel, toPixel, zoomDelta) => {
      controller.applyUserChange((currentView) => applyGesture(currentView, fromPixel, toPixel, zoomDelta));
      reportUserPan();
    });
  }, [controller, isInteractive]);

  useEffect(() => registerMapLines(lines), [lines]);

  return (
    <div
      ref={containerRef}
      data-testid="map"
      style={{
        position: 'absolute',
        inset: 0,
        contain: 'strict',
        userSelect: 'none',
        background: MAP_PALETTES[scheme].land,
        ...(isInteractive && { cursor: 'grab', touchAction: 'none' }),
      }}
    >
      {view && viewport && (
        <>
          <BaseMap view={view} viewport={viewport} scheme={scheme} />
          <MapLines view={view} lines={lines} />
          {markers.map((marker) => (
            <MapMarkerView
              key={marker.id}
              marker={marker}
              {...computeMarkerLayout(marker, view, isFollowing ? camera : undefined)}
            />
          ))}
        </>
      )}
    </div>
  );
}

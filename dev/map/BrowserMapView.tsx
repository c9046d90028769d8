import type { MapViewProps } from '@bendline/client/src/services/map';
import type { Coordinate } from '@bendline/core/geo/coordinate';
import { fitBounds, projectCoordinate } from '@bendline/core/geo/mercator';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

export function BrowserMapView({ camera, padding = NO_PADDING, lines, markers, scheme }: MapViewProps) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const viewport = {
    width: size.width - padding.left - padding.right,
    height: size.height - padding.top - padding.bottom,
  };
  const { center, worldPx } =
    camera.kind === 'follow'
      ? { center: camera.center, worldPx: 256 * 2 ** camera.zoom }
      : fitBounds(camera.kind === 'fit' ? camera.bounds : [-180, -80, 180, 80], viewport, 256 * 2 ** 17);
  const origin = projectCoordinate(center, center.lng);

  function projectToScreen(coordinate: Coordinate) {
    const { x, y } = projectCoordinate(coordinate, center.lng);
    return {
      left: padding.left + viewport.width / 2 + (x - origin.x) * worldPx,
      top: padding.top + viewport.height / 2 + (y - origin.y) * worldPx,
    };
  }

  return (
    <View
      testID="map"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[
        StyleSheet.absoluteFill,
        { overflow: 'hidden', backgroundColor: scheme === 'dark' ? '#162033' : '#eef2ea' },
      ]}
    >
      <svg width="100%" height="100%" aria-hidden>
        {lines.map((line) => (
          <polyline
            key={line.id}
            data-line-id={line.id}
            data-point-count={line.coordinates.length}
            points={line.coordinates
              .map(projectToScreen)
              .map(({ left, top }) => `${left},${top}`)
              .join(' ')}
            fill="none"
            stroke={line.color}
            strokeWidth={line.width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </svg>
      {markers.map((marker) => (
        <div
          key={marker.id}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.accessibilityLabel}
          data-lat={marker.coordinate.lat}
          data-lng={marker.coordinate.lng}
          onClick={marker.onPress}
          style={{
            position: 'absolute',
            ...projectToScreen(marker.coordinate),
            zIndex: marker.zIndex,
            transform: `translate(-50%, -50%) rotate(${marker.rotationDeg ?? 0}deg)`,
          }}
        >
          {marker.content}
        </div>
      ))}
    </View>
  );
}

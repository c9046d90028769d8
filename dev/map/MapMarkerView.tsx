import type { MapMarker } from '@bendline/client/src/services/map';
import type { Point } from '../region/plane';

interface MapMarkerViewProps {
  marker: MapMarker;
  pixel: Point;
  /** Clockwise from the top of the screen. */
  rotationDeg: number;
}

export function MapMarkerView({ marker, pixel, rotationDeg }: MapMarkerViewProps) {
  const Element = marker.onPress ? 'button' : 'div';
  return (
    <Element
      role={marker.onPress ? 'button' : 'img'}
      aria-label={marker.accessibilityLabel}
      data-lat={marker.coordinate.lat}
      data-lng={marker.coordinate.lng}
      onClick={marker.onPress}
      style={{
        position: 'absolute',
        left: 0,
        top: 0,
        display: 'flex',
        padding: 0,
        border: 0,
        background: 'none',
        cursor: marker.onPress && 'pointer',
        zIndex: marker.zIndex,
        transform: `translate(${pixel.x}px, ${pixel.y}px) translate(-50%, -50%) rotate(${rotationDeg}deg)`,
      }}
    >
      {marker.content}
    </Element>
  );
}

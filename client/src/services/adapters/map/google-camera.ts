import type { Coordinate } from '@bendline/core/geo/coordinate';
import { fitBounds } from '@bendline/core/geo/mercator';
import type { Camera, LatLng } from 'react-native-maps';
import type { MapCamera } from '../../map';

const TILE_SIZE = 256;
const MAX_FIT_ZOOM = 17;

export function convertCoordinate({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

/**
 * Undefined for a free camera. `viewport` excludes the map's padding. Bounds are fitted here because
 * `fitToCoordinates` has no zoom limit for a single point.
 */
export function convertCamera(
  camera: MapCamera,
  viewport: { width: number; height: number },
): Camera | undefined {
  if (camera.kind === 'free') return undefined;
  if (camera.kind === 'follow')
    return {
      center: convertCoordinate(camera.center),
      heading: camera.headingDeg,
      pitch: 0,
      zoom: camera.zoom,
    };

  const { center, worldPx } = fitBounds(camera.bounds, viewport, TILE_SIZE * 2 ** MAX_FIT_ZOOM);
  return { center: convertCoordinate(center), heading: 0, pitch: 0, zoom: Math.log2(worldPx / TILE_SIZE) };
}

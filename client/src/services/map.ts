import type { BoundingBox, Coordinate } from '@bendline/core/geo/coordinate';
import type { ReactNode } from 'react';
import type { ColorScheme } from '../theme/colors';

export type MapCamera =
  | { kind: 'follow'; center: Coordinate; headingDeg: number; zoom: number }
  | { kind: 'fit'; bounds: BoundingBox }
  | { kind: 'free' };

/** Immutable: the map redraws a line only when it receives a different object. */
export interface MapLine {
  id: string;
  coordinates: readonly Coordinate[];
  color: string;
  width: number;
  zIndex?: number;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** Centred on `coordinate`. */
  content: ReactNode;
  accessibilityLabel: string;
  /** Clockwise from north. If set, the marker lies flat and rotates with the map. */
  rotationDeg?: number;
  zIndex?: number;
  onPress?: () => void;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The map fills its parent view. */
export interface MapViewProps {
  /** The camera moves when this is a different object. `zoom` is on Google's scale: the world is 256 * 2^zoom wide. */
  camera: MapCamera;
  /** Edges covered by other content; the camera centres and fits within the remainder. */
  padding?: MapPadding;
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  scheme: ColorScheme;
  isInteractive: boolean;
  onUserPan?: () => void;
}

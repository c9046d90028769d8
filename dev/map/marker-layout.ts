import type { MapCamera, MapMarker } from '@bendline/client/src/services/map';
import { computeDistanceM } from '@bendline/core/geo/distance';
import { convertToPoint } from '../region/plane';
import { projectToScreen, type View } from './view';

const MAX_FOLLOWED_OFFSET_M = 1;

/** While the view animates towards `followedCamera`, the marker at its centre moves with the view. */
export function computeMarkerLayout(
  { coordinate, rotationDeg }: MapMarker,
  view: View,
  followedCamera?: MapCamera,
) {
  const isFollowed =
    followedCamera?.kind === 'follow' &&
    computeDistanceM(followedCamera.center, coordinate) < MAX_FOLLOWED_OFFSET_M;
  const isUpright = rotationDeg === undefined || (isFollowed && rotationDeg === followedCamera.headingDeg);
  return {
    pixel: isFollowed ? view.anchor : projectToScreen(view, convertToPoint(coordinate, view.center.x)),
    rotationDeg: isUpright ? 0 : rotationDeg - view.headingDeg,
  };
}

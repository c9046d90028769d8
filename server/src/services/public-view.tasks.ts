import type { Coordinate } from '@bendline/core/geo/coordinate';
import { getRideEnds } from '@bendline/core/privacy/privacy-zone';
import { buildPublicView, type PrivateRide, type PublicView } from '@bendline/core/privacy/public-view';
import {
  decodeRoute,
  decodeTrack,
  type EncodedRoute,
  type EncodedTrack,
} from '@bendline/core/track/track-codec';

interface PublicViewTask extends Omit<PrivateRide, 'segments'> {
  track: EncodedTrack;
  zoneCenters: Coordinate[] | null;
}

export function decodeRideEnds(route: EncodedRoute): Coordinate[] {
  return getRideEnds(decodeRoute(route));
}

export function decodePublicView({ track, zoneCenters, ...ride }: PublicViewTask): PublicView {
  // Times are relative to 0, so the view cannot depend on the time of day.
  const segments = decodeTrack(track, 0) ?? decodeRoute(track);
  return buildPublicView({ ...ride, segments }, zoneCenters);
}

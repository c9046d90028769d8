import type { Coordinate } from '@bendline/core/geo/coordinate';
import { findHiddenEnds } from '@bendline/core/privacy/hidden-ends';
import { decodeRoute, decodeTrack, type EncodedTrack } from '@bendline/core/track/track-codec';

function decodeRideEnds(track: EncodedTrack): Coordinate[] {
  return findHiddenEnds(decodeTrack(track, 0) ?? decodeRoute(track));
}

export default { moduleUrl: import.meta.url, run: decodeRideEnds };

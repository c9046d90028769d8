import type { Coordinate } from '@bendline/core/geo/coordinate';
import { getRideEnds } from '@bendline/core/privacy/privacy-zone';
import { decodeRoute, type EncodedRoute } from '@bendline/core/track/track-codec';

function decodeRideEnds(route: EncodedRoute): Coordinate[] {
  return getRideEnds(decodeRoute(route));
}

export default { moduleUrl: import.meta.url, run: decodeRideEnds };

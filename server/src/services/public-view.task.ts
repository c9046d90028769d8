import type { Coordinate } from '@bendline/core/geo/coordinate';
import { buildPublicView, type PrivateRide, type PublicView } from '@bendline/core/privacy/public-view';
import { decodeRoute, decodeTrack, type EncodedTrack } from '@bendline/core/track/track-codec';

interface PublicViewInput extends Omit<PrivateRide, 'segments'> {
  track: EncodedTrack;
  zoneCenters: Coordinate[] | null;
}

function buildViewOfTrack({ track, zoneCenters, ...ride }: PublicViewInput): PublicView {
  // Times are relative to 0, so the view cannot depend on the time of day.
  const segments = decodeTrack(track, 0) ?? decodeRoute(track);
  return buildPublicView({ ...ride, segments }, zoneCenters);
}

export default { moduleUrl: import.meta.url, run: buildViewOfTrack };

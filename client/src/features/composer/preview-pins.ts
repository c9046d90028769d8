import type { Segments } from '@bendline/core/geo/coordinate';
import { buildPublicView } from '@bendline/core/privacy/public-view';
import type { PinnablePhoto } from '../../components/route/route-markers';

/** The photos that a post can pin beside `visibleLine`. The server also withholds any just inside a hidden end. */
export function listPinnablePhotos(photos: readonly PinnablePhoto[], visibleLine: Segments): PinnablePhoto[] {
  const photoPositions = photos.map(({ lat, lng }) => (lat === null || lng === null ? null : { lat, lng }));
  const { photoPins } = buildPublicView({ segments: visibleLine, movingSeconds: 0, photoPositions }, null);
  return photos.filter((_photo, index) => photoPins[index]);
}

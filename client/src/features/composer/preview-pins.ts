import type { Segments } from '@bendline/core/geo/coordinate';
import { isPinPublic } from '@bendline/core/privacy/public-view';
import type { PinnablePhoto } from '../../components/route/route-markers';

/** The photos that a post can pin beside `visibleLine`. The server also withholds any just inside a hidden end. */
export function listPinnablePhotos(photos: readonly PinnablePhoto[], visibleLine: Segments): PinnablePhoto[] {
  return photos.filter(
    ({ lat, lng }) => lat !== null && lng !== null && isPinPublic({ lat, lng }, visibleLine, []),
  );
}

import type { Segments } from '../geo/coordinate';
import type { PostPreview } from '../schemas/post';
import { findHiddenEnds } from './hidden-ends';
import { buildPublicView } from './public-view';
import type { RoutePoint } from './route-point';

/** For display on the owner's phone only: its circles are centered on the ends, without the server's secret offsets. */
export function approximatePostPreview(
  segments: Segments<RoutePoint>,
  movingSeconds: number,
  hideEnds: boolean,
): PostPreview {
  const zoneCenters = hideEnds ? findHiddenEnds(segments) : null;
  return buildPublicView({ segments, movingSeconds, photoPositions: [] }, zoneCenters).preview;
}

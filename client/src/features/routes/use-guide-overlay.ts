import { simplifySegments } from '@bendline/core/geo/simplify';
import { useMemo } from 'react';
import { createRouteLines } from '../../components/route/route-lines';
import { createEndMarkers } from '../../components/route/route-markers';
import type { MapLine, MapMarker } from '../../services/map';
import { useTheme } from '../../theme/theme-context';
import { useRouteFollowerState } from './route-follower-context';

const OUTLINE_POINT_COUNT = 700;
const DETAIL_RANGE_M = 3000;
const DETAIL_UPDATE_INTERVAL_M = 1000;

/** The followed route for the live map: in full detail around the rider's progress, and as an outline elsewhere. */
export function useGuideOverlay(): { lines: MapLine[]; markers: MapMarker[] } {
  const { colors } = useTheme();
  const segments = useRouteFollowerState((state) => state.route?.segments);
  const detailCenterM = useRouteFollowerState(
    ({ progress }) =>
      Math.round((progress?.completedM ?? 0) / DETAIL_UPDATE_INTERVAL_M) * DETAIL_UPDATE_INTERVAL_M,
  );
  const outline = useMemo(
    () => new Set(simplifySegments(segments ?? [], OUTLINE_POINT_COUNT).flat()),
    [segments],
  );

  return useMemo(() => {
    const visibleSegments = (segments ?? [])
      .map((segment) =>
        segment.filter(
          (vertex) => outline.has(vertex) || Math.abs(vertex.alongM - detailCenterM) <= DETAIL_RANGE_M,
        ),
      )
      .filter((segment) => segment.length > 1);
    return {
      lines: createRouteLines('guide', visibleSegments, { color: colors.guide, width: 11, zIndex: 2 }),
      markers: createEndMarkers(segments ?? []),
    };
  }, [segments, outline, detailCenterM, colors.guide]);
}

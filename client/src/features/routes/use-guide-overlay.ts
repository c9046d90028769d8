import { computeBounds } from '@bendline/core/geo/bounds';
import type { Coordinate } from '@bendline/core/geo/coordinate';
import { simplifySegments } from '@bendline/core/geo/simplify';
import { useMemo } from 'react';
import { createRouteLines } from '../../components/route/route-lines';
import { createEndMarkers } from '../../components/route/route-markers';
import type { MapCamera, MapLine, MapMarker } from '../../services/map';
import { useTheme } from '../../theme/theme-context';
import { useRouteFollowerState } from './route-follower-context';
import { useRouteProgress } from './use-route-progress';

const LINE_WIDTH = 11;
const OVERVIEW_LINE_WIDTH = 5;
const OUTLINE_POINT_COUNT = 700;
const DETAIL_RANGE_M = 3000;
const DETAIL_UPDATE_INTERVAL_M = 1000;

/** The followed route for the live map: in full detail around the rider's progress, and as an outline elsewhere. */
export function useGuideOverlay(isOverview: boolean): { lines: MapLine[]; markers: MapMarker[] } {
  const { colors } = useTheme();
  const segments = useRouteFollowerState((state) => state.route?.segments);
  const completedM = useRouteProgress()?.completedM ?? 0;
  const detailCenterM = Math.round(completedM / DETAIL_UPDATE_INTERVAL_M) * DETAIL_UPDATE_INTERVAL_M;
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
      lines: createRouteLines('guide', visibleSegments, {
        color: colors.guide,
        width: isOverview ? OVERVIEW_LINE_WIDTH : LINE_WIDTH,
        zIndex: 2,
      }),
      markers: createEndMarkers(segments ?? []),
    };
  }, [segments, outline, detailCenterM, colors.guide, isOverview]);
}

/** A straight line from `position` to the nearest point of the route; empty unless the rider is off it. */
export function useRejoinLines(position: Coordinate | null): MapLine[] {
  const color = useTheme().colors.guide;
  const rejoinCoordinate = useRouteProgress()?.rejoin?.coordinate;
  if (!position || !rejoinCoordinate) return [];
  return [{ id: 'rejoin', coordinates: [position, rejoinCoordinate], color, width: 3, zIndex: 6 }];
}

/** Shows the whole followed route; null without one. */
export function useRouteOverviewCamera(): MapCamera | null {
  const segments = useRouteFollowerState((state) => state.route?.segments);
  return useMemo(() => {
    const bounds = computeBounds(segments ?? []);
    return bounds && { kind: 'fit', bounds };
  }, [segments]);
}

import { useMemo } from 'react';
import { useServices } from '../../../app-shell/runtime-context';
import { createPhotoMarkers } from '../../../components/route/route-markers';
import type { MapCamera, MapLine, MapMarker, MapPadding } from '../../../services/map';
import { useTheme } from '../../../theme/theme-context';
import { useLocalPhotos } from '../../rides/use-local-photos';
import { useGuideOverlay, useRejoinLines, useRouteOverviewCamera } from '../../routes/use-guide-overlay';
import { createChunkConverter } from './chunk-lines';
import { PositionArrow } from './PositionArrow';
import { useVisibleState } from './use-visible-state';

const FOLLOW_ZOOM = 15.5;
const OVERVIEW_MARGIN = 32;
const FREE_CAMERA: MapCamera = { kind: 'free' };
// Constant elements, because a native marker is redrawn whenever its content is a new element.
const HEADING_ARROW = <PositionArrow hasHeading />;
const POSITION_DOT = <PositionArrow hasHeading={false} />;

function useLiveLines(): MapLine[] {
  const color = useTheme().colors.accentLine;
  const convertChunk = useMemo(() => createChunkConverter(color), [color]);
  return useVisibleState((state) => state.liveLine).map(convertChunk);
}

function usePhotoMarkers(): MapMarker[] {
  const photos = useLocalPhotos(useVisibleState((state) => state.ride?.photos) ?? []);
  return useMemo(() => createPhotoMarkers(photos), [photos]);
}

function addMargin({ top, right, bottom, left }: MapPadding, margin: number): MapPadding {
  return { top: top + margin, right: right + margin, bottom: bottom + margin, left: left + margin };
}

interface LiveMapProps {
  isFollowing: boolean;
  isHeadingUp: boolean;
  padding: MapPadding;
  onUserPan: () => void;
}

/** Re-renders on every fix. Until a ride has started and has a fix, it shows the whole followed route. */
export function LiveMap({ isFollowing, isHeadingUp, padding, onUserPan }: LiveMapProps) {
  const { MapView } = useServices();
  const { scheme } = useTheme();
  const position = useVisibleState((state) => state.position);
  const headingDeg = useVisibleState((state) => state.headingDeg);
  const hasRide = useVisibleState((state) => state.ride !== null);
  const overviewCamera = useRouteOverviewCamera();
  const isCenteredOnRider = position !== null && (hasRide || isHeadingUp);
  const isOverview = isFollowing && !isCenteredOnRider && overviewCamera !== null;
  const guide = useGuideOverlay(isOverview);
  const lines = [...guide.lines, ...useLiveLines(), ...useRejoinLines(position)];

  const cameraHeadingDeg = isHeadingUp ? (headingDeg ?? 0) : 0;
  const camera = useMemo<MapCamera>(
    () =>
      isFollowing && position
        ? { kind: 'follow', center: position, headingDeg: cameraHeadingDeg, zoom: FOLLOW_ZOOM }
        : FREE_CAMERA,
    [isFollowing, position, cameraHeadingDeg],
  );

  const markers = [...guide.markers, ...usePhotoMarkers()];
  if (position)
    markers.push({
      id: 'position',
      coordinate: position,
      content: headingDeg === null ? POSITION_DOT : HEADING_ARROW,
      accessibilityLabel: 'Your position',
      rotationDeg: headingDeg ?? 0,
      zIndex: 10,
    });

  return (
    <MapView
      camera={isOverview ? overviewCamera : camera}
      padding={isOverview ? addMargin(padding, OVERVIEW_MARGIN) : padding}
      lines={lines}
      markers={markers}
      scheme={scheme}
      isInteractive
      onUserPan={onUserPan}
    />
  );
}

import { computeBounds } from '@bendline/core/geo/bounds';
import type { Segments } from '@bendline/core/geo/coordinate';
import { simplifySegments } from '@bendline/core/geo/simplify';
import Maximize from 'lucide-react-native/icons/maximize-2';
import RouteOff from 'lucide-react-native/icons/route-off';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../app-shell/runtime-context';
import type { MapCamera, MapLine, MapMarker } from '../../services/map';
import { useTheme } from '../../theme/theme-context';
import { ThemeScope } from '../../theme/ThemeScope';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { createRouteLines } from './route-lines';
import { createEndMarkers, createPhotoMarkers, type PinnablePhoto } from './route-markers';

const MAX_POINT_COUNT = 2000;
// The right padding keeps the route clear of the full-screen button.
const INLINE_PADDING = { top: 32, right: 64, bottom: 32, left: 40 };
const FULL_SCREEN_PADDING = { top: 112, right: 36, bottom: 72, left: 36 };

interface RouteMapProps {
  /** Keep its identity stable between renders. */
  segments: Segments;
  /** Drawn instead of the accent-coloured line. */
  lines?: readonly MapLine[];
  photos?: readonly PinnablePhoto[];
  markers?: readonly MapMarker[];
  /** Receives the index in `photos`. */
  onPhotoPress?: (index: number) => void;
  /** Sets the size and radius. */
  className: string;
}

/** A finished route. The inline map is static, so the page scrolls over it; full screen, it pans and zooms. */
export function RouteMap({
  segments,
  lines,
  photos = [],
  markers = [],
  onPhotoPress,
  className,
}: RouteMapProps) {
  const { MapView } = useServices();
  const { scheme, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isFullScreen, setIsFullScreen] = useState(false);

  const camera = useMemo((): MapCamera | null => {
    const bounds = computeBounds(segments);
    return bounds && { kind: 'fit', bounds };
  }, [segments]);
  const mapLines = useMemo(() => {
    if (lines) return lines;
    const outline = simplifySegments(segments, MAX_POINT_COUNT);
    return [
      ...createRouteLines('casing', outline, { color: colors.page, width: 8, zIndex: 1 }),
      ...createRouteLines('route', outline, { color: colors.accentLine, width: 4, zIndex: 2 }),
    ];
  }, [lines, segments, colors]);

  if (!camera) {
    return (
      <View className={`items-center justify-center gap-2 bg-card ${className}`}>
        <Icon icon={RouteOff} size={32} color="muted" />
        <Text color="muted">No route was recorded</Text>
      </View>
    );
  }

  const mapProps = { camera, scheme, lines: mapLines };
  const fixedMarkers = [...createEndMarkers(segments), ...markers];
  return (
    <View className={`overflow-hidden bg-card ${className}`}>
      <MapView
        {...mapProps}
        markers={[...fixedMarkers, ...createPhotoMarkers(photos, onPhotoPress)]}
        padding={INLINE_PADDING}
        isInteractive={false}
      />
      <View className="absolute right-2 top-2">
        <IconButton icon={Maximize} label="Open full map" isFloating onPress={() => setIsFullScreen(true)} />
      </View>
      {isFullScreen && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label="Full map"
          onRequestClose={() => setIsFullScreen(false)}
        >
          <ThemeScope className="flex-1 bg-page">
            <MapView
              {...mapProps}
              markers={[...fixedMarkers, ...createPhotoMarkers(photos)]}
              padding={FULL_SCREEN_PADDING}
              isInteractive
            />
            <View className="absolute left-4" style={{ top: insets.top + 12 }}>
              <IconButton icon={X} label="Close map" isFloating onPress={() => setIsFullScreen(false)} />
            </View>
          </ThemeScope>
        </Modal>
      )}
    </View>
  );
}

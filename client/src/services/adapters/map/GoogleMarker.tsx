import { memo, useEffect, useRef, type ComponentRef } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { useTheme } from '../../../theme/theme-context';
import type { MapMarker } from '../../map';
import { convertCoordinate } from './google-camera';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const FIRST_REDRAW_DELAY_MS = 125;
const LAST_REDRAW_DELAY_MS = 16_000;

/**
 * Google draws a marker from a bitmap of its content. `tracksViewChanges` would copy it on every frame on
 * iOS, and on Android it stops before an expo-image has loaded, so the bitmap is refreshed on a back-off.
 */
export const GoogleMarker = memo(function GoogleMarker({ marker }: { marker: MapMarker }) {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  const { colors } = useTheme();

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleRedraw(delayMs: number) {
      timeout = setTimeout(() => {
        markerRef.current?.redraw();
        if (delayMs < LAST_REDRAW_DELAY_MS) scheduleRedraw(delayMs * 2);
      }, delayMs);
    }
    scheduleRedraw(FIRST_REDRAW_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [marker.content, colors]);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertCoordinate(marker.coordinate)}
      anchor={CENTER_ANCHOR}
      flat={marker.rotationDeg !== undefined}
      rotation={marker.rotationDeg ?? 0}
      zIndex={marker.zIndex}
      tracksViewChanges={false}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => marker.onPress?.()}
    >
      {/* View flattening would otherwise leave the marker without a child to measure. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
});

import Constants from 'expo-constants';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View, type LayoutRectangle } from 'react-native';
import MapView, { Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { IconDisc } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { MapLine, MapViewProps } from '../../map';
import { convertCamera, convertCoordinate } from './google-camera';
import { GoogleMarker } from './GoogleMarker';
import { MAP_STYLES } from './map-styles';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
/** The interval between fixes, so that each animation ends as the next one starts. */
const FOLLOW_DURATION_MS = 1000;

/** Memoised, because a native polyline rebuilds all of its points on any update. */
const GoogleLine = memo(function GoogleLine({ line }: { line: MapLine }) {
  return (
    <Polyline
      coordinates={line.coordinates.map(convertCoordinate)}
      strokeColor={line.color}
      strokeWidth={line.width}
      zIndex={line.zIndex}
      lineCap="round"
      lineJoin="round"
    />
  );
});

function MeasuredMap({
  camera,
  padding = NO_PADDING,
  lines,
  markers,
  scheme,
  isInteractive,
  onUserPan,
  layout,
}: MapViewProps & { layout: LayoutRectangle }) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const width = layout.width - padding.left - padding.right;
  const height = layout.height - padding.top - padding.bottom;
  const googleCamera = useMemo(() => convertCamera(camera, { width, height }), [camera, width, height]);

  useEffect(() => {
    if (!isReady || !googleCamera) return;
    if (camera.kind === 'follow')
      mapRef.current?.animateCamera(googleCamera, { duration: FOLLOW_DURATION_MS });
    else mapRef.current?.setCamera(googleCamera);
  }, [isReady, googleCamera, camera.kind]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={MAP_STYLES[scheme]}
      initialCamera={googleCamera}
      // Android dereferences a null map if the padding changes between layout and readiness.
      mapPadding={isReady ? padding : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) onUserPan?.();
      }}
    >
      {lines.map((line) => (
        <GoogleLine key={line.id} line={line} />
      ))}
      {markers.map((marker) => (
        <GoogleMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}

/** Set by app.config.ts. The Google SDK crashes the app if a map is created without a key. */
function hasMapsKey(): boolean {
  const keyedPlatforms: unknown = Constants.expoConfig?.extra?.platformsWithMapsKey;
  return Array.isArray(keyedPlatforms) && keyedPlatforms.includes(Platform.OS);
}

export function GoogleMapView(props: MapViewProps) {
  const [layout, setLayout] = useState<LayoutRectangle>();

  if (!hasMapsKey())
    return (
      <View className="absolute items-center justify-center gap-2 px-4" style={props.padding ?? NO_PADDING}>
        <IconDisc icon={MapPinOff} />
        <Text variant="small" color="muted" className="text-center">
          This build has no Google Maps key, so the map is hidden. Rides still record.
        </Text>
      </View>
    );

  return (
    <View
      testID="map"
      className={`absolute inset-0 ${props.isInteractive ? '' : 'pointer-events-none'}`}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {layout && <MeasuredMap {...props} layout={layout} />}
    </View>
  );
}

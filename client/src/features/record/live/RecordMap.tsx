import Compass from 'lucide-react-native/icons/compass';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { playHaptic } from '../../../components/haptics';
import { IconButton } from '../../../components/IconButton';
import { LiveMap } from './LiveMap';

/** The map extends this far under the rounded corners of the panel below it. */
const PANEL_OVERLAP = 24;
const MAP_BUTTON_SIZE = 64;
/** Heading up, this share of the map's height is top padding, which shows more of the road ahead. */
const LOOK_AHEAD_FRACTION = 0.4;

const styles = StyleSheet.create({ overlay: { pointerEvents: 'box-none' } });

interface RecordMapProps {
  isHeadingUp: boolean;
  onHeadingUpChange: (isHeadingUp: boolean) => void;
  /** Stacked over the map's top edge. */
  children: ReactNode;
}

/** The live map with its camera button. */
export function RecordMap({ isHeadingUp, onHeadingUpChange, children }: RecordMapProps) {
  const { top } = useSafeAreaInsets();
  const [mapHeight, setMapHeight] = useState(0);
  const [overlayHeight, setOverlayHeight] = useState(0);
  const [isFollowing, setIsFollowing] = useState(true);
  const topPadding = Math.max(overlayHeight, isHeadingUp ? mapHeight * LOOK_AHEAD_FRACTION : 0);

  function followPosition() {
    playHaptic('tap');
    setIsFollowing(true);
  }

  function toggleOrientation() {
    playHaptic('tap');
    onHeadingUpChange(!isHeadingUp);
  }

  return (
    <View
      className="flex-1"
      style={{ marginBottom: -PANEL_OVERLAP }}
      onLayout={(event) => setMapHeight(event.nativeEvent.layout.height)}
    >
      <LiveMap
        isFollowing={isFollowing}
        isHeadingUp={isHeadingUp}
        padding={{ top: topPadding, right: 0, bottom: PANEL_OVERLAP, left: 0 }}
        onUserPan={() => setIsFollowing(false)}
      />
      <View className="absolute bottom-10 right-4">
        {isFollowing ? (
          <IconButton
            icon={isHeadingUp ? Navigation2 : Compass}
            label={isHeadingUp ? 'Switch to north up' : 'Switch to heading up'}
            size={MAP_BUTTON_SIZE}
            isFloating
            onPress={toggleOrientation}
          />
        ) : (
          <IconButton
            icon={LocateFixed}
            label="Recentre"
            color="accentText"
            size={MAP_BUTTON_SIZE}
            isFloating
            onPress={followPosition}
          />
        )}
      </View>
      <View
        className="absolute inset-x-0 top-0 gap-2 px-4"
        style={[styles.overlay, { paddingTop: top }]}
        onLayout={(event) => setOverlayHeight(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </View>
  );
}

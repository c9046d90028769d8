import type { Segments } from '@bendline/core/geo/coordinate';
import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';
import type { MapMarker } from '../../services/map';
import { Icon } from '../Icon';
import { Photo } from '../Photo';

export interface PinnablePhoto {
  id: string;
  url: string;
  lat: number | null;
  lng: number | null;
}

const START_CONTENT = <View className="h-5 w-5 rounded-full border-4 border-text bg-page" />;
const FINISH_CONTENT = (
  <View className="h-7 w-7 items-center justify-center rounded-full border-2 border-page bg-text">
    <Icon icon={Flag} size={13} color="page" isFilled />
  </View>
);

export function createEndMarkers(segments: Segments): MapMarker[] {
  const start = segments[0]?.[0];
  const finish = segments.at(-1)?.at(-1);
  if (!start || !finish) return [];
  return [
    {
      id: 'route-start',
      coordinate: start,
      content: START_CONTENT,
      accessibilityLabel: 'Route start',
      zIndex: 1,
    },
    {
      id: 'route-finish',
      coordinate: finish,
      content: FINISH_CONTENT,
      accessibilityLabel: 'Route end',
      zIndex: 2,
    },
  ];
}

/** A photo without a position gets no pin. `onPress` receives the index in `photos`. */
export function createPhotoMarkers(
  photos: readonly PinnablePhoto[],
  onPress?: (index: number) => void,
): MapMarker[] {
  return photos.flatMap(({ id, url, lat, lng }, index) => {
    if (lat === null || lng === null) return [];
    return {
      id: `photo-${id}`,
      coordinate: { lat, lng },
      content: (
        <Photo
          url={url}
          size="thumbnail"
          className="h-11 w-11 rounded-control border-2 border-white bg-border"
        />
      ),
      accessibilityLabel: `Photo ${index + 1} on the map`,
      zIndex: 3,
      onPress: onPress && (() => onPress(index)),
    };
  });
}

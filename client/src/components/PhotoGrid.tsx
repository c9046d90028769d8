import { View } from 'react-native';
import { Photo } from './Photo';
import { Touchable } from './Touchable';

interface PhotoGridProps {
  photos: readonly { id: string; url: string }[];
  onPhotoPress: (index: number) => void;
}

/** Three square cells a row. It does not recycle, so use it for a bounded number of photos. */
export function PhotoGrid({ photos, onPhotoPress }: PhotoGridProps) {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map((photo, index) => (
        <View key={photo.id} className="aspect-square w-1/3 p-1">
          <Touchable
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => onPhotoPress(index)}
            className="flex-1"
          >
            <Photo url={photo.url} size="thumbnail" className="flex-1 rounded-panel bg-border" />
          </Touchable>
        </View>
      ))}
    </View>
  );
}

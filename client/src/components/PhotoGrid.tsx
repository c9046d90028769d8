import { View } from 'react-native';
import { Photo } from './Photo';
import { Touchable } from './Touchable';

const FULL_CELL = { className: 'aspect-[3/2] w-full', size: 'card' } as const;
const HALF_CELL = { className: 'aspect-[5/4] w-1/2', size: 'card' } as const;
const THIRD_CELL = { className: 'aspect-square w-1/3', size: 'thumbnail' } as const;

/** Indexed by the photo count modulo 3. The photos after these fill rows of three. */
const LEADING_CELLS = [[FULL_CELL, HALF_CELL, HALF_CELL], [FULL_CELL], [HALF_CELL, HALF_CELL]];

interface PhotoGridProps {
  photos: readonly { id: string; url: string }[];
  onPhotoPress: (index: number) => void;
}

/** The first photos are larger, so that every row is full. It does not recycle: use it for a bounded number. */
export function PhotoGrid({ photos, onPhotoPress }: PhotoGridProps) {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map((photo, index) => {
        const cell = LEADING_CELLS[photos.length % 3]?.[index] ?? THIRD_CELL;
        return (
          <View key={photo.id} className={`p-1 ${cell.className}`}>
            <Touchable
              aria-label={`Open photo ${index + 1} of ${photos.length}`}
              onPress={() => onPhotoPress(index)}
              className="flex-1"
            >
              <Photo url={photo.url} size={cell.size} className="flex-1 rounded-panel bg-border" />
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

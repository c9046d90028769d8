import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

interface PhotoSelectorProps {
  photos: readonly { id: string; url: string }[];
  /** In the order of selection; the first is shown on the post's card. */
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** `position` is 1-based, or 0 for a photo that is not selected. */
function SelectionBadge({ position }: { position: number }) {
  return (
    <View
      className={`absolute right-1.5 top-1.5 h-7 w-7 items-center justify-center rounded-full border-2 border-white ${position > 0 ? 'bg-accent' : 'bg-scrim'}`}
    >
      {position > 0 && (
        <Text variant="captionStrong" color="onAccent" allowFontScaling={false}>
          {position}
        </Text>
      )}
    </View>
  );
}

export function PhotoSelector({ photos, selectedIds, onChange }: PhotoSelectorProps) {
  const unselectedIds = photos.map(({ id }) => id).filter((id) => !selectedIds.includes(id));
  const bulkAction =
    unselectedIds.length > 0
      ? { label: 'Select all', onPress: () => onChange([...selectedIds, ...unselectedIds]) }
      : { label: 'Clear', onPress: () => onChange([]) };

  function togglePhoto(photoId: string) {
    onChange(
      selectedIds.includes(photoId) ? selectedIds.filter((id) => id !== photoId) : [...selectedIds, photoId],
    );
  }

  return (
    <View className="-mx-4 -mt-3">
      <View className="flex-row items-center justify-between pl-4">
        <Text variant="smallStrong" className="shrink">
          Photos{' '}
          <Text variant="small" color="muted">
            · {selectedIds.length} of {photos.length} included
          </Text>
        </Text>
        <Button {...bulkAction} variant="plain" size="pill" />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {photos.map(({ id, url }, index) => (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={selectedIds.includes(id)}
            aria-label={`Include photo ${index + 1}`}
            onPress={() => togglePhoto(id)}
          >
            <Photo url={url} size="thumbnail" className="h-24 w-24 rounded-panel bg-border" />
            <SelectionBadge position={selectedIds.indexOf(id) + 1} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

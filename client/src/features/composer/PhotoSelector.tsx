import Plus from 'lucide-react-native/icons/plus';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../format/measurements';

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
      className={`absolute right-1.5 top-1.5 h-7 w-7 items-center justify-center rounded-full border-2 border-white ${position > 0 ? 'bg-accent' : 'bg-page'}`}
    >
      {position > 0 ? (
        <Text variant="captionStrong" color="onAccent" allowFontScaling={false}>
          {position}
        </Text>
      ) : (
        <Icon icon={Plus} size={16} />
      )}
    </View>
  );
}

export function PhotoSelector({ photos, selectedIds, onChange }: PhotoSelectorProps) {
  const unselectedIds = photos.map(({ id }) => id).filter((id) => !selectedIds.includes(id));
  const bulkAction =
    unselectedIds.length > 0
      ? { label: 'Add all', onPress: () => onChange([...selectedIds, ...unselectedIds]) }
      : { label: 'Clear', onPress: () => onChange([]) };

  function togglePhoto(photoId: string) {
    onChange(
      selectedIds.includes(photoId) ? selectedIds.filter((id) => id !== photoId) : [...selectedIds, photoId],
    );
  }

  return (
    <View className="-mx-4 -mt-1 gap-1">
      <View className="flex-row items-center pl-4">
        <View className="flex-1">
          <Text variant="smallStrong">{formatCount(photos.length, 'photo')} from this ride</Text>
          <Text variant="small" color="muted">
            {selectedIds.length > 0 ? `${selectedIds.length} in this post` : 'Private until you add them.'}
          </Text>
        </View>
        <Button {...bulkAction} variant="plain" size="pill" />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-0.5 px-3"
      >
        {photos.map(({ id, url }, index) => (
          <Touchable
            key={id}
            role="checkbox"
            aria-checked={selectedIds.includes(id)}
            aria-label={`Include photo ${index + 1}`}
            onPress={() => togglePhoto(id)}
            className={`rounded-panel border-2 p-0.5 ${selectedIds.includes(id) ? 'border-accentLine' : 'border-card'}`}
          >
            <Photo url={url} size="thumbnail" className="h-20 w-20 rounded-control bg-border" />
            <SelectionBadge position={selectedIds.indexOf(id) + 1} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

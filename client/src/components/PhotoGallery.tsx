import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { FlatList, Modal, View, type LayoutRectangle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '../theme/ThemeScope';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ZoomablePhoto } from './ZoomablePhoto';

interface GalleryPhoto {
  id: string;
  url: string;
}

interface PhotoGalleryProps {
  photos: readonly GalleryPhoto[];
  initialIndex: number;
  onClose: () => void;
  /** Adds a Delete button. The gallery asks for confirmation first, and closes after the last photo. */
  onDelete?: (photo: GalleryPhoto) => void;
  /** The confirmation's text. */
  deleteMessage?: string;
}

/** A full-screen pager of photos, visible while mounted. */
export function PhotoGallery({
  photos,
  initialIndex,
  onClose,
  onDelete,
  deleteMessage = "This can't be undone.",
}: PhotoGalleryProps) {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<GalleryPhoto>>(null);
  const [pageSize, setPageSize] = useState<LayoutRectangle>();
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const index = Math.max(0, Math.min(scrolledIndex, photos.length - 1));

  function deleteCurrentPhoto() {
    const photo = photos[index];
    setIsConfirmingDelete(false);
    if (photo) onDelete?.(photo);
    if (photos.length <= 1) onClose();
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label="Photos" onRequestClose={onClose}>
      <GestureHandlerRootView>
        <ThemeScope scheme="dark" className="flex-1 bg-black">
          <View className="flex-row justify-between px-2" style={{ paddingTop: insets.top + 6 }}>
            <IconButton icon={X} label="Close photos" onPress={onClose} />
            {onDelete && (
              <IconButton icon={Trash} label="Delete photo" onPress={() => setIsConfirmingDelete(true)} />
            )}
          </View>

          <View
            testID="photo-pager"
            className="flex-1"
            onLayout={(event) => setPageSize(event.nativeEvent.layout)}
          >
            {pageSize && (
              <FlatList
                ref={listRef}
                horizontal
                pagingEnabled
                tabIndex={0}
                showsHorizontalScrollIndicator={false}
                data={photos}
                keyExtractor={(photo) => photo.id}
                initialScrollIndex={Math.max(0, Math.min(initialIndex, photos.length - 1))}
                initialNumToRender={1}
                windowSize={3}
                getItemLayout={(_photos, photoIndex) => ({
                  index: photoIndex,
                  length: pageSize.width,
                  offset: pageSize.width * photoIndex,
                })}
                scrollEventThrottle={32}
                onScroll={({ nativeEvent }) =>
                  setScrolledIndex(Math.round(nativeEvent.contentOffset.x / pageSize.width))
                }
                renderItem={({ item, index: photoIndex }) => (
                  <ZoomablePhoto
                    url={item.url}
                    label={`Photo ${photoIndex + 1}`}
                    width={pageSize.width}
                    height={pageSize.height}
                  />
                )}
              />
            )}
          </View>

          <View
            className="flex-row items-center justify-center gap-6 pt-2"
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              isDisabled={index === 0}
              onPress={() => listRef.current?.scrollToIndex({ index: index - 1 })}
            />
            <Text aria-live="polite" variant="bodyStrong" className="min-w-16 text-center">
              {index + 1} of {photos.length}
            </Text>
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              isDisabled={index >= photos.length - 1}
              onPress={() => listRef.current?.scrollToIndex({ index: index + 1 })}
            />
          </View>
        </ThemeScope>
      </GestureHandlerRootView>

      {/* Nested, because iOS cannot present the root's confirmation dialog over this modal. */}
      {isConfirmingDelete && (
        <Dialog
          title="Delete this photo?"
          message={deleteMessage}
          onDismiss={() => setIsConfirmingDelete(false)}
        >
          <Button label="Delete" variant="danger" onPress={deleteCurrentPhoto} />
          <Button label="Cancel" variant="secondary" onPress={() => setIsConfirmingDelete(false)} />
        </Dialog>
      )}
    </Modal>
  );
}

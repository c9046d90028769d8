import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { Photo } from '../../components/Photo';
import { Pill } from '../../components/Pill';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import type { FormImage } from '../images/use-image-uploads';

interface BikeImageTileProps {
  image: FormImage;
  label: string;
  isCover: boolean;
  isDisabled: boolean;
  onView: () => void;
  onMakeCover: () => void;
  onRemove: () => void;
}

export function BikeImageTile({
  image,
  label,
  isCover,
  isDisabled,
  onView,
  onMakeCover,
  onRemove,
}: BikeImageTileProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { upload } = image;
  const viewAction = { label: 'View full screen', icon: Maximize, onPress: onView };
  const coverAction = { label: 'Use as cover', icon: Star, onPress: onMakeCover };
  const removeAction = { label: 'Remove photo', icon: Trash, isDestructive: true, onPress: onRemove };

  return (
    <View className="aspect-square">
      <Touchable
        aria-label={isCover ? `${label}, cover` : label}
        disabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
        className={`flex-1 items-start overflow-hidden rounded-panel border-2 bg-card p-1 ${isCover ? 'border-accentLine' : 'border-border'}`}
      >
        <Photo url={image.url} size="thumbnail" className="absolute inset-0" />
        {upload.status !== 'uploaded' && <View className="absolute inset-0 bg-scrim" />}
        {isCover && <Pill icon={Star} label="Cover" />}
      </Touchable>
      <View className="pointer-events-none absolute inset-x-1.5 bottom-2">
        {upload.status === 'uploading' && (
          <ProgressBar label={`Uploading ${label}`} fraction={upload.fraction} />
        )}
        {upload.status === 'failed' && (
          <Pill icon={CircleAlert} label="Failed" color="danger" className="self-start" />
        )}
      </View>
      <ActionSheet
        title={label}
        actions={isCover ? [viewAction, removeAction] : [viewAction, coverAction, removeAction]}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

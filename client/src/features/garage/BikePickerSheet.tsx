import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Motorbike from 'lucide-react-native/icons/motorbike';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/api-error';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { Sheet } from '../../components/Sheet';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useViewerId } from '../auth/session-context';
import { getBikeDescription, getBikeName } from './bike-name';
import { findCoverImage } from './cover-image';
import { useBikes } from './use-bikes';

interface BikeOptionProps {
  label: string;
  description?: string;
  icon: LucideIcon;
  imageUrl?: string;
  isSelected: boolean;
  onPress: () => void;
}

function BikeOption({ label, description, icon, imageUrl, isSelected, onPress }: BikeOptionProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-3 px-4 py-2"
    >
      <View className="h-12 w-16 items-center justify-center overflow-hidden rounded-control bg-accentTint">
        <Icon icon={icon} size={24} color="accentText" />
        {imageUrl !== undefined && <Photo url={imageUrl} size="thumbnail" className="absolute inset-0" />}
      </View>
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="small" color="muted" numberOfLines={1}>
            {description}
          </Text>
        )}
      </View>
      {isSelected && <Icon icon={Check} size={24} color="accentText" />}
    </Touchable>
  );
}

interface BikePickerSheetProps {
  isOpen: boolean;
  selectedBikeId: string | null;
  onSelect: (bikeId: string | null) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** Lists the viewer's persisted garage, so it works offline. */
export function BikePickerSheet({ isOpen, selectedBikeId, onSelect, onClose }: BikePickerSheetProps) {
  const { data: bikes, error, isPending, refetch } = useBikes(useViewerId());

  function selectBike(bikeId: string | null) {
    onSelect(bikeId);
    onClose();
  }

  function addBike() {
    onClose();
    router.push('/bike-editor');
  }

  return (
    <Sheet title="Choose a bike" isOpen={isOpen} onClose={onClose}>
      {isPending && (
        <SkeletonGroup className="px-4 py-2">
          <Skeleton className="h-12 rounded-control" />
        </SkeletonGroup>
      )}
      <View role="radiogroup" aria-label="Bike">
        {bikes?.map((bike) => (
          <BikeOption
            key={bike.id}
            label={getBikeName(bike)}
            description={getBikeDescription(bike)}
            icon={Motorbike}
            imageUrl={findCoverImage(bike)?.url}
            isSelected={bike.id === selectedBikeId}
            onPress={() => selectBike(bike.id)}
          />
        ))}
        <BikeOption
          label="No bike"
          icon={CircleSlash}
          isSelected={selectedBikeId === null}
          onPress={() => selectBike(null)}
        />
      </View>
      {bikes?.length === 0 && (
        <Banner
          className="mx-4 mt-2"
          message="Your garage is empty."
          action={{ label: 'Add bike', onPress: addBike }}
        />
      )}
      {!bikes && error && (
        <Banner
          className="mx-4 mt-2"
          title="Your garage didn't load"
          message={getErrorMessage(error)}
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
    </Sheet>
  );
}

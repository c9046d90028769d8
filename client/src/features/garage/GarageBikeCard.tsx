import type { Bike } from '@bendline/core/schemas/bike';
import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import { Pressable, View } from 'react-native';
import { ActionMenu } from '../../components/ActionMenu';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatCount, formatDistance, joinMeasurement } from '../../format/measurements';
import { setDefaultBike, useDefaultBikeId, useUnits } from '../settings/settings-store';
import { getBikeDescription, getBikeName } from './bike-name';
import { BikeGalleryButton } from './BikeGalleryButton';
import { BikeOverview } from './BikeOverview';

function BikeRidesLink({ bike }: { bike: Bike }) {
  const units = useUnits();
  const { rideCount = 0, distanceM = 0 } = bike.usage ?? {};
  const usageText = `${formatCount(rideCount, 'ride')} · ${joinMeasurement(formatDistance(distanceM, units))}`;

  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/rides?bikeId=${bike.id}`)}
      className="min-h-12 flex-1 flex-row items-center gap-2 pl-4"
    >
      <Icon icon={Route} size={18} color="accentText" />
      <Text variant="smallStrong" className="shrink">
        {rideCount > 0 ? usageText : 'No rides yet'}
      </Text>
      <Icon icon={ChevronRight} size={16} color="muted" />
    </Touchable>
  );
}

/** Hidden from screen readers, which use Move up and Move down. */
function DragHandle({ onDragStart }: { onDragStart: () => void }) {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      testID="drag-handle"
      onPressIn={onDragStart}
      className="absolute right-2 top-2 h-11 w-11 items-center justify-center rounded-full border border-border bg-translucent"
    >
      <Icon icon={GripVertical} />
    </Pressable>
  );
}

interface GarageBikeCardProps {
  bike: Bike;
  index: number;
  bikeCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  onDragStart: () => void;
}

export function GarageBikeCard({ bike, index, bikeCount, onMove, onDragStart }: GarageBikeCardProps) {
  const isDefault = useDefaultBikeId(bike.ownerId) === bike.id;
  const isDraggable = bikeCount > 1;
  const name = getBikeName(bike);

  const openEditor = () => router.push(`/bike-editor?bikeId=${bike.id}`);
  const editAction = { label: 'Edit', icon: Pencil, onPress: openEditor };
  const defaultAction = {
    label: 'Make default',
    icon: Star,
    onPress: () => setDefaultBike(bike.ownerId, bike.id),
  };
  const moveActions = [
    { label: 'Move up', icon: ArrowUp, toIndex: index - 1 },
    { label: 'Move down', icon: ArrowDown, toIndex: index + 1 },
  ]
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < bikeCount)
    .map(({ label, icon, toIndex }) => ({ label, icon, onPress: () => onMove(index, toIndex) }));

  return (
    <Card testID="bike-card">
      <Touchable
        aria-label={`Edit ${name}, ${getBikeDescription(bike)}`}
        accessibilityActions={moveActions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        onPress={openEditor}
        onLongPress={isDraggable ? onDragStart : undefined}
      >
        <BikeOverview bike={bike} />
      </Touchable>
      <BikeGalleryButton bike={bike} />
      {isDraggable && <DragHandle onDragStart={onDragStart} />}
      <View className="flex-row items-center gap-1 border-t border-border pr-2">
        <BikeRidesLink bike={bike} />
        {isDefault && <Pill icon={Star} label="Default" color="accentText" />}
        <ActionMenu
          title={`Options for ${name}`}
          actions={isDefault ? [editAction, ...moveActions] : [editAction, defaultAction, ...moveActions]}
        />
      </View>
    </Card>
  );
}

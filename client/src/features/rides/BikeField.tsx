import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Motorbike from 'lucide-react-native/icons/motorbike';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { BikePickerSheet } from '../garage/BikePickerSheet';
import { useBikeName } from './use-bike-name';

interface BikeFieldProps {
  bikeId: string | null;
  onChange: (bikeId: string | null) => void;
}

export function BikeField({ bikeId, onChange }: BikeFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const bikeName = useBikeName(bikeId) ?? 'No bike';

  return (
    <View className="gap-1.5">
      <Text variant="smallStrong">Bike</Text>
      <Touchable
        aria-label={`Bike: ${bikeName}`}
        onPress={() => setIsPickerOpen(true)}
        className="min-h-[52px] flex-row items-center gap-3 rounded-control border border-border bg-card px-4"
      >
        <Icon icon={Motorbike} color="muted" />
        <Text numberOfLines={1} className="flex-1">
          {bikeName}
        </Text>
        <Icon icon={ChevronDown} color="muted" />
      </Touchable>
      <BikePickerSheet
        isOpen={isPickerOpen}
        selectedBikeId={bikeId}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

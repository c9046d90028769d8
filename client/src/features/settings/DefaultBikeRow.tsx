import Motorbike from 'lucide-react-native/icons/motorbike';
import { useState } from 'react';
import { useViewerId } from '../auth/session-context';
import { getBikeName } from '../garage/bike-name';
import { BikePickerSheet } from '../garage/BikePickerSheet';
import { useBikes } from '../garage/use-bikes';
import { setDefaultBike, useDefaultBikeId } from './settings-store';
import { NavigationRow } from './SettingsGroup';

export function DefaultBikeRow() {
  const viewerId = useViewerId();
  const defaultBikeId = useDefaultBikeId(viewerId);
  const defaultBike = useBikes(viewerId).data?.find(({ id }) => id === defaultBikeId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <NavigationRow
        icon={Motorbike}
        label="Default bike"
        description={defaultBike ? getBikeName(defaultBike) : 'None'}
        onPress={() => setIsPickerOpen(true)}
      />
      <BikePickerSheet
        isOpen={isPickerOpen}
        selectedBikeId={defaultBike?.id ?? null}
        onSelect={(bikeId) => setDefaultBike(viewerId, bikeId)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

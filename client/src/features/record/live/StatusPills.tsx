import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Satellite from 'lucide-react-native/icons/satellite';
import Signal from 'lucide-react-native/icons/signal';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsShortScreen } from '../../../components/use-is-short-screen';
import type { ColorRole } from '../../../theme/colors';
import { BikePickerSheet } from '../../garage/BikePickerSheet';
import { useBikeName } from '../../rides/use-bike-name';
import { useRecorderState, useRideState } from '../recorder-context';
import { RIDE_STATE_LABELS } from '../ride-state-labels';

const SIGNAL_LABELS = {
  standby: { label: 'GPS standby', icon: Satellite, color: 'muted' },
  waiting: { label: 'Waiting for GPS', icon: Satellite, color: 'muted' },
  good: { label: 'GPS', icon: Signal, color: 'success' },
  weak: { label: 'Weak GPS', icon: SignalMedium, color: 'warning' },
  lost: { label: 'GPS lost', icon: LocateOff, color: 'danger' },
} as const;

interface MapPillProps {
  label: string;
  icon: LucideIcon;
  color: ColorRole;
  trailing?: ReactNode;
}

/** Larger than `Pill`, to be read at arm's length. */
function MapPill({ label, icon, color, trailing }: MapPillProps) {
  return (
    <View className="h-11 flex-row items-center gap-2 rounded-full border border-border bg-translucent px-3.5">
      <Icon icon={icon} color={color} />
      <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.2} className="shrink">
        {label}
      </Text>
      {trailing}
    </View>
  );
}

/** `isOnStandby`: location permission has not been requested yet, so no fix is expected. */
export function SignalPill({ isOnStandby }: { isOnStandby: boolean }) {
  const signal = useRecorderState((state) => state.signal);
  return (
    <View role="status" aria-live="polite">
      <MapPill {...SIGNAL_LABELS[isOnStandby ? 'standby' : signal]} />
    </View>
  );
}

export function RideStatePill({ isCompact }: { isCompact: boolean }) {
  const StatePill = isCompact ? Pill : MapPill;
  const rideState = useRideState();
  return (
    <View role="status" aria-live="polite" className="rounded-full bg-page">
      {rideState && <StatePill {...RIDE_STATE_LABELS[rideState]} />}
    </View>
  );
}

interface BikePillProps {
  bikeId: string | null;
  onSelect: (bikeId: string | null) => void;
}

export function BikePill({ bikeId, onSelect }: BikePillProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const bikeName = useBikeName(bikeId) ?? 'No bike';
  const isCompact = useIsShortScreen();

  return (
    <>
      <Touchable
        aria-label={`Bike: ${bikeName}`}
        onPress={() => setIsPickerOpen(true)}
        className="h-16 shrink justify-center"
      >
        <MapPill
          label={bikeName}
          icon={Motorbike}
          color="accentText"
          trailing={!isCompact && <Icon icon={ChevronDown} size={16} color="muted" />}
        />
      </Touchable>
      <BikePickerSheet
        isOpen={isPickerOpen}
        selectedBikeId={bikeId}
        onSelect={onSelect}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

import type { RideState } from '@bendline/core/track/ride-state';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDistance, formatStopwatch, joinMeasurement } from '../../format/measurements';
import { useUnits } from '../settings/settings-store';
import { useRecorderState, useRideState } from './recorder-context';
import { RIDE_STATE_LABELS } from './ride-state-labels';
import { useElapsedSeconds } from './use-elapsed-seconds';

function RideBar({ rideState }: { rideState: RideState }) {
  const units = useUnits();
  const distance = useRecorderState((state) => joinMeasurement(formatDistance(state.stats.distanceM, units)));
  const elapsedTime = formatStopwatch(useElapsedSeconds());
  const { label, icon } = RIDE_STATE_LABELS[rideState];

  return (
    <Touchable
      aria-label={`${label}, ${distance}. Open ride`}
      onPress={() => router.navigate(rideState === 'finished' ? '/ride-summary' : '/record')}
      className="min-h-16 flex-row items-center gap-2 border-t border-accentBorder bg-accent pl-4 pr-2"
    >
      <Icon icon={icon} color="onAccent" />
      <Text
        variant="bodyStrong"
        color="onAccent"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="flex-1"
      >
        {label}
      </Text>
      <Text variant="numeric" color="onAccent">
        {distance} · {elapsedTime}
      </Text>
      <Icon icon={ChevronRight} color="onAccent" />
    </Touchable>
  );
}

/** Leads back to a recording, paused or unsaved ride from the other tabs. */
export function ActiveRideBar() {
  const rideState = useRideState();
  return rideState && <RideBar rideState={rideState} />;
}

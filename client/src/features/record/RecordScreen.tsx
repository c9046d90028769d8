import { useFocusEffect } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../app-shell/runtime-context';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { RouteProgressCard } from '../routes/RouteProgressCard';
import { RecordMap } from './live/RecordMap';
import { RecordPanel } from './live/RecordPanel';
import { RecordWarning } from './live/RecordWarning';
import { BikePill, SignalPill } from './live/StatusPills';
import { useRideBike } from './live/use-ride-bike';
import { findLocationProblem, type LocationProblem } from './permissions/location-problem';
import { useLocationAccess } from './permissions/use-location-access';
import { useRecorder, useRideState } from './recorder-context';

function LocationProblemScreen({ problem }: { problem: LocationProblem }) {
  const { system } = useServices();
  return (
    <Screen>
      <TabHeader title="Record" />
      <ScreenScrollView>
        <EmptyState
          icon={MapPinOff}
          {...problem}
          action={{ label: 'Open settings', onPress: () => void system.openSettings(problem.settingsPage) }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

export function RecordScreen() {
  const recorder = useRecorder();
  const rideState = useRideState();
  const { bikeId, selectBike } = useRideBike();
  const [isHeadingUp, setIsHeadingUp] = useState(false);
  const access = useLocationAccess();
  const locationProblem = access ? findLocationProblem(access) : null;
  const isLocationAvailable = access?.foreground === 'granted' && access.isEnabled;

  useFocusEffect(
    useCallback(
      () => (isLocationAvailable ? recorder.startPreview() : undefined),
      [isLocationAvailable, recorder],
    ),
  );

  // During a ride the problem is a banner instead, so that Finish stays within reach.
  if (locationProblem && rideState === null) return <LocationProblemScreen problem={locationProblem} />;
  return (
    <Screen>
      <RecordMap isHeadingUp={isHeadingUp} onHeadingUpChange={setIsHeadingUp}>
        <View className="-mb-2.5 flex-row items-center justify-between gap-2">
          <SignalPill isOnStandby={access?.foreground === 'undetermined'} />
          <BikePill bikeId={bikeId} onSelect={selectBike} />
        </View>
        <RouteProgressCard isHeadingUp={isHeadingUp} />
        <RecordWarning locationProblem={locationProblem} />
      </RecordMap>
      <RecordPanel bikeId={bikeId} />
    </Screen>
  );
}

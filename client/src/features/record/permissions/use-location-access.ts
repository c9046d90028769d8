import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useServices } from '../../../app-shell/runtime-context';
import { requestConfirmation } from '../../../components/confirmation';
import type { LocationAccess, LocationService } from '../../../services/location';

// Android's quick settings can switch location off without the app leaving the foreground.
const ACCESS_POLL_INTERVAL_MS = 3000;

/** Google Play's prominent disclosure: it must precede the system prompt and keep this wording. */
const DISCLOSURE =
  'Bendline collects location data to record your route, distance and speed, even when the app is closed or not in use.';
const ALWAYS_OPTION_LABEL = process.env.EXPO_OS === 'ios' ? 'Change to Always Allow' : 'Allow all the time';
const BUTTON_LABELS = { confirmLabel: 'Continue', cancelLabel: 'Not now' };

const FOREGROUND_EXPLANATION = {
  ...BUTTON_LABELS,
  icon: MapPin,
  title: 'Put your ride on the map',
  message: `${DISCLOSURE} It records only from Start until you pause or finish, and a ride stays private unless you post it.`,
};

const BACKGROUND_EXPLANATION = {
  ...BUTTON_LABELS,
  icon: LockKeyhole,
  title: 'Keep recording in your pocket',
  message: `${DISCLOSURE} Choose “${ALWAYS_OPTION_LABEL}” next, so that locking the screen leaves no gap.`,
};

function createAccessQuery(location: LocationService) {
  return queryOptions({ queryKey: ['locationAccess'], queryFn: () => location.getAccess(), staleTime: 0 });
}

/** Stays current while the calling screen is focused. */
export function useLocationAccess(): LocationAccess | undefined {
  const { location } = useServices();
  const isFocused = useIsFocused();
  return useQuery({
    ...createAccessQuery(location),
    enabled: isFocused,
    refetchInterval: ACCESS_POLL_INTERVAL_MS,
  }).data;
}

/** Each request explains the permission first, and prompts only while it is undetermined. */
export function useLocationRequests() {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const fetchAccess = () => queryClient.fetchQuery(createAccessQuery(location));

  /** Resolves to whether a ride can be recorded. */
  async function requestForegroundAccess(): Promise<boolean> {
    const isUndetermined = (await fetchAccess()).foreground === 'undetermined';
    if (isUndetermined && (await requestConfirmation(FOREGROUND_EXPLANATION)))
      await location.requestForegroundPermission();

    const access = await fetchAccess();
    return access.foreground === 'granted' && access.isPrecise && access.isEnabled;
  }

  async function requestBackgroundAccess() {
    const isUndetermined = (await fetchAccess()).background === 'undetermined';
    if (isUndetermined && (await requestConfirmation(BACKGROUND_EXPLANATION)))
      await location.requestBackgroundPermission();
  }

  return { requestForegroundAccess, requestBackgroundAccess };
}

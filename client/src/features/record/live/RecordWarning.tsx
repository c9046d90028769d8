import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useServices } from '../../../app-shell/runtime-context';
import { Banner } from '../../../components/Banner';
import type { LocationProblem } from '../permissions/location-problem';
import { useRecorderState } from '../recorder-context';

/** The most urgent problem of the active ride. Only one shows, so that the map stays visible. */
export function RecordWarning({ locationProblem }: { locationProblem: LocationProblem | null }) {
  const { system } = useServices();
  const hasWriteFailure = useRecorderState((state) => state.hasWriteFailure);
  const isForegroundOnly = useRecorderState((state) => state.isForegroundOnly);
  const settingsAction = { label: 'Settings', onPress: () => void system.openSettings() };

  if (hasWriteFailure)
    return (
      <Banner
        tone="danger"
        icon={HardDrive}
        title="Your phone's storage is full"
        message="This ride isn't stored yet. Free some space without quitting Bendline."
      />
    );
  if (locationProblem) return <Banner tone="danger" {...locationProblem} action={settingsAction} />;
  if (!isForegroundOnly) return null;
  return (
    <Banner
      tone="warning"
      message="Background location is off. Keep Bendline on screen to record."
      action={settingsAction}
    />
  );
}

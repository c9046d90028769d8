import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useServices } from '../../../app-shell/runtime-context';
import { Banner, type BannerProps } from '../../../components/Banner';
import { useIsShortScreen } from '../../../components/use-is-short-screen';
import type { LocationProblem } from '../permissions/location-problem';
import { useRecorderState } from '../recorder-context';
import { RIDING_SPEED_MPS } from './riding-speed';

const STORAGE_WARNING = {
  title: "Your phone's storage is full",
  message: "This ride isn't stored yet. Free some space without quitting Bendline.",
};
const SHORT_STORAGE_WARNING = { message: 'Storage is full. Free some space without quitting Bendline.' };
const PAUSED_WARNING = { title: "This stretch isn't being recorded", message: 'Tap Resume to carry on.' };
const BACKGROUND_MESSAGE = 'Background location is off. Keep Bendline on screen to record.';
const SHORT_BACKGROUND_MESSAGE = 'Keep Bendline on screen to record.';

function useWarning(locationProblem: LocationProblem | null): BannerProps | null {
  const { system } = useServices();
  const isCompact = useIsShortScreen();
  const hasWriteFailure = useRecorderState((state) => state.hasWriteFailure);
  const isForegroundOnly = useRecorderState((state) => state.isForegroundOnly);
  const isRidingWhilePaused = useRecorderState(
    ({ ride, speedMps }) => ride?.status.state === 'paused' && (speedMps ?? 0) > RIDING_SPEED_MPS,
  );
  const action = {
    label: 'Settings',
    onPress: () => void system.openSettings(locationProblem?.settingsPage),
  };

  if (hasWriteFailure)
    return { tone: 'danger', icon: HardDrive, ...(isCompact ? SHORT_STORAGE_WARNING : STORAGE_WARNING) };
  if (locationProblem)
    return { tone: 'danger', action, ...(isCompact ? { message: locationProblem.title } : locationProblem) };
  if (isRidingWhilePaused) return { tone: 'warning', ...PAUSED_WARNING };
  if (isForegroundOnly)
    return { tone: 'warning', action, message: isCompact ? SHORT_BACKGROUND_MESSAGE : BACKGROUND_MESSAGE };
  return null;
}

/** The most urgent problem of the active ride. Only one shows, so that the map stays visible. */
export function RecordWarning({ locationProblem }: { locationProblem: LocationProblem | null }) {
  const warning = useWarning(locationProblem);
  return warning && <Banner {...warning} maxFontSizeMultiplier={1.2} className="min-h-[66px]" />;
}

import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { requestConfirmation } from '../../components/confirmation';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Stat } from '../../components/Stat';
import { showErrorToast } from '../../components/toast';
import { useIsShortScreen } from '../../components/use-is-short-screen';
import { formatDistance, joinMeasurement } from '../../format/measurements';
import { useUnits } from '../settings/settings-store';
import { useRouteFollower, useRouteFollowerState } from './route-follower-context';
import { RouteStatus } from './RouteStatus';
import { useRouteProgress } from './use-route-progress';

/** On a short screen the figures become one line of the status, so that the map stays visible. */
export function RouteProgressCard({ isHeadingUp }: { isHeadingUp: boolean }) {
  const follower = useRouteFollower();
  const route = useRouteFollowerState((state) => state.route);
  const progress = useRouteProgress();
  const units = useUnits();
  const isCompact = useIsShortScreen();
  if (!route || !progress) return null;

  const { completedM, lengthM } = progress;
  const fraction = lengthM > 0 ? completedM / lengthM : 1;
  const percent = String(Math.floor(fraction * 100));
  const remainingDistance = formatDistance(lengthM - completedM, units);

  async function confirmAndStop(accountId: string) {
    const isConfirmed = await requestConfirmation({
      title: 'Stop following this route?',
      message: 'A ride that is being recorded carries on.',
      confirmLabel: 'Stop following',
    });
    if (isConfirmed) await follower.stopFollowing(accountId);
  }

  return (
    <View className="rounded-panel border border-border bg-translucent pb-2.5">
      <View className="flex-row items-center pl-4">
        <RouteStatus
          route={route}
          progress={progress}
          isHeadingUp={isHeadingUp}
          summary={isCompact ? `${percent}% · ${joinMeasurement(remainingDistance)} left` : undefined}
        />
        <IconButton
          icon={X}
          label="Close route"
          color="muted"
          size={64}
          onPress={() => void confirmAndStop(route.accountId).catch(showErrorToast)}
        />
      </View>
      <View className="gap-1.5 px-4">
        <ProgressBar label="Route progress" fraction={fraction} />
        {!isCompact && (
          <View className="flex-row">
            <Stat label="Done" {...formatDistance(completedM, units)} className="flex-1" />
            <Stat label="Route" value={percent} unit="%" className="flex-1 items-center" />
            <Stat label="Left" {...remainingDistance} className="flex-1 items-end" />
          </View>
        )}
      </View>
    </View>
  );
}

import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { requestConfirmation } from '../../components/confirmation';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Stat } from '../../components/Stat';
import { showErrorToast } from '../../components/toast';
import { formatDistance } from '../../format/measurements';
import { useUnits } from '../settings/settings-store';
import { useRouteFollower, useRouteFollowerState } from './route-follower-context';
import { RouteStatus } from './RouteStatus';

export function RouteProgressCard() {
  const follower = useRouteFollower();
  const { route, progress } = useRouteFollowerState((state) => state);
  const units = useUnits();
  if (!route || !progress) return null;

  const { completedM, lengthM } = progress;
  const fraction = lengthM > 0 ? completedM / lengthM : 1;

  async function confirmAndStop(accountId: string) {
    const isConfirmed = await requestConfirmation({
      title: 'Stop following this route?',
      message: 'A ride that is being recorded carries on.',
      confirmLabel: 'Stop following',
    });
    if (isConfirmed) await follower.stopFollowing(accountId);
  }

  return (
    <View className="rounded-card border border-border bg-translucent pb-3">
      <View className="flex-row items-center pl-4">
        <RouteStatus route={route} progress={progress} />
        <IconButton
          icon={X}
          label="Close route"
          color="muted"
          size={64}
          onPress={() => void confirmAndStop(route.accountId).catch(showErrorToast)}
        />
      </View>
      <View className="-mt-1 gap-1.5 px-4">
        <ProgressBar label="Route progress" fraction={fraction} />
        <View className="flex-row justify-between">
          <Stat label="Done" {...formatDistance(completedM, units)} />
          <Stat label="Route" value={String(Math.floor(fraction * 100))} unit="%" className="items-center" />
          <Stat label="Left" {...formatDistance(lengthM - completedM, units)} className="items-end" />
        </View>
      </View>
    </View>
  );
}

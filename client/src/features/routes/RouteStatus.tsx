import type { RouteProgress } from '@bendline/core/route/progress-tracker';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Flag from 'lucide-react-native/icons/flag';
import Route from 'lucide-react-native/icons/route';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect } from 'react';
import { View } from 'react-native';
import { playHaptic } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { Text, type TextColor } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { formatNearbyDistance, joinMeasurement } from '../../format/measurements';
import { useVisibleState } from '../record/live/use-visible-state';
import { useUnits } from '../settings/settings-store';
import { describeDirection } from './direction';
import type { FollowedRoute } from './route-follower';
import { useRouteFollower } from './route-follower-context';

interface StatusLineProps {
  icon: LucideIcon;
  title: string;
  detail?: string;
  color?: TextColor;
  rotationDeg?: number;
}

function StatusLine({ icon, title, detail, color = 'text', rotationDeg = 0 }: StatusLineProps) {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <View style={{ transform: [{ rotate: `${rotationDeg}deg` }] }}>
        <Icon icon={icon} size={28} color={color === 'text' ? 'guide' : color} />
      </View>
      <View className="flex-1">
        <Text
          aria-live="polite"
          variant="bodyStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

interface OffRouteStatusProps {
  rejoin: NonNullable<RouteProgress['rejoin']>;
  hasJoined: boolean;
  isHeadingUp: boolean;
}

/** The arrow is parallel to the rejoin line on the map. */
function OffRouteStatus({ rejoin, hasJoined, isHeadingUp }: OffRouteStatusProps) {
  const units = useUnits();
  const headingDeg = useVisibleState((state) => state.headingDeg);
  useEffect(() => playHaptic('warning'), []);

  return (
    <StatusLine
      icon={ArrowUp}
      color={hasJoined ? 'warning' : 'text'}
      rotationDeg={rejoin.bearingDeg - (isHeadingUp ? (headingDeg ?? 0) : 0)}
      title={hasJoined ? 'Off route' : 'Ride to the route'}
      detail={`${joinMeasurement(formatNearbyDistance(rejoin.distanceM, units))} ${describeDirection(rejoin.bearingDeg, headingDeg)}`}
    />
  );
}

interface RouteStatusProps {
  route: FollowedRoute;
  progress: RouteProgress;
  isHeadingUp: boolean;
  /** Shown under the route's title while there is nothing else to report. */
  summary?: string;
}

export function RouteStatus({ route, progress, isHeadingUp, summary }: RouteStatusProps) {
  const follower = useRouteFollower();

  function reverseRoute() {
    const reversedSegments = route.segments.map((segment) => [...segment].reverse()).reverse();
    follower.followRoute(route.accountId, route.title, reversedSegments).catch(showErrorToast);
  }

  if (progress.rejoin)
    return (
      <OffRouteStatus
        rejoin={progress.rejoin}
        hasJoined={progress.completedM > 0}
        isHeadingUp={isHeadingUp}
      />
    );
  if (progress.status === 'finished')
    return <StatusLine icon={Flag} color="success" title="Route complete" detail={route.title} />;
  if (progress.status !== 'wrongWay') return <StatusLine icon={Route} title={route.title} detail={summary} />;
  return (
    <Touchable onPress={reverseRoute} className="min-h-16 flex-1">
      <StatusLine icon={Undo} color="warning" title="Wrong way" detail="Tap to reverse the route" />
    </Touchable>
  );
}

import { useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';
import { queryKeys } from '../../api/query-keys';
import { useApi } from '../../app-shell/runtime-context';
import { IconButton } from '../../components/IconButton';

const POLL_INTERVAL_MS = 60_000;

export function ActivityBell() {
  const api = useApi();
  const { data: status } = useQuery({
    queryKey: queryKeys.activityStatus,
    queryFn: () => api.getActivityStatus(),
    subscribed: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
  });
  const hasUnread = status?.hasUnread ?? false;

  return (
    <View>
      <IconButton
        icon={Bell}
        label={hasUnread ? 'Activity, unread' : 'Activity'}
        onPress={() => router.navigate('/activity')}
      />
      {hasUnread && (
        <View className="pointer-events-none absolute right-2 top-2 h-3.5 w-3.5 rounded-full border-2 border-card bg-accentBorder" />
      )}
    </View>
  );
}

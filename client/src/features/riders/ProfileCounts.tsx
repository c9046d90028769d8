import type { Account, Profile } from '@bendline/core/schemas/user';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Stat } from '../../components/Stat';
import { Touchable } from '../../components/Touchable';
import { formatInteger } from '../../format/measurements';

function CountLink({ label, count, path }: { label: string; count: number; path: string }) {
  const value = formatInteger(count);
  return (
    <Touchable
      role="link"
      aria-label={`${label}: ${value}`}
      onPress={() => router.push(path)}
      className="flex-1 border-l border-border"
    >
      {/* Stat is an accessibility element of its own, which would repeat the link's label. */}
      <View aria-hidden>
        <Stat label={label} value={value} className="items-center" />
      </View>
    </Touchable>
  );
}

export function ProfileCounts({ rider }: { rider: Account | Profile }) {
  return (
    <View className="flex-row rounded-panel border border-border bg-card py-3">
      <Stat label="Rides" value={formatInteger(rider.rideCount)} className="flex-1 items-center" />
      <CountLink label="Followers" count={rider.followerCount} path={`/rider/${rider.id}/followers`} />
      <CountLink label="Following" count={rider.followingCount} path={`/rider/${rider.id}/following`} />
    </View>
  );
}

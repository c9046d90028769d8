import type { RiderSummary } from '@bendline/core/schemas/user';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

const SKELETON_ROW_COUNT = 7;

interface RiderRowProps {
  rider: RiderSummary;
  description?: string;
  /** Omit for a rider whose profile cannot be opened. */
  onPress?: () => void;
  /** Trailing buttons. */
  children: ReactNode;
}

export function RiderRow({ rider, description, onPress, children }: RiderRowProps) {
  const identity = (
    <View className="flex-row items-center gap-3 py-2.5">
      <Avatar rider={rider} size={48} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {rider.displayName}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          @{rider.handle}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {description}
          </Text>
        )}
      </View>
    </View>
  );

  return (
    <View testID="rider-row" className="flex-row items-center gap-2 px-4">
      <View className="flex-1">
        {onPress ? (
          <Touchable role="link" onPress={onPress}>
            {identity}
          </Touchable>
        ) : (
          identity
        )}
      </View>
      {children}
    </View>
  );
}

export function RiderRowSkeletons({ hasButton = true }: { hasButton?: boolean }) {
  return (
    <SkeletonGroup className="px-4">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} className="h-20 flex-row items-center gap-3">
          <Skeleton className="h-12 w-12 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/4 rounded-small" />
            <Skeleton className="h-3 w-1/2 rounded-small" />
          </View>
          {hasButton && <Skeleton className="h-11 w-24 rounded-full" />}
        </View>
      ))}
    </SkeletonGroup>
  );
}

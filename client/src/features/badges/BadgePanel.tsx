import { BADGES } from '@bendline/core/badges';
import { useState } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { BadgeStatus } from './badge-status';
import { BadgeMark } from './BadgeMark';

function BadgeDetailRow({ badge }: { badge: BadgeStatus }) {
  return (
    <View className="flex-row items-center gap-3 px-4 py-2.5">
      <BadgeMark badge={badge} size={60} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="bodyStrong">{badge.name}</Text>
          <Text variant="captionStrong" color={badge.isEarned ? 'accentText' : 'muted'}>
            {badge.statusText}
          </Text>
        </View>
        <Text variant="small" color="muted" className="mb-1">
          {badge.rule}
        </Text>
        {!badge.isEarned && <ProgressBar label={`${badge.name} progress`} fraction={badge.fraction} />}
      </View>
    </View>
  );
}

function BadgeTile({ badge }: { badge: BadgeStatus }) {
  return (
    <View className="items-center gap-1 px-0.5 pb-3 pt-2">
      <BadgeMark badge={badge} size={50} />
      <Text
        variant="captionStrong"
        color={badge.isEarned ? 'text' : 'muted'}
        maxFontSizeMultiplier={1.2}
        className="text-center"
      >
        {badge.name}
      </Text>
    </View>
  );
}

/** A row of badges that opens their rules and progress in a sheet. */
export function BadgePanel({ badges }: { badges: BadgeStatus[] }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (badges.length === 0) return null;

  return (
    <View className="rounded-panel border border-border bg-card">
      <View className="flex-row items-baseline justify-between px-4 pt-3">
        <Text role="heading" variant="bodyStrong">
          Badges
        </Text>
        <Text variant="small" color="muted">
          {badges.filter((badge) => badge.isEarned).length} of {BADGES.length}
        </Text>
      </View>
      <View className="flex-row">
        {badges.map((badge) => (
          <Touchable
            key={badge.code}
            aria-label={`${badge.name}: ${badge.statusText}`}
            onPress={() => setIsSheetOpen(true)}
            className="flex-1"
          >
            {badges.length === 1 ? <BadgeDetailRow badge={badge} /> : <BadgeTile badge={badge} />}
          </Touchable>
        ))}
      </View>
      <Sheet title="Badges" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {badges.map((badge) => (
          <BadgeDetailRow key={badge.code} badge={badge} />
        ))}
      </Sheet>
    </View>
  );
}

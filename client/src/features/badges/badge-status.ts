import { BADGES, type Badge } from '@bendline/core/badges';
import type { Account, EarnedBadge } from '@bendline/core/schemas/user';
import { formatDate } from '../../format/dates';
import { formatCount, formatDistance, joinMeasurement, type Units } from '../../format/measurements';

// A shorter distance would be displayed as "0.0 km to go".
const MIN_REMAINING_DISTANCE_M = 100;

export interface BadgeStatus extends Pick<Badge, 'code' | 'name' | 'rule'> {
  isEarned: boolean;
  /** Progress from 0 to 1. */
  fraction: number;
  /** For example "Earned 3 May 2026" or "7 rides to go". */
  statusText: string;
}

function formatRemaining(metric: Badge['metric'], remaining: number, units: Units): string {
  if (metric === 'totalDistanceM')
    return joinMeasurement(formatDistance(Math.max(remaining, MIN_REMAINING_DISTANCE_M), units));
  return formatCount(remaining, metric === 'rideCount' ? 'ride' : 'photo');
}

/** Omits codes that this version of the app does not know. */
export function listEarnedBadges(earnedBadges: EarnedBadge[]): BadgeStatus[] {
  return BADGES.flatMap((badge) => {
    const earnedAt = earnedBadges.find(({ code }) => code === badge.code)?.earnedAt;
    if (earnedAt === undefined) return [];
    return [{ ...badge, isEarned: true, fraction: 1, statusText: `Earned ${formatDate(earnedAt)}` }];
  });
}

/** Lists every badge: the earned ones first, then the others with the account's progress. */
export function listBadgeProgress(
  account: Pick<Account, 'badges' | Badge['metric']>,
  units: Units,
): BadgeStatus[] {
  const unearnedBadges = BADGES.filter((badge) => !account.badges.some(({ code }) => code === badge.code));
  return [
    ...listEarnedBadges(account.badges),
    ...unearnedBadges.map((badge) => {
      const value = Math.min(account[badge.metric], badge.threshold);
      const statusText = `${formatRemaining(badge.metric, badge.threshold - value, units)} to go`;
      return { ...badge, isEarned: false, fraction: value / badge.threshold, statusText };
    }),
  ];
}

/** A total of the account that a badge's threshold applies to. */
type BadgeMetric = 'rideCount' | 'totalDistanceM' | 'photoCount';

interface BadgeRule {
  code: string;
  name: string;
  rule: string;
  metric: BadgeMetric;
  threshold: number;
}

export const BADGES = [
  { code: 'first_ride', name: 'First Ride', rule: 'Save your first ride', metric: 'rideCount', threshold: 1 },
  {
    code: 'century',
    name: 'Century',
    rule: 'Ride 100 km in total',
    metric: 'totalDistanceM',
    threshold: 100_000,
  },
  {
    code: 'long_haul',
    name: 'Long Haul',
    rule: 'Ride 1,000 km in total',
    metric: 'totalDistanceM',
    threshold: 1_000_000,
  },
  { code: 'ride_lover', name: 'Ride Lover', rule: 'Save 10 rides', metric: 'rideCount', threshold: 10 },
  {
    code: 'memory_maker',
    name: 'Memory Maker',
    rule: 'Add 25 photos to your rides',
    metric: 'photoCount',
    threshold: 25,
  },
] as const satisfies readonly BadgeRule[];

export type Badge = (typeof BADGES)[number];

export function listReachedBadges(totals: Record<BadgeMetric, number>): Badge[] {
  return BADGES.filter((badge) => totals[badge.metric] >= badge.threshold);
}

import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { playHaptic } from '../../components/haptics';
import { useViewerId } from '../auth/session-context';
import { useAccount } from '../auth/use-account';
import { markBadgesSeen, useSettings } from '../settings/settings-store';
import { listEarnedBadges, type BadgeStatus } from './badge-status';
import { BadgeCelebration } from './BadgeCelebration';

const CELEBRATION_DURATION_MS = 4000;

function TimedCelebration({ userId, badge }: { userId: string; badge: BadgeStatus }) {
  const { code, name } = badge;

  useEffect(() => {
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(`Badge earned: ${name}`);
    const timeout = setTimeout(() => markBadgesSeen(userId, [code]), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [userId, code, name]);

  return <BadgeCelebration badge={badge} />;
}

/** Celebrates the account's newly earned badges, one at a time. */
export function BadgeCelebrationHost() {
  const userId = useViewerId();
  const earnedBadges = useAccount().data?.badges;
  const seenCodes = useSettings((settings) => settings.seenBadgeCodes[userId]);

  useEffect(() => {
    if (!earnedBadges || seenCodes) return;
    // Badges earned before the account first loaded on this phone are not celebrated.
    const codes = earnedBadges.map(({ code }) => code);
    markBadgesSeen(userId, codes);
  }, [userId, earnedBadges, seenCodes]);

  if (!earnedBadges || !seenCodes) return null;
  const newBadge = listEarnedBadges(earnedBadges).find(({ code }) => !seenCodes.includes(code));
  return newBadge && <TimedCelebration key={newBadge.code} userId={userId} badge={newBadge} />;
}

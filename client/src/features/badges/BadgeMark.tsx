import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/theme-context';
import { BADGE_ARTWORK } from './badge-artwork';
import type { BadgeStatus } from './badge-status';

const RING = { cx: 32, cy: 32, r: 30, strokeWidth: 3 };
const RING_LENGTH = 2 * Math.PI * RING.r;

/** A badge's artwork on a disc. The ring around it shows progress. */
export function BadgeMark({ badge, size }: { badge: BadgeStatus; size: number }) {
  const { colors } = useTheme();
  const { strokePath, fillPath } = BADGE_ARTWORK[badge.code];
  const artworkColor = badge.isEarned ? colors.accentLine : colors.muted;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Circle {...RING} fill={badge.isEarned ? colors.accentTint : colors.page} stroke={colors.border} />
        <Circle
          {...RING}
          fill="none"
          stroke={colors.accentBorder}
          strokeDasharray={[RING_LENGTH * badge.fraction, RING_LENGTH]}
          transform="rotate(-90 32 32)"
        />
        <Path d={fillPath} fill={artworkColor} />
        <Path
          d={strokePath}
          fill="none"
          stroke={artworkColor}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

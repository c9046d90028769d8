import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../theme/theme-context';

/** Points up; the map marker rotates it. Without a heading it is a dot. */
export function PositionArrow({ hasHeading }: { hasHeading: boolean }) {
  const { colors } = useTheme();
  return (
    <Svg width={60} height={60} viewBox="-30 -30 60 60">
      <Circle r={30} fill={colors.accentLine} opacity={0.18} />
      <Circle r={18} fill={colors.accent} stroke={colors.text} strokeWidth={2.5} />
      {hasHeading ? (
        <Path
          d="M0 -10 7.5 8 0 4 -7.5 8Z"
          fill={colors.onAccent}
          stroke={colors.onAccent}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      ) : (
        <Circle r={6} fill={colors.onAccent} />
      )}
    </Svg>
  );
}

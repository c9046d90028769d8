import { colord } from 'colord';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/theme-context';

/** Mountains, hills and road, from back to front. */
const LANDSCAPE_PATHS = [
  'M0 96 L30 66 L62 88 L108 38 L160 100 L214 78 L256 100 L308 54 L360 106 V180 H0Z',
  'M0 130 C50 104 110 112 170 126 C240 140 300 106 360 124 V180 H0Z',
  'M0 158 H360 V180 H0Z',
];
const WHEEL_CENTERS_X = [112, 248];
const WHEEL_CENTER_Y = 126;

/** A roadster in side view against hills, in the theme's colours. It fills its parent. */
export function BikeIllustration() {
  const { scheme, colors } = useTheme();
  const skyColor = scheme === 'dark' ? colors.page : colors.accentTint;
  const getLandscapeColor = (index: number) =>
    colord(skyColor)
      .mix(colors.muted, 0.16 + index * 0.1)
      .toHex();

  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 180" preserveAspectRatio="xMidYMax slice">
      <Rect width={360} height={180} fill={skyColor} />
      <Circle cx={60} cy={42} r={20} fill={colors.accentBorder} />
      {LANDSCAPE_PATHS.map((path, index) => (
        <Path key={path} d={path} fill={getLandscapeColor(index)} />
      ))}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {WHEEL_CENTERS_X.map((centerX) => (
          <G key={centerX}>
            <Circle cx={centerX} cy={WHEEL_CENTER_Y} r={28} stroke={colors.text} strokeWidth={8} />
            <Circle cx={centerX} cy={WHEEL_CENTER_Y} r={20} stroke={colors.accentLine} strokeWidth={1.5} />
            <Circle cx={centerX} cy={WHEEL_CENTER_Y} r={8} fill={colors.muted} />
          </G>
        ))}
        {/* Frame and rear shock */}
        <Path d="M126 88 L160 124 M220 74 L204 112 M122 123 L138 88" stroke={colors.muted} strokeWidth={4} />
        {/* Engine and its cooling fins */}
        <Path d="M178 97 H204 L201 116 L204 124 L198 136 H164 L156 126 L160 114 H175Z" fill={colors.text} />
        <Path d="M181 102 H199 M180 107 H198 M179 112 H197" stroke={skyColor} strokeWidth={1.6} />
        <Circle cx={175} cy={125} r={6} stroke={skyColor} strokeWidth={1.6} />
        {/* Swingarm, fork and handlebar */}
        <Path d="M112 126 L160 122 M248 126 L219 60" stroke={colors.text} strokeWidth={5.5} />
        <Path d="M219 60 L214 51 L200 50" stroke={colors.text} strokeWidth={4} />
        {/* Exhaust */}
        <Path d="M204 105 C218 110 214 142 196 142 H156" stroke={colors.muted} strokeWidth={4.5} />
        <Path d="M156 141 L118 136" stroke={colors.muted} strokeWidth={8} />
        {/* Front mudguard */}
        <Path d="M224 98 A37 37 0 0 1 266 94" stroke={colors.accentLine} strokeWidth={4} />
      </G>
      {/* Seat and headlight */}
      <Path d="M122 77 C138 81 152 82 166 80 V91 H122Z" fill={colors.text} />
      <Path d="M241 61 V80 C223 80 223 61 241 61Z" fill={colors.text} />
      {/* Tank, side panel and tail */}
      <G fill={colors.accent} stroke={colors.accentBorder} strokeLinejoin="round">
        <Path d="M164 82 C172 66 196 60 214 68 C218 74 218 84 212 90 C196 94 178 94 164 91Z" />
        <Path d="M144 94 H170 L166 109 H157Z" />
        <Path d="M98 89 C98 78 108 71 124 72 V90Z" />
      </G>
    </Svg>
  );
}

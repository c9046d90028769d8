import { colord } from 'colord';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/theme-context';

const RIDGE_PATHS = [
  'M0 232 L48 186 L78 208 L132 138 L176 192 L204 176 L246 214 L300 160 L338 196 L390 150 V420 H0Z',
  'M0 250 L40 232 L92 256 L150 220 L214 232 L262 222 L330 250 L390 222 V420 H0Z',
  'M0 318 C60 262 130 246 222 244 C300 243 350 276 390 296 V420 H0Z',
];
const ROAD_PATH =
  'M224 244 C190 250 168 256 170 266 C173 282 268 280 262 298 C255 318 92 318 76 362 C68 386 100 408 128 420 H290 C220 398 160 384 166 364 C174 338 304 334 302 296 C300 268 190 274 187 264 C186 257 204 251 230 244Z';
const CENTER_LINE_PATH =
  'M227 244 C197 250 177 256 178 265 C181 278 284 274 282 297 C280 326 133 328 121 363 C114 385 160 403 209 420';

/** Anchored at its top, so that a short screen keeps the sun and loses the road. */
function MountainRoad() {
  const { scheme, colors } = useTheme();
  const getRidgeColor = (index: number) =>
    colord(colors.muted)
      .mix(colors.page, 0.52 + index * 0.16)
      .toHex();

  return (
    <Svg width="100%" height="100%" viewBox="0 100 390 320" preserveAspectRatio="xMidYMin slice">
      <Defs>
        <LinearGradient id="welcomeSky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0.55} />
        </LinearGradient>
      </Defs>
      <Rect y={100} width={390} height={150} fill="url(#welcomeSky)" />
      <Circle cx={244} cy={176} r={48} fill={colors.accentBorder} />
      {RIDGE_PATHS.map((path, index) => (
        <Path key={path} d={path} fill={getRidgeColor(index)} />
      ))}
      <Path d={ROAD_PATH} fill={scheme === 'dark' ? colors.page : colors.muted} />
      <Path d={CENTER_LINE_PATH} stroke={colors.accent} strokeWidth={3} strokeLinecap="round" fill="none" />
    </Svg>
  );
}

/** A mountain road at sunset, in the theme's colours. It fills its parent and fades into the page. */
export function WelcomeIllustration() {
  const { colors } = useTheme();
  return (
    <>
      <View className="absolute inset-0">
        <MountainRoad />
      </View>
      {/* It overlaps the edge, where pixel rounding would leave a line of the road. */}
      <View className="absolute inset-x-0 -bottom-0.5 h-1/4">
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="welcomeFade" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.page} stopOpacity={0} />
              <Stop offset="0.95" stopColor={colors.page} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#welcomeFade)" />
        </Svg>
      </View>
    </>
  );
}

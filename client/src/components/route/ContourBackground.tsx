import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/theme-context';

const PATTERN_WIDTH = 720;
const VIEW_WIDTH = 360;
const VIEW_HEIGHT = 240;
const LINE_SPACING = 20;
const POINT_SPACING = 12;
const MAX_DISPLACEMENT = 60;

function buildContourLine(baseY: number): string {
  const points = Array.from({ length: PATTERN_WIDTH / POINT_SPACING + 1 }, (_, index) => {
    const x = index * POINT_SPACING;
    const wave = 0.7 * Math.sin(x / 85 + baseY / 110) + 0.3 * Math.sin(x / 47 - baseY / 60);
    return `${x} ${(baseY + wave * MAX_DISPLACEMENT).toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

const LINE_COUNT = (VIEW_HEIGHT + 2 * MAX_DISPLACEMENT) / LINE_SPACING;
const CONTOUR_PATH = Array.from({ length: LINE_COUNT }, (_, index) =>
  buildContourLine(index * LINE_SPACING - MAX_DISPLACEMENT),
).join('');

/** Decorative lines, unrelated to the real terrain. `seed` selects the visible part of the pattern. */
export function ContourBackground({ seed }: { seed: number }) {
  const { colors } = useTheme();
  const offsetX = Math.round(seed) % (PATTERN_WIDTH - VIEW_WIDTH);
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox={`${offsetX} 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Path d={CONTOUR_PATH} fill="none" stroke={colors.muted} strokeOpacity={0.16} />
      </Svg>
    </View>
  );
}

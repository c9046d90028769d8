import { Text, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme/theme-context';
import { BRAND_MARK } from './brand-mark';

export function Wordmark() {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Bendline" className="flex-row items-center gap-3">
      <View className="h-11 w-11 items-center justify-center rounded-control border border-accentBorder bg-accent">
        <Svg width={36} height={36} viewBox="0 0 100 100">
          <Path
            d={BRAND_MARK.path}
            stroke={colors.onAccent}
            strokeWidth={BRAND_MARK.strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill="none"
          />
          <Circle {...BRAND_MARK.endPoint} fill={colors.onAccent} />
        </Svg>
      </View>
      <Text allowFontScaling={false} className="pr-1 font-wordmark text-4xl uppercase text-text">
        Bendline
      </Text>
    </View>
  );
}

import RouteOff from 'lucide-react-native/icons/route-off';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/theme-context';
import { Icon } from '../Icon';
import { buildThumbnailGeometry } from './thumbnail-geometry';

interface RouteThumbnailProps {
  /** A `thumbnailRoute`. If it is empty, an icon is drawn instead. */
  route: readonly string[];
  /** In grid units, where the route's long side is 140. Use about 3 for a card and 6 for a list row. */
  strokeWidth?: number;
  /** Sets the size, padding and background. */
  className: string;
}

const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export function RouteThumbnail({ route, strokeWidth = 4, className }: RouteThumbnailProps) {
  const { colors } = useTheme();
  const geometry = useMemo(() => buildThumbnailGeometry(route, strokeWidth * 2.5), [route, strokeWidth]);

  return (
    <View aria-hidden className={`items-center justify-center ${className}`}>
      {geometry ? (
        <Svg width="100%" height="100%" viewBox={geometry.viewBox}>
          <Path
            {...LINE_PROPS}
            d={geometry.path}
            stroke={colors.accent}
            strokeOpacity={0.18}
            strokeWidth={strokeWidth * 3}
          />
          <Path {...LINE_PROPS} d={geometry.path} stroke={colors.accentLine} strokeWidth={strokeWidth} />
          <Circle
            cx={geometry.start.x}
            cy={geometry.start.y}
            r={strokeWidth * 1.4}
            fill={colors.page}
            stroke={colors.text}
            strokeWidth={strokeWidth * 0.7}
          />
          <Circle
            cx={geometry.end.x}
            cy={geometry.end.y}
            r={strokeWidth * 1.6}
            fill={colors.text}
            stroke={colors.page}
            strokeWidth={strokeWidth * 0.5}
          />
        </Svg>
      ) : (
        <Icon icon={RouteOff} size={24} color="muted" />
      )}
    </View>
  );
}

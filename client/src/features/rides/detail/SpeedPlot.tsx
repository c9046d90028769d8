import { useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../../theme/theme-context';
import { SPEED_COLORS, type SpeedScale } from './speed-lines';
import type { SpeedSample } from './speed-profile';

export const PLOT_HEIGHT = 96;
const CURSOR_RADIUS = 5;
const TOP_Y = CURSOR_RADIUS + 1;

interface SpeedPlotProps {
  samples: readonly SpeedSample[];
  totalDistanceM: number;
  scale: SpeedScale;
  selectedSample: SpeedSample | undefined;
  width: number;
}

export function SpeedPlot({ samples, totalDistanceM, scale, selectedSample, width }: SpeedPlotProps) {
  const { colors } = useTheme();
  const gradientId = useId();

  const projectSpeed = (speedMps: number) => PLOT_HEIGHT - (speedMps / scale.maxMps) * (PLOT_HEIGHT - TOP_Y);
  const projectSample = ({ distanceM, speedMps }: SpeedSample) => ({
    x: (distanceM / totalDistanceM) * width,
    y: projectSpeed(speedMps),
  });
  const vertices = samples.map(projectSample).map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  const linePath = `M${vertices.join('L')}`;
  const cursor = selectedSample && projectSample(selectedSample);

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={projectSpeed(scale.minMps)}
          x2={0}
          y2={TOP_Y}
        >
          {SPEED_COLORS.map((color, index) => (
            <Stop key={color} offset={(index + 0.5) / SPEED_COLORS.length} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      {[TOP_Y, (TOP_Y + PLOT_HEIGHT) / 2].map((y) => (
        <Line key={y} x1={0} y1={y} x2={width} y2={y} stroke={colors.border} strokeDasharray="3 4" />
      ))}
      <Path d={`${linePath}V${PLOT_HEIGHT}H0Z`} fill={`url(#${gradientId})`} fillOpacity={0.12} />
      <Path d={linePath} fill="none" stroke={`url(#${gradientId})`} strokeWidth={2} strokeLinejoin="round" />
      {cursor && (
        <>
          <Line x1={cursor.x} y1={0} x2={cursor.x} y2={PLOT_HEIGHT} stroke={colors.text} />
          <Circle
            cx={cursor.x}
            cy={cursor.y}
            r={CURSOR_RADIUS}
            fill={colors.text}
            stroke={colors.card}
            strokeWidth={2}
          />
        </>
      )}
    </Svg>
  );
}

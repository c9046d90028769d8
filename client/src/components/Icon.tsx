import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorRole } from '../theme/colors';
import { useTheme } from '../theme/theme-context';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', isFilled = false }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}

interface IconDiscProps extends Pick<IconProps, 'icon' | 'size'> {
  isDestructive?: boolean;
}

export function IconDisc({ icon, size = 40, isDestructive = false }: IconDiscProps) {
  return (
    <View
      className={`items-center justify-center rounded-full ${isDestructive ? 'border border-border bg-card' : 'bg-accentTint'}`}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} size={Math.round(size * 0.48)} color={isDestructive ? 'danger' : 'accentText'} />
    </View>
  );
}

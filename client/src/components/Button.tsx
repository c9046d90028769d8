import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { playHaptic } from './haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { containerClass: 'border-accentBorder bg-accent', color: 'onAccent' },
  secondary: { containerClass: 'border-border bg-card', color: 'text' },
  danger: { containerClass: 'border-border bg-card', color: 'danger' },
  plain: { containerClass: 'border-transparent', color: 'accentText' },
} as const;

const SIZE_CLASSES = {
  regular: 'min-h-[52px] rounded-control px-5',
  pill: 'min-h-11 rounded-full px-4',
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className = '',
}: ButtonProps) {
  const { colors } = useTheme();
  const { containerClass } = VARIANTS[isDisabled && variant === 'primary' ? 'secondary' : variant];
  const color = isDisabled ? 'muted' : VARIANTS[variant].color;

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => {
        playHaptic('tap');
        onPress();
      }}
      className={`flex-row items-center justify-center gap-2 border py-2 ${SIZE_CLASSES[size]} ${containerClass} ${isDisabled ? 'opacity-70' : ''} ${className}`}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} />
      )}
      <Text
        variant={size === 'pill' ? 'smallStrong' : 'bodyStrong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  info: { borderClass: 'border-border', color: 'muted', defaultIcon: Info },
  warning: { borderClass: 'border-warning', color: 'warning', defaultIcon: TriangleAlert },
  danger: { borderClass: 'border-danger', color: 'danger', defaultIcon: CircleAlert },
} as const;

export interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: Action;
  /** A bar from edge to edge, for use directly below a header. */
  isFullWidth?: boolean;
  /** For a banner that cannot scroll. */
  maxFontSizeMultiplier?: number;
  className?: string;
}

export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  action,
  isFullWidth = false,
  maxFontSizeMultiplier,
  className = '',
}: BannerProps) {
  const { borderClass, color, defaultIcon } = TONES[tone];
  return (
    <View
      role={tone === 'info' ? 'status' : 'alert'}
      className={`flex-row items-center gap-3 bg-card px-4 ${isFullWidth ? 'border-b' : 'rounded-panel border'} ${borderClass} ${className}`}
    >
      <Icon icon={icon ?? defaultIcon} color={color} />
      <View className="flex-1 py-2.5">
        {title !== undefined && (
          <Text variant="smallStrong" maxFontSizeMultiplier={maxFontSizeMultiplier}>
            {title}
          </Text>
        )}
        <Text variant="small" color={title ? 'muted' : 'text'} maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className="-mx-3 min-h-11 min-w-16 items-center justify-center self-stretch px-3"
        >
          <Text variant="smallStrong" color="accentText" maxFontSizeMultiplier={maxFontSizeMultiplier}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

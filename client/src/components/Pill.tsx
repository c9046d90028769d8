import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text, type TextColor } from './Text';

interface PillProps {
  label: string;
  icon?: LucideIcon;
  color?: TextColor;
  className?: string;
}

/** A non-interactive status label, readable over a card, map or photo. */
export function Pill({ label, icon, color = 'text', className = '' }: PillProps) {
  return (
    <View
      className={`shrink flex-row items-center gap-1.5 rounded-full border border-border bg-translucent px-2.5 py-1 ${className}`}
    >
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text, type TextColor } from './Text';

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  variant?: 'captionStrong' | 'small' | 'smallStrong';
  color?: TextColor;
}

export function IconLabel({ icon, label, variant = 'captionStrong', color = 'muted' }: IconLabelProps) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon icon={icon} size={15} color={color} />
      <Text variant={variant} color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}

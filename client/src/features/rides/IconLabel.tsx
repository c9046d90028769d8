import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text, type TextColor } from '../../components/Text';

interface IconLabelProps {
  icon: LucideIcon;
  label: string;
  color?: TextColor;
}

export function IconLabel({ icon, label, color = 'muted' }: IconLabelProps) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon icon={icon} size={15} color={color} />
      <Text variant="captionStrong" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type PressableProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  label: string;
  description?: string;
  icon?: LucideIcon;
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A row of a settings group or an action sheet. */
export function ListRow({
  label,
  description,
  icon,
  trailing,
  isDestructive = false,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  return (
    <Touchable
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3"
      {...accessibilityProps}
    >
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'muted'} />}
      <View className="flex-1">
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="small" color="muted">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

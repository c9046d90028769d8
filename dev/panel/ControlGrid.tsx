import { Icon } from '@bendline/client/src/components/Icon';
import { Text } from '@bendline/client/src/components/Text';
import { Touchable } from '@bendline/client/src/components/Touchable';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

interface Control {
  label: string;
  icon: LucideIcon;
  /** Set for a switch; omitted for a button. */
  isOn?: boolean;
  onPress: () => void;
}

export function getSelectionClass(isSelected = false): string {
  return `rounded-control border ${isSelected ? 'border-accentLine bg-accentTint' : 'border-border bg-page'}`;
}

export function ControlGrid({ controls }: { controls: Control[] }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {controls.map(({ label, icon, isOn, onPress }) => (
        <Touchable
          key={label}
          role={isOn === undefined ? 'button' : 'switch'}
          aria-checked={isOn}
          onPress={onPress}
          className={`min-h-11 grow basis-[45%] flex-row items-center gap-2 px-3 py-1 ${getSelectionClass(isOn)}`}
        >
          <Icon icon={icon} size={18} color={isOn ? 'accentText' : 'muted'} />
          <Text variant="smallStrong" color={isOn ? 'accentText' : 'text'} className="flex-1">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

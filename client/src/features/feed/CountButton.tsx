import type { LucideIcon } from 'lucide-react-native';
import type { Action } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatInteger } from '../../format/measurements';

interface CountButtonProps extends Action {
  icon: LucideIcon;
  count: number;
  isActive?: boolean;
}

export function CountButton({ icon, label, count, isActive = false, onPress }: CountButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 px-2"
    >
      <Icon icon={icon} size={22} color={isActive ? 'accentBorder' : 'muted'} isFilled={isActive} />
      <Text
        variant="smallStrong"
        color={isActive ? 'text' : 'muted'}
        maxFontSizeMultiplier={1.4}
        className="min-w-2"
      >
        {formatInteger(count)}
      </Text>
    </Touchable>
  );
}

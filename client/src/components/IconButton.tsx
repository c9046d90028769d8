import type { LucideIcon } from 'lucide-react-native';
import type { ColorRole } from '../theme/colors';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  color?: ColorRole;
  /** Adds a background, for use over a map or photo. */
  isFloating?: boolean;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFloating = false,
  size = 44,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full ${isFloating ? 'border border-border bg-translucent' : ''} ${isDisabled ? 'opacity-40' : ''}`}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} size={Math.min(28, size / 2)} color={color} />
    </Touchable>
  );
}

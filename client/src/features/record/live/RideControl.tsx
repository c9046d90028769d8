import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { playHaptic } from '../../../components/haptics';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { useTheme } from '../../../theme/theme-context';
import { HOLD_DURATION_MS, useHoldGesture } from './use-hold-gesture';

const HOLD_ANIMATION = {
  animationName: { from: { width: '0%' }, to: { width: '100%' } },
  animationDuration: HOLD_DURATION_MS,
  animationTimingFunction: 'linear',
  animationFillMode: 'forwards',
} satisfies CSSAnimationProperties;

const styles = StyleSheet.create({
  holdProgress: { position: 'absolute', top: 0, bottom: 0, left: 0, opacity: 0.25 },
});

interface RideControlProps {
  label: string;
  icon: LucideIcon;
  isPrimary?: boolean;
  /** A tap then only explains itself; the control activates after a one-second hold. */
  requiresHold?: boolean;
  onActivate: () => void;
}

/** A button sized for gloves. */
export function RideControl({
  label,
  icon,
  isPrimary = false,
  requiresHold = false,
  onActivate,
}: RideControlProps) {
  const { colors } = useTheme();
  const { isHolding, pressHandlers } = useHoldGesture({
    onHold: activateControl,
    onTap: requiresHold ? explainHold : activateControl,
  });
  const color = isPrimary ? 'onAccent' : 'text';

  function activateControl() {
    playHaptic('heavy');
    onActivate();
  }

  function explainHold() {
    playHaptic('warning');
    showToast(`Hold ${label} for a second while you're moving.`);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      // A screen reader cannot hold, and rain cannot trigger its actions.
      accessibilityActions={[{ name: 'activate', label }]}
      onAccessibilityAction={activateControl}
      {...pressHandlers}
      className={`items-center justify-center overflow-hidden rounded-panel border active:opacity-80 ${
        isPrimary
          ? 'flex-[2] flex-row gap-2 border-accentBorder bg-accent'
          : 'flex-1 gap-1 border-border bg-page'
      }`}
    >
      {isHolding && requiresHold && (
        <Animated.View
          testID="hold-progress"
          style={[styles.holdProgress, { backgroundColor: colors[color] }, HOLD_ANIMATION]}
        />
      )}
      <Icon icon={icon} size={24} color={color} isFilled={isPrimary} />
      <Text variant={isPrimary ? 'heading' : 'smallStrong'} color={color} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Pressable>
  );
}

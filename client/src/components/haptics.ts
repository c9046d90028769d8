import * as Haptics from 'expo-haptics';

const EFFECTS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  heavy: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(effect: keyof typeof EFFECTS) {
  // Rejects on a device with no vibrator, where there is nothing to do.
  EFFECTS[effect]().catch(() => undefined);
}

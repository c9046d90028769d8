import { View } from 'react-native';

/** `fraction` is 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.floor(Math.max(0, Math.min(1, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-border"
    >
      <View className="h-full rounded-full bg-accentLine" style={{ width: `${percent}%` }} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: '800ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

/** One placeholder shape; `className` sets its size and radius. */
export function Skeleton({ className }: { className: string }) {
  return <View className={`bg-border ${className}`} />;
}

/** Pulses its skeletons together, and announces them as one loading indicator. */
export function SkeletonGroup({ className, children }: { className?: string; children: ReactNode }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={isMotionReduced ? undefined : PULSE_ANIMATION}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

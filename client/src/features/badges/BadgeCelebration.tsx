import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../components/Text';
import type { BadgeStatus } from './badge-status';
import { BadgeMark } from './BadgeMark';

const PARTICLE_COUNT = 14;

const MARK_ANIMATION = {
  animationName: {
    '0%': { transform: [{ scale: 0.2 }, { rotate: '-40deg' }] },
    '55%': { transform: [{ scale: 1.35 }, { rotate: '10deg' }] },
    '100%': { transform: [{ scale: 1 }, { rotate: '0deg' }] },
  },
  animationDuration: '700ms',
} satisfies CSSAnimationProperties;

const PARTICLE_ANIMATIONS = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
  const rotate = `${Math.round((index * 360) / PARTICLE_COUNT)}deg`;
  const distance = index % 2 === 0 ? 56 : 40;
  return {
    animationName: {
      from: { opacity: 1, transform: [{ rotate }, { translateX: 12 }] },
      to: { opacity: 0, transform: [{ rotate }, { translateX: distance }] },
    },
    animationDuration: '1100ms',
    animationTimingFunction: 'ease-out',
    animationIterationCount: 2,
  } satisfies CSSAnimationProperties;
});

/** Drawn over the header's title, between its buttons, so it covers no control. Touches pass through it. */
export function BadgeCelebration({ badge }: { badge: BadgeStatus }) {
  const { top } = useSafeAreaInsets();
  const isAnimated = !useReducedMotion();

  return (
    <View
      className="pointer-events-none absolute left-[52px] right-[100px] h-14 justify-center"
      style={{ top }}
    >
      <View
        role="status"
        className="flex-row items-center gap-2 rounded-full border border-accentBorder bg-accent p-0.5 pr-3"
      >
        <View className="items-center justify-center">
          {isAnimated &&
            PARTICLE_ANIMATIONS.map((animation, index) => (
              <Animated.View key={index} style={[{ position: 'absolute' }, animation]}>
                <View className={`h-1 w-2.5 rounded-full ${index % 2 === 0 ? 'bg-accentText' : 'bg-text'}`} />
              </Animated.View>
            ))}
          <Animated.View style={isAnimated ? MARK_ANIMATION : undefined}>
            <BadgeMark badge={badge} size={44} />
          </Animated.View>
        </View>
        <View className="flex-1">
          <Text variant="overline" color="onAccent" numberOfLines={1} allowFontScaling={false}>
            Badge earned
          </Text>
          <Text variant="bodyStrong" color="onAccent" numberOfLines={1} allowFontScaling={false}>
            {badge.name}
          </Text>
        </View>
      </View>
    </View>
  );
}

import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../components/Text';
import type { BadgeStatus } from './badge-status';
import { BadgeMark } from './BadgeMark';

const PARTICLE_COUNT = 14;
const HEADER_AND_TOAST_HEIGHT = 120;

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

/** Floats over the content. Touches pass through it. */
export function BadgeCelebration({ badge }: { badge: BadgeStatus }) {
  const { top } = useSafeAreaInsets();
  const isAnimated = !useReducedMotion();

  return (
    <View
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ top: top + HEADER_AND_TOAST_HEIGHT }}
    >
      <View role="status" className="flex-row items-center gap-3 rounded-full bg-text p-1.5 pr-6">
        <View className="items-center justify-center">
          {isAnimated &&
            PARTICLE_ANIMATIONS.map((animation, index) => (
              <Animated.View key={index} style={[{ position: 'absolute' }, animation]}>
                <View
                  className={`h-1 w-2.5 rounded-full ${index % 2 === 0 ? 'bg-accentLine' : 'bg-accent'}`}
                />
              </Animated.View>
            ))}
          <Animated.View style={isAnimated ? MARK_ANIMATION : undefined}>
            <BadgeMark badge={badge} size={52} />
          </Animated.View>
        </View>
        <View>
          <Text variant="overline" color="page" numberOfLines={1} allowFontScaling={false}>
            Badge earned
          </Text>
          <Text variant="bodyStrong" color="page" numberOfLines={1} allowFontScaling={false}>
            {badge.name}
          </Text>
        </View>
      </View>
    </View>
  );
}

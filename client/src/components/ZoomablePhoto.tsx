import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Photo } from './Photo';

const MAX_SCALE = 5;

interface ZoomablePhotoProps {
  url: string;
  label: string;
  width: number;
  height: number;
}

/** Zooms around the pinch while it lasts and resets on release, so a swipe always changes the photo. */
export function ZoomablePhoto({ url, label, width, height }: ZoomablePhotoProps) {
  const scale = useSharedValue(1);
  const focalOffset = useSharedValue({ x: 0, y: 0 });

  const pinchGesture = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => focalOffset.set({ x: focalX - width / 2, y: focalY - height / 2 }))
    .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onEnd(() => scale.set(withTiming(1)));

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: focalOffset.get().x * (1 - scale.get()) },
      { translateY: focalOffset.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pinchGesture} touchAction="pan-x">
      <View collapsable={false} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={[{ width, height }, zoomStyle]}>
          <Photo url={url} size="full" label={label} contentFit="contain" className="flex-1" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

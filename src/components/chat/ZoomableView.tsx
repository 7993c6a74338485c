import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 5;

/** Fills its parent, and lets the user pinch to zoom and drag to pan. */
export function ZoomableView({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const moveWithinBounds = (changeX: number, changeY: number) => {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    const { x, y } = offset.get();
    offset.set({
      x: clamp(x + changeX, -width * overflow, width * overflow),
      y: clamp(y + changeY, -height * overflow, height * overflow),
    });
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    moveWithinBounds(0, 0);
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => moveWithinBounds(changeX, changeY));

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

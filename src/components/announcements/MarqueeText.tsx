import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollView, Text } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const START_DELAY_MS = 1500;
const MILLISECONDS_PER_POINT = 22;

/** One line of `text`. If it overflows, it scrolls to its end each time the screen is shown. */
export function MarqueeText({ text }: { text: string }) {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [visibleWidth, setVisibleWidth] = useState(0);
  const [textWidth, setTextWidth] = useState(0);
  const overflowWidth = textWidth - visibleWidth;

  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    offset.set(0);
    if (!isFocused || overflowWidth <= 0) return;
    const timing = { duration: overflowWidth * MILLISECONDS_PER_POINT, easing: Easing.linear };
    offset.set(withDelay(START_DELAY_MS, withTiming(-overflowWidth, timing)));
    return () => cancelAnimation(offset);
  }, [isFocused, offset, overflowWidth, text]);

  const line = (
    <Text numberOfLines={1} className="text-sm text-accent">
      {text.replace(/\s+/g, ' ')}
    </Text>
  );
  if (isMotionReduced) return line;

  // A horizontal ScrollView lays the text out at its full width, where a View would truncate it.
  return (
    <ScrollView
      horizontal
      className="grow-0"
      scrollEnabled={false}
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setVisibleWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={(width) => setTextWidth(width)}
    >
      <Animated.View style={animatedStyle}>{line}</Animated.View>
    </ScrollView>
  );
}

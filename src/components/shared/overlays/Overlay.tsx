import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Portal } from './Portal';

const FADE_IN = FadeIn.duration(150);

interface OverlayProps {
  onClose: () => void;
  children: ReactNode;
}

/** Dims the app behind `children`. The backdrop, Android's back button and VoiceOver's escape close it. */
export function Overlay({ onClose, children }: OverlayProps) {
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  // Runs before the portal mounts `children`, so that a field among them can still take focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <Animated.View
        entering={FADE_IN}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Pressable aria-hidden onPress={() => onClose()} className="absolute inset-0 bg-backdrop" />
        {children}
      </Animated.View>
    </Portal>
  );
}

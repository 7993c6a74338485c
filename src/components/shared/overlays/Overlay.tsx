import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useAnnouncedText } from '../display/useAnnouncedText';
import { Portal } from './Portal';

const FADE_IN = FadeIn.duration(150);

interface OverlayProps {
  /** The accessible name, which a screen reader speaks when the overlay opens. */
  label: string;
  role?: 'dialog' | 'alertdialog';
  onClose: () => void;
  children: ReactNode;
}

/** Dims the app behind `children`. The backdrop and the system's back gesture close it. */
export function Overlay(props: OverlayProps) {
  const isInsideScreen = use(NavigationContext) !== undefined;
  return isInsideScreen ? <ScreenOverlay {...props} /> : <OverlayLayer {...props} />;
}

/** Hides with its screen, for example when a notification tap opens another one. */
function ScreenOverlay(props: OverlayProps) {
  return useIsFocused() ? <OverlayLayer {...props} /> : null;
}

function OverlayLayer({ label, role = 'dialog', onClose, children }: OverlayProps) {
  useAnnouncedText(label);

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
        role={role}
        aria-label={label}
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

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../buttons/IconButton';
import { Overlay } from './Overlay';

const SLIDE_IN = SlideInDown.duration(220);
const MIN_BACKDROP_HEIGHT = 24;

export interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Rendered outside the navigator: pass callbacks in rather than calling useNavigation there. */
  children: ReactNode;
}

/** A sheet as tall as its content, which scrolls and stays above the keyboard. */
export function BottomSheet({ isVisible, title, onClose, children }: BottomSheetProps) {
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + MIN_BACKDROP_HEIGHT }]}
      >
        <Animated.View entering={SLIDE_IN} style={styles.sheet}>
          <View
            className="shrink rounded-t-3xl bg-surface"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-3 pb-1 pl-6 pr-3 pt-3">
              <Text
                role="heading"
                numberOfLines={2}
                className="flex-1 text-lg font-bold text-foreground"
              >
                {title}
              </Text>
              <IconButton label="Close" icon="close" color="muted" onPress={onClose} />
            </View>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-6 pb-4"
            >
              {children}
            </ScrollView>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1 },
});

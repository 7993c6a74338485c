import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from './useBottomInset';

/** The bar under a screen's scrolling content that holds its main button. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const bottomInset = useBottomInset();

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: bottomInset }}>
      <View className="gap-2 px-6 py-3">{children}</View>
    </View>
  );
}

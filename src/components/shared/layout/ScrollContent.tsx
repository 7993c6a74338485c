import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useScrollBottomPadding } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps {
  onRefresh?: () => Promise<unknown>;
  hasFloatingAction?: boolean;
  children: ReactNode;
}

/** A screen's scrolling column of cards, 12 points apart. */
export function ScrollContent({
  onRefresh,
  hasFloatingAction = false,
  children,
}: ScrollContentProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useScrollBottomPadding(hasFloatingAction);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      <View className="grow gap-3 pt-3" style={{ paddingBottom }}>
        {children}
      </View>
    </ScrollView>
  );
}

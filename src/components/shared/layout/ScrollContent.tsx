import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, View } from 'react-native';

import { useScrollBottomPadding } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps {
  onRefresh?: () => Promise<unknown>;
  hasFloatingAction?: boolean;
  scrollViewRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** A screen's scrolling column of cards, 12 points apart. */
export function ScrollContent({
  onRefresh,
  hasFloatingAction = false,
  scrollViewRef: providedRef,
  children,
}: ScrollContentProps) {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useScrollBottomPadding(hasFloatingAction);
  const ownRef = useRef<ScrollView>(null);
  const scrollViewRef = providedRef ?? ownRef;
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

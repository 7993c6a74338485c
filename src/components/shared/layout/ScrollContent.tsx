import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

import { useScrollBottomPadding } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

export interface ScrollControlProps extends Pick<ScrollViewProps, 'onLayout' | 'onScroll'> {
  scrollViewRef?: RefObject<ScrollView | null>;
}

interface ScrollContentProps extends ScrollControlProps {
  onRefresh?: () => Promise<unknown>;
  hasFloatingAction?: boolean;
  children: ReactNode;
}

/** A screen's scrolling column of cards, 12 points apart. */
export function ScrollContent({
  onRefresh,
  hasFloatingAction = false,
  scrollViewRef: providedRef,
  onLayout,
  onScroll,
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
      onLayout={onLayout}
      onScroll={onScroll}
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

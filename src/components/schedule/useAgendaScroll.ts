import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import type { ScrollControlProps } from '@/components/shared/layout/ScrollContent';

// The day's heading and first row, with that row's Join button clear of the floating button.
const MIN_VISIBLE_AGENDA_HEIGHT = 208;

interface AgendaScroll {
  scrollProps: ScrollControlProps;
  /** For the month grid, whose height depends on the number of weeks and the text size. */
  onCalendarLayout: (event: LayoutChangeEvent) => void;
  /** Scrolls down until the start of the agenda is visible. Does nothing if it already is. */
  scrollToAgenda: () => void;
}

export function useAgendaScroll(): AgendaScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(Infinity);
  const scrollOffsetRef = useRef(0);
  const agendaTopRef = useRef(0);

  function scrollToAgenda(): void {
    const offset = agendaTopRef.current + MIN_VISIBLE_AGENDA_HEIGHT - viewportHeightRef.current;
    if (offset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: offset });
  }

  return {
    scrollProps: {
      scrollViewRef,
      onLayout: ({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
      },
      onScroll: ({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      },
    },
    onCalendarLayout: ({ nativeEvent: { layout } }) => {
      agendaTopRef.current = layout.y + layout.height;
    },
    scrollToAgenda,
  };
}

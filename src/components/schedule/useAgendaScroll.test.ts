import { renderHook } from '@testing-library/react-native';

import { useAgendaScroll } from './useAgendaScroll';

/** Returns the offset to which `scrollToAgenda` scrolls, or undefined if it does not. */
async function getTargetOffset({ viewportHeight = 450, calendarHeight = 330, scrollOffset = 0 }) {
  const { result } = await renderHook(useAgendaScroll);
  const { scrollProps, onCalendarLayout, scrollToAgenda } = result.current;
  const scrollTo = jest.fn();
  scrollProps.scrollViewRef!.current = { scrollTo } as never;
  scrollProps.onLayout!({ nativeEvent: { layout: { height: viewportHeight } } } as never);
  scrollProps.onScroll!({ nativeEvent: { contentOffset: { y: scrollOffset } } } as never);
  onCalendarLayout({ nativeEvent: { layout: { y: 70, height: calendarHeight } } } as never);

  scrollToAgenda();

  return scrollTo.mock.lastCall?.[0].y;
}

test('a taller month grid scrolls further by the same height', async () => {
  const fiveWeekOffset = await getTargetOffset({ calendarHeight: 330 });

  expect(await getTargetOffset({ calendarHeight: 380 })).toBe(fiveWeekOffset + 50);
});

test('a screen that is tall enough does not scroll', async () => {
  expect(await getTargetOffset({ viewportHeight: 650 })).toBeUndefined();
});

test('a screen that the user has scrolled further does not scroll back', async () => {
  expect(await getTargetOffset({ scrollOffset: 300 })).toBeUndefined();
});

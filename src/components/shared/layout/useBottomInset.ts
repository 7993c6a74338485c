import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const CONTENT_PADDING = 16;
const FLOATING_ACTION_CLEARANCE = 88;

/** The height that the home indicator covers. It is 0 on a tab, where the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return isInsideTabs ? 0 : bottom;
}

/** The padding that lets scrolling content end clear of whatever overlays the screen's bottom. */
export function useScrollBottomPadding(hasFloatingAction: boolean): number {
  return useBottomInset() + (hasFloatingAction ? FLOATING_ACTION_CLEARANCE : CONTENT_PADDING);
}

import { useColorScheme } from 'nativewind';

import { THEME_COLORS, type ThemeColors } from './colors';

/** Returns the current theme's colours, for props and libraries that take no class name. */
export function useThemeColors(): ThemeColors {
  const { colorScheme } = useColorScheme();
  return THEME_COLORS[colorScheme ?? 'light'];
}

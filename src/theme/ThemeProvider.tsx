import { useColorScheme } from 'nativewind';
import { createContext, type ReactNode } from 'react';

import { THEME_COLORS } from './colors';

export const ThemeColorsContext = createContext(THEME_COLORS.light);

/** The only caller of NativeWind's useColorScheme, which leaks a subscription on each unmount. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { colorScheme = 'light' } = useColorScheme();
  return <ThemeColorsContext value={THEME_COLORS[colorScheme]}>{children}</ThemeColorsContext>;
}

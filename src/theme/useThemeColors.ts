import { use } from 'react';

import type { ThemeColors } from './colors';
import { ThemeColorsContext } from './ThemeProvider';

/** Returns the current theme's colours, for props and libraries that take no class name. */
export function useThemeColors(): ThemeColors {
  return use(ThemeColorsContext);
}

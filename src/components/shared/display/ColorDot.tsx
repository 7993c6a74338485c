import { View } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';

export function ColorDot({ color, size = 8 }: { color: ColorToken; size?: number }) {
  const colors = useThemeColors();
  return (
    <View
      className="rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[color] }}
    />
  );
}

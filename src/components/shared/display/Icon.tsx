import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorToken } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'muted' }: IconProps) {
  const colors = useThemeColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

import { View } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. A larger value fills the bar. */
  fraction: number;
  color?: ColorToken;
}

export function ProgressBar({ label, fraction, color = 'progress' }: ProgressBarProps) {
  const colors = useThemeColors();
  const percent = Math.round(Math.min(fraction, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-neutral"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}

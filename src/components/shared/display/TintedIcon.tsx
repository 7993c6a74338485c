import { View } from 'react-native';

import { TONE_COLORS, type Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';

import { Icon, type IconName } from './Icon';

interface TintedIconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function TintedIcon({ name, tone = 'info', size = 40 }: TintedIconProps) {
  const colors = useThemeColors();
  const { background, text } = TONE_COLORS[tone];

  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[background] }}
    >
      <Icon name={name} size={size / 2} color={text} />
    </View>
  );
}

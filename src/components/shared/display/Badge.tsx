import { Text, View } from 'react-native';

import { TONE_COLORS, type ColorToken, type Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';

import { Icon, type IconName } from './Icon';

type BadgeProps = { label: string; icon?: IconName } & ({ color: ColorToken } | { tone: Tone });

/** A pill with a word: solid when given `color`, tinted when given `tone`. */
export function Badge(props: BadgeProps) {
  const colors = useThemeColors();
  const { background, text } =
    'tone' in props
      ? TONE_COLORS[props.tone]
      : ({ background: props.color, text: 'onFill' } as const);

  return (
    <View
      className="flex-row items-center gap-1 self-start rounded-full px-2.5 py-1"
      style={{ backgroundColor: colors[background] }}
    >
      {props.icon && <Icon name={props.icon} size={12} color={text} />}
      <Text className="shrink text-xs font-semibold" style={{ color: colors[text] }}>
        {props.label}
      </Text>
    </View>
  );
}

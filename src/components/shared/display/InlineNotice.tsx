import { clsx } from 'clsx';
import { Pressable, Text, View } from 'react-native';

import { TONE_COLORS, type Tone } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';

import type { Action } from '../buttons/action';
import { Icon, type IconName } from './Icon';
import { useAnnouncedText } from './useAnnouncedText';

const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle-outline',
};

interface InlineNoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  className?: string;
}

export function InlineNotice({
  message,
  tone = 'info',
  icon,
  action,
  className,
}: InlineNoticeProps) {
  const colors = useThemeColors();
  const { background, text } = TONE_COLORS[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncedText(isAlert ? message : undefined);

  return (
    <View
      className={clsx('flex-row gap-2 rounded-xl p-3', className)}
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={18} color={text} />
      <View className="flex-1">
        <Text
          role={isAlert ? 'alert' : undefined}
          className="text-sm"
          style={{ color: colors[text] }}
        >
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            disabled={action.disabled}
            className={clsx(
              '-mb-3 -mt-1 min-h-11 justify-center self-start active:opacity-60',
              action.disabled && 'opacity-40',
            )}
          >
            <Text className="text-sm font-bold underline" style={{ color: colors[text] }}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}

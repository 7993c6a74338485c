import { clsx } from 'clsx';
import { Pressable, Text } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useThemeColors } from '@/theme/useThemeColors';

import { Icon } from '../display/Icon';
import type { Action } from './action';

interface TextButtonProps extends Action {
  color?: ColorToken;
  role?: 'button' | 'link';
  className?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  disabled = false,
  color = 'accent',
  role = 'button',
  accessibilityLabel = label,
  className,
}: TextButtonProps) {
  const colors = useThemeColors();

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => void onPress()}
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 active:opacity-60',
        disabled && 'opacity-40',
        className,
      )}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text className="shrink text-sm font-semibold" style={{ color: colors[color] }}>
        {label}
      </Text>
    </Pressable>
  );
}

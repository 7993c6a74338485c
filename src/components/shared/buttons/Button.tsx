import { clsx } from 'clsx';
import { ActivityIndicator, Pressable, Text } from 'react-native';

import { useThemeColors } from '@/theme/useThemeColors';

import { Icon } from '../display/Icon';
import type { Action } from './action';

const VARIANTS = {
  primary: { className: 'bg-accent-fill', text: 'onFill' },
  secondary: { className: 'bg-accent-tint', text: 'accent' },
  neutral: { className: 'border border-border bg-surface', text: 'foreground' },
  danger: { className: 'bg-danger-fill', text: 'onFill' },
  dangerTint: { className: 'bg-danger-tint', text: 'onDangerTint' },
} as const;

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  disabled = false,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const colors = useThemeColors();
  const { className: variantClassName, text } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 active:opacity-70',
        size === 'large' ? 'min-h-[52px]' : 'min-h-11',
        variantClassName,
        disabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={text} />}
      <Text
        className={clsx(
          'shrink text-center font-semibold',
          size === 'large' ? 'text-base' : 'text-sm',
        )}
        style={{ color: colors[text] }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

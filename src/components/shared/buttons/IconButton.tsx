import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import type { ColorToken } from '@/theme/colors';

import { Icon, type IconName } from '../display/Icon';
import type { Action } from './action';

interface IconButtonProps extends Action {
  icon: IconName;
  variant?: 'plain' | 'tinted' | 'filled';
  color?: ColorToken;
  iconSize?: number;
  className?: string;
}

/** A 44-point button that shows `icon` and gives `label` to screen readers. */
export function IconButton({
  label,
  onPress,
  icon,
  disabled = false,
  variant = 'plain',
  color = variant === 'filled' ? 'onFill' : 'accent',
  iconSize = variant === 'plain' ? 24 : 20,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        variant === 'tinted' && 'bg-accent-tint',
        variant === 'filled' && 'bg-accent-fill',
        disabled && 'opacity-40',
        className,
      )}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Pressable>
  );
}

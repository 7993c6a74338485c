import { clsx } from 'clsx';
import { Pressable, Text } from 'react-native';

import { Icon } from '../display/Icon';
import type { Action } from './action';

interface ChipProps extends Action {
  isSelected?: boolean;
  /** `radio` for one choice of several, `checkbox` for any number of them. */
  role?: 'button' | 'radio' | 'checkbox';
  /** Adds a cross after the label, for a chip whose press removes it. */
  isRemovable?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  disabled = false,
  isSelected = false,
  role = 'button',
  isRemovable = false,
}: ChipProps) {
  const iconColor = isSelected ? 'accent' : 'muted';

  return (
    <Pressable
      role={role}
      aria-label={isRemovable ? `Remove ${label}` : label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 shrink flex-row items-center gap-1.5 rounded-xl border px-4 py-2.5 active:opacity-70',
        isSelected ? 'border-accent-border bg-accent-tint' : 'border-border bg-surface',
        disabled && 'opacity-40',
      )}
    >
      {icon && <Icon name={icon} size={16} color={iconColor} />}
      <Text
        className={clsx('shrink text-sm font-medium', isSelected ? 'text-accent' : 'text-muted')}
      >
        {label}
      </Text>
      {isRemovable && <Icon name="close" size={16} color={iconColor} />}
    </Pressable>
  );
}

import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { Icon } from '../display/Icon';

interface CheckboxProps {
  /** For screen readers. The visible text belongs to the row around the checkbox. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, isChecked, onChange, disabled = false }: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      className={clsx(
        'h-11 w-11 items-center justify-center active:opacity-60',
        disabled && 'opacity-40',
      )}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked ? 'accent' : 'muted'}
      />
    </Pressable>
  );
}

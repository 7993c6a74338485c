import { clsx } from 'clsx';
import { Keyboard, Pressable, Text } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { Icon, type IconName } from '../display/Icon';
import { FieldFrame } from './FieldFrame';

interface PickerInputProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
  /** Adds a button that clears the value. */
  onClear?: () => void;
  hint?: string;
  error?: string;
}

/** A field whose value is chosen in a dialog, a sheet or a system picker that `onPress` opens. */
export function PickerInput({
  label,
  valueText,
  placeholder,
  icon,
  onPress,
  onClear,
  hint,
  error,
}: PickerInputProps) {
  const canClear = onClear !== undefined && valueText !== undefined;

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText ?? placeholder}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className="min-h-11 flex-1 flex-row items-center gap-2 py-2 active:opacity-60"
      >
        <Text
          numberOfLines={2}
          className={clsx(
            'flex-1 text-base',
            valueText === undefined ? 'text-muted' : 'text-foreground',
          )}
        >
          {valueText ?? placeholder}
        </Text>
        {!canClear && <Icon name={icon} size={18} />}
      </Pressable>
      {canClear && (
        <IconButton
          label={`Clear ${label.toLowerCase()}`}
          icon="close-circle"
          color="muted"
          iconSize={18}
          onPress={onClear}
          className="-mr-3"
        />
      )}
    </FieldFrame>
  );
}

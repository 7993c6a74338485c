import { clsx } from 'clsx';
import { use, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { useThemeColors } from '@/theme/useThemeColors';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { SubmitFormContext } from './useFormSubmission';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, Omit<TextInputProps, 'value' | 'onFocus' | 'className'> {
  /** Shown at the end of the input, such as an IconButton. */
  trailing?: ReactNode;
}

/**
 * With `returnKeyType="go"` the return key submits the form. With `"next"` the keyboard stays open
 * for the field that `onSubmitEditing` focuses.
 */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  trailing,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const colors = useThemeColors();
  const submitForm = use(SubmitFormContext);
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} isFocused={isFocused}>
      <TextInput
        ref={ref}
        accessibilityLabel={label}
        value={field.value}
        onChangeText={(text) => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          field.onBlur();
          onBlur?.(event);
        }}
        onSubmitEditing={inputProps.returnKeyType === 'go' ? submitForm : undefined}
        submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
        placeholderTextColor={colors.muted}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        // text-base would add a line height, which misplaces a single line of input on iOS.
        className={clsx(
          'min-w-0 flex-1 px-0 py-2.5 text-[16px] text-foreground',
          inputProps.multiline ? 'max-h-48 min-h-24' : 'min-h-11',
        )}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}

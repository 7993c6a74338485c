import { useController, type FieldValues } from 'react-hook-form';

import { DropdownInput, type DropdownInputProps } from './DropdownInput';
import type { FieldProps } from './fieldProps';

type DropdownFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Pick<DropdownInputProps<string>, 'options' | 'placeholder' | 'disabled'>;

export function DropdownField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: DropdownFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DropdownInput
      {...inputProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

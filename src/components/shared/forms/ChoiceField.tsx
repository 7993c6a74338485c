import { useController, type FieldValues } from 'react-hook-form';

import { ChipGroup, type Option } from '../buttons/ChipGroup';
import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<string | number | null>[];
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} isUnderlined={false}>
      <ChipGroup
        layout="wrap"
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

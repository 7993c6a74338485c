import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/shared/forms/TextField';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, 'label'>,
): ReactElement {
  return (
    <TextField
      label="Email"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

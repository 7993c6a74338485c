import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { IconButton } from '../buttons/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      {...props}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          label={`${isRevealed ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          iconSize={20}
          onPress={() => setIsRevealed(!isRevealed)}
          className="-mr-3"
        />
      }
    />
  );
}

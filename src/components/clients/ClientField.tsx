import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/components/shared/forms/fieldProps';
import { PickerInput } from '@/components/shared/forms/PickerInput';
import { useClientQuery } from '@/lib/features/clients/queries';

import { ClientPickerSheet } from './ClientPickerSheet';

interface ClientFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Called after the user has chosen another client. */
  onChange?: (clientId: string) => void;
}

/** The value is the id of one of the user's clients. */
export function ClientField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onChange,
}: ClientFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const clientQuery = useClientQuery(field.value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PickerInput
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        valueText={clientQuery.data?.name}
        placeholder="Choose a client"
        icon="chevron-down"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ClientPickerSheet
          onClose={() => setIsPickerOpen(false)}
          onSelect={(client) => {
            setIsPickerOpen(false);
            if (client.id === field.value) return;
            field.onChange(client.id);
            onChange?.(client.id);
          }}
        />
      )}
    </>
  );
}

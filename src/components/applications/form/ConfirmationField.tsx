import { useState } from 'react';
import { useController } from 'react-hook-form';

import { FilePickerSheet } from '@/components/files/FilePickerSheet';
import { PickerInput } from '@/components/shared/forms/PickerInput';
import type { ApplicationForm } from '@/lib/features/applications/form';

export function ConfirmationField({ control }: Pick<ApplicationForm, 'control'>) {
  const { field } = useController({ control, name: 'confirmation' });
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <PickerInput
        label="Confirmation"
        icon="attach"
        valueText={field.value?.name}
        placeholder="Screenshot or PDF (optional)"
        onPress={() => setIsPicking(true)}
        onClear={() => field.onChange(null)}
      />
      <FilePickerSheet
        isVisible={isPicking}
        onClose={() => setIsPicking(false)}
        onPick={field.onChange}
      />
    </>
  );
}

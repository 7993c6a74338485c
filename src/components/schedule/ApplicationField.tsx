import { type ComponentProps, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { FieldProps } from '@/components/shared/forms/fieldProps';
import { PickerInput } from '@/components/shared/forms/PickerInput';
import { useApplicationQuery } from '@/lib/features/applications/queries';
import { getInterviewTitle } from '@/lib/features/schedule/eventForm';

import { ApplicationPickerSheet } from './ApplicationPickerSheet';

interface ApplicationFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  clientId: string;
  /** Receives the description of the chosen application. */
  onSelect: (title: string) => void;
}

/** The value is the id of one of the client's applications, or null. */
export function ApplicationField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  clientId,
  onSelect,
}: ApplicationFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const inputProps = {
    label,
    error: fieldState.error?.message,
    placeholder: 'Optional',
    icon: 'chevron-down',
    onPress: () => setIsPickerOpen(true),
    onClear: () => field.onChange(null),
  } as const;

  return (
    <>
      {field.value ? (
        <SelectedApplicationInput {...inputProps} applicationId={field.value} />
      ) : (
        <PickerInput {...inputProps} valueText={undefined} />
      )}
      {isPickerOpen && (
        <ApplicationPickerSheet
          clientId={clientId}
          onClose={() => setIsPickerOpen(false)}
          onSelect={(application) => {
            setIsPickerOpen(false);
            field.onChange(application.id);
            onSelect(getInterviewTitle(application));
          }}
        />
      )}
    </>
  );
}

function SelectedApplicationInput({
  applicationId,
  ...inputProps
}: Omit<ComponentProps<typeof PickerInput>, 'valueText'> & { applicationId: string }) {
  const { data: application } = useApplicationQuery(applicationId);
  return (
    <PickerInput {...inputProps} valueText={application ? getInterviewTitle(application) : '…'} />
  );
}

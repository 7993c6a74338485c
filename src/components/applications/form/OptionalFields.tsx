import { useWatch } from 'react-hook-form';

import { DateField } from '@/components/shared/forms/DateField';
import { TextField } from '@/components/shared/forms/TextField';
import type { ApplicationForm } from '@/lib/features/applications/form';

import { ConfirmationField } from './ConfirmationField';
import { DocumentVersionField } from './DocumentVersionField';

interface OptionalFieldsProps {
  control: ApplicationForm['control'];
  isNew: boolean;
  isPlanned: boolean;
}

export function OptionalFields({ control, isNew, isPlanned }: OptionalFieldsProps) {
  const [clientId, appliedAt] = useWatch({
    control,
    name: ['clientId', 'appliedAt'],
  });
  const defaultResumeLabel = appliedAt ? 'Latest version on that day' : 'Latest version';

  return (
    <>
      {!isPlanned && (
        <DateField
          control={control}
          name="appliedAt"
          label="Applied on"
          placeholder={isNew ? 'Today' : 'Not set'}
          maximumDate={new Date()}
          isClearable={isNew}
        />
      )}
      {clientId !== '' && (
        <>
          <DocumentVersionField
            control={control}
            kind="resume"
            placeholder={isNew || isPlanned ? defaultResumeLabel : 'None'}
          />
          <DocumentVersionField control={control} kind="cover_letter" placeholder="None" />
        </>
      )}
      {!isPlanned && <ConfirmationField control={control} />}
      <TextField
        control={control}
        name="salaryNote"
        label="Salary note"
        placeholder="The range, and what to ask for"
        returnKeyType="done"
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="The client sees these"
        multiline
      />
    </>
  );
}

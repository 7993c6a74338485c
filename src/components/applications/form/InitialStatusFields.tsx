import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { ChoiceField } from '@/components/shared/forms/ChoiceField';
import { SwitchField } from '@/components/shared/forms/SwitchField';
import type { ApplicationForm } from '@/lib/features/applications/form';
import { APPLICATION_STATUS_OPTIONS } from '@/lib/features/applications/labels';
import { usePreferencesQuery } from '@/lib/features/preferences/queries';

const OPEN_STATUS_OPTIONS = APPLICATION_STATUS_OPTIONS.filter(
  ({ value }) => value !== 'rejected' && value !== 'withdrawn',
);

export function InitialStatusFields({ form }: { form: ApplicationForm }) {
  const { control, setValue } = form;
  const [clientId, status] = useWatch({ control, name: ['clientId', 'status'] });
  const requiresApproval = usePreferencesQuery(clientId).data?.requiresApproval;

  useEffect(() => {
    if (requiresApproval) setValue('status', 'planned');
  }, [requiresApproval, setValue]);

  if (requiresApproval) {
    return (
      <InlineNotice message="This client approves every application. It is saved as Planned until they do." />
    );
  }
  return (
    <>
      <ChoiceField control={control} name="status" label="Status" options={OPEN_STATUS_OPTIONS} />
      {status === 'planned' && (
        <SwitchField control={control} name="requestApproval" label="Ask the client to approve" />
      )}
    </>
  );
}

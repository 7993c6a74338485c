import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { ChoiceField } from '@/components/shared/forms/ChoiceField';
import { SwitchField } from '@/components/shared/forms/SwitchField';
import type { ApplicationForm } from '@/lib/features/applications/form';
import { APPLICATION_STATUS_OPTIONS } from '@/lib/features/applications/labels';

const OPEN_STATUS_OPTIONS = APPLICATION_STATUS_OPTIONS.filter(
  ({ value }) => value !== 'rejected' && value !== 'withdrawn',
);

interface InitialStatusFieldsProps {
  control: ApplicationForm['control'];
  isPlanned: boolean;
  requiresApproval: boolean;
}

export function InitialStatusFields({
  control,
  isPlanned,
  requiresApproval,
}: InitialStatusFieldsProps) {
  if (requiresApproval) {
    return (
      <InlineNotice message="This client approves every application. It is saved as Planned until they do." />
    );
  }
  return (
    <>
      <ChoiceField control={control} name="status" label="Status" options={OPEN_STATUS_OPTIONS} />
      {isPlanned && (
        <SwitchField control={control} name="requestApproval" label="Ask the client to approve" />
      )}
    </>
  );
}

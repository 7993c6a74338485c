import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { ClientField } from '@/components/clients/ClientField';
import { PreferencesButton } from '@/components/preferences/PreferencesButton';
import { FormScreen } from '@/components/shared/forms/FormScreen';
import { useCloseScreen } from '@/components/shared/layout/useCloseScreen';
import { showSuccessToast } from '@/lib/core/toast';
import { APPLICATION_ERROR_MESSAGES } from '@/lib/features/applications/errorMessages';
import {
  type ApplicationFormOutput,
  applicationFormSchema,
  clearHiddenValues,
  EMPTY_FORM_VALUES,
} from '@/lib/features/applications/form';
import { useSaveApplication } from '@/lib/features/applications/useSaveApplication';
import { useClientQuery } from '@/lib/features/clients/queries';

import { InitialStatusFields } from './InitialStatusFields';
import { JobFields } from './JobFields';
import { OptionalFields } from './OptionalFields';

/** Without `fixedClientId`, the form asks for the client. */
export function CreateApplicationForm({ fixedClientId }: { fixedClientId?: string }) {
  const closeScreen = useCloseScreen();
  const saveApplication = useSaveApplication();
  const form = useForm({
    resolver: zodResolver(applicationFormSchema),
    defaultValues: { ...EMPTY_FORM_VALUES, clientId: fixedClientId ?? '' },
  });
  const { control } = form;
  const clientId = useWatch({ control, name: 'clientId' });
  const clientQuery = useClientQuery(fixedClientId);

  async function createApplication(values: ApplicationFormOutput): Promise<boolean> {
    const application = await saveApplication({ values: clearHiddenValues(values) });
    if (application) showSuccessToast(`${application.company} added`);
    return application !== null;
  }

  async function saveAndClose(values: ApplicationFormOutput): Promise<void> {
    if (await createApplication(values)) closeScreen();
  }

  async function saveAndReset(values: ApplicationFormOutput): Promise<void> {
    if (!(await createApplication(values))) return;
    const { status, requestApproval, appliedAt, resumeId } = values;
    form.reset(
      { ...EMPTY_FORM_VALUES, clientId, status, requestApproval, appliedAt, resumeId },
      { keepFieldsRef: true },
    );
    form.setFocus('jobUrl');
  }

  function clearDocuments(): void {
    form.setValue('resumeId', null);
    form.setValue('coverLetterId', null);
  }

  return (
    <FormScreen
      title="New application"
      subtitle={clientQuery.data?.name}
      actions={clientId !== '' && <PreferencesButton clientId={clientId} />}
      form={form}
      submitLabel="Save"
      onSubmit={saveAndClose}
      secondaryAction={{ label: 'Save and add another', onSubmit: saveAndReset }}
      errorMessages={APPLICATION_ERROR_MESSAGES}
    >
      {!fixedClientId && (
        <ClientField control={control} name="clientId" label="Client" onChange={clearDocuments} />
      )}
      <JobFields form={form} />
      <InitialStatusFields form={form} />
      <OptionalFields control={control} isNew />
    </FormScreen>
  );
}

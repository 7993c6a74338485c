import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { ClientField } from '@/components/clients/ClientField';
import { PreferencesButton } from '@/components/preferences/PreferencesButton';
import { FormScreen } from '@/components/shared/forms/FormScreen';
import { useCloseScreen } from '@/components/shared/layout/useCloseScreen';
import { showSuccessToast } from '@/lib/core/toast';
import { FORM_ERROR_MESSAGES } from '@/lib/features/applications/errorMessages';
import {
  type ApplicationFormOutput,
  applicationFormSchema,
  clearHiddenValues,
  CLIENT_INDEPENDENT_FIELDS,
  EMPTY_FORM_VALUES,
} from '@/lib/features/applications/form';
import { APPLICATION_STATUSES } from '@/lib/features/applications/labels';
import { useSaveApplication } from '@/lib/features/applications/useSaveApplication';
import { useClientQuery } from '@/lib/features/clients/queries';
import { usePreferencesQuery } from '@/lib/features/preferences/queries';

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
  const requiresApproval = usePreferencesQuery(clientId).data?.requiresApproval ?? false;
  const chosenStatus = useWatch({ control, name: 'status' });
  const initialStatus = requiresApproval ? 'planned' : chosenStatus;

  async function createApplication(values: ApplicationFormOutput): Promise<boolean> {
    const application = await saveApplication({
      values: clearHiddenValues({ ...values, status: initialStatus }),
    });
    if (application) {
      showSuccessToast(
        `${application.company} added as ${APPLICATION_STATUSES[application.status].label}`,
      );
    }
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

  /** Keeps what was entered for this job, and drops what carried over from the previous client. */
  function changeClient(newClientId: string): void {
    const values = form.getValues();
    const enteredNames = CLIENT_INDEPENDENT_FIELDS.filter(
      (name) => values[name] !== form.formState.defaultValues?.[name],
    );
    form.reset({ ...EMPTY_FORM_VALUES, clientId: newClientId }, { keepFieldsRef: true });
    for (const name of enteredNames) form.setValue(name, values[name], { shouldDirty: true });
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
      errorMessages={FORM_ERROR_MESSAGES}
    >
      {!fixedClientId && (
        <ClientField control={control} name="clientId" label="Client" onChange={changeClient} />
      )}
      <JobFields form={form} />
      <InitialStatusFields
        control={control}
        isPlanned={initialStatus === 'planned'}
        requiresApproval={requiresApproval}
      />
      <OptionalFields control={control} isNew isPlanned={initialStatus === 'planned'} />
    </FormScreen>
  );
}

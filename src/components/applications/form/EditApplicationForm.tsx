import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { PreferencesButton } from '@/components/preferences/PreferencesButton';
import { FormScreen } from '@/components/shared/forms/FormScreen';
import { useCloseScreen } from '@/components/shared/layout/useCloseScreen';
import { ScreenFallback } from '@/components/shared/states/ScreenFallback';
import { FORM_ERROR_MESSAGES } from '@/lib/features/applications/errorMessages';
import {
  type ApplicationFormOutput,
  applicationFormSchema,
  toFormValues,
} from '@/lib/features/applications/form';
import { useApplicationQuery } from '@/lib/features/applications/queries';
import type { ApplicationDetail } from '@/lib/features/applications/types';
import { useSaveApplication } from '@/lib/features/applications/useSaveApplication';
import { useClientQuery } from '@/lib/features/clients/queries';
import { useVersionedSave } from '@/lib/features/editing/useVersionedSave';

import { JobFields } from './JobFields';
import { OptionalFields } from './OptionalFields';

const TITLE = 'Edit application';

export function EditApplicationForm({ applicationId }: { applicationId: string }) {
  const applicationQuery = useApplicationQuery(applicationId);

  if (!applicationQuery.data) return <ScreenFallback title={TITLE} query={applicationQuery} />;
  return <LoadedForm application={applicationQuery.data} />;
}

function LoadedForm({ application }: { application: ApplicationDetail }) {
  const closeScreen = useCloseScreen();
  const clientQuery = useClientQuery(application.clientId);
  const saveApplication = useSaveApplication();
  const form = useForm({
    resolver: zodResolver(applicationFormSchema),
    defaultValues: toFormValues(application),
  });
  const saveWithVersion = useVersionedSave(form, application, toFormValues);

  async function saveAndClose(values: ApplicationFormOutput): Promise<void> {
    const saved = await saveWithVersion((version) =>
      saveApplication({ values, edited: { id: application.id, version } }),
    );
    if (saved) closeScreen();
  }

  return (
    <FormScreen
      title={TITLE}
      subtitle={clientQuery.data?.name}
      actions={<PreferencesButton clientId={application.clientId} />}
      form={form}
      submitLabel="Save"
      onSubmit={saveAndClose}
      errorMessages={FORM_ERROR_MESSAGES}
    >
      <JobFields form={form} applicationId={application.id} />
      <OptionalFields
        control={form.control}
        isNew={false}
        isPlanned={application.status === 'planned'}
      />
    </FormScreen>
  );
}

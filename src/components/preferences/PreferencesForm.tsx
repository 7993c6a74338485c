import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { FormScreen } from '@/components/shared/forms/FormScreen';
import { SwitchField } from '@/components/shared/forms/SwitchField';
import { TextField } from '@/components/shared/forms/TextField';
import { useCloseScreen } from '@/components/shared/layout/useCloseScreen';
import { showSuccessToast } from '@/lib/core/toast';
import { useClientQuery } from '@/lib/features/clients/queries';
import { STALE_EDIT_MESSAGES, useVersionedSave } from '@/lib/features/editing/useVersionedSave';
import {
  type PreferencesFormOutput,
  preferencesFormSchema,
  toFormValues,
} from '@/lib/features/preferences/form';
import {
  type SearchPreferences,
  useSavePreferencesMutation,
} from '@/lib/features/preferences/queries';
import { useIsClient } from '@/stores/sessionStore';

import { EntryListField } from './EntryListField';
import { ExcludedCompaniesField } from './ExcludedCompaniesField';
import { WorkArrangementField } from './WorkArrangementField';

export const PREFERENCES_TITLE = 'Search preferences';

export function PreferencesForm({ preferences }: { preferences: SearchPreferences }) {
  const closeScreen = useCloseScreen();
  const isClient = useIsClient();
  const clientQuery = useClientQuery(isClient ? undefined : preferences.clientId);
  const saveMutation = useSavePreferencesMutation(preferences.clientId);
  const form = useForm({
    resolver: zodResolver(preferencesFormSchema),
    defaultValues: toFormValues(preferences),
  });
  const { control } = form;
  const saveWithVersion = useVersionedSave(form, preferences, toFormValues);

  async function savePreferences(values: PreferencesFormOutput): Promise<void> {
    const wasToggled = values.requiresApproval !== form.formState.defaultValues?.requiresApproval;
    const requiresApproval = isClient && wasToggled ? values.requiresApproval : undefined;
    await saveWithVersion((version) =>
      saveMutation.mutateAsync({ ...values, requiresApproval, version }),
    );
    showSuccessToast('Preferences saved');
    closeScreen();
  }

  return (
    <FormScreen
      title={PREFERENCES_TITLE}
      subtitle={isClient ? 'What your team looks for' : clientQuery.data?.name}
      form={form}
      submitLabel="Save"
      onSubmit={savePreferences}
      errorMessages={STALE_EDIT_MESSAGES}
    >
      <EntryListField
        control={control}
        name="targetRoles"
        label="Target roles"
        placeholder="Add a role"
      />
      <EntryListField
        control={control}
        name="locations"
        label="Locations"
        placeholder="Add a city or region"
      />
      <WorkArrangementField control={control} />
      <TextField
        control={control}
        name="minimumSalary"
        label="Minimum salary"
        placeholder="Such as £60,000 a year"
        returnKeyType="done"
      />
      <ExcludedCompaniesField control={control} />
      {isClient && (
        <SwitchField
          control={control}
          name="requiresApproval"
          label="Approve every application"
          hint="Nothing is sent until you say yes."
        />
      )}
      {!isClient && preferences.requiresApproval && (
        <InlineNotice message="This client approves every application. Only they can turn that off." />
      )}
    </FormScreen>
  );
}

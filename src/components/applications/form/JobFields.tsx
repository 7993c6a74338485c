import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';

import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { TextField } from '@/components/shared/forms/TextField';
import { APPLICATION_ERROR_MESSAGES } from '@/lib/features/applications/errorMessages';
import type { ApplicationForm } from '@/lib/features/applications/form';
import { formatDuplicateWarning } from '@/lib/features/applications/labels';
import { useApplicationCheckQuery } from '@/lib/features/applications/queries';

interface JobFieldsProps {
  form: ApplicationForm;
  /** The application being edited. */
  applicationId?: string;
}

/** The link, company and role, with warnings of a duplicate and of an excluded company. */
export function JobFields({ form, applicationId }: JobFieldsProps) {
  const navigation = useNavigation();
  const { control } = form;
  const [clientId, jobUrl, company, roleTitle] = useWatch({
    control,
    name: ['clientId', 'jobUrl', 'company', 'roleTitle'],
  });
  const { data: check } = useApplicationCheckQuery(
    { clientId, jobUrl, company, roleTitle },
    applicationId,
  );
  const duplicate = check?.duplicate;

  function openApplication(id: string): void {
    navigation.navigate('ApplicationDetail', { applicationId: id });
  }

  return (
    <>
      <TextField
        control={control}
        name="jobUrl"
        label="Job link"
        placeholder="Paste the posting’s link (optional)"
        keyboardType="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('company')}
      />
      {duplicate && (
        <InlineNotice
          tone="warning"
          message={formatDuplicateWarning(duplicate)}
          action={{ label: 'View that application', onPress: () => openApplication(duplicate.id) }}
          className="-mt-3"
        />
      )}
      <TextField
        control={control}
        name="company"
        label="Company"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('roleTitle')}
      />
      {check?.isCompanyExcluded && (
        <InlineNotice
          tone="danger"
          message={APPLICATION_ERROR_MESSAGES.company_excluded}
          className="-mt-3"
        />
      )}
      <TextField
        control={control}
        name="roleTitle"
        label="Role"
        autoCapitalize="words"
        returnKeyType="done"
      />
    </>
  );
}

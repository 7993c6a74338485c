import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DocumentFileField } from '@/components/documents/DocumentFileField';
import { ChoiceField } from '@/components/shared/forms/ChoiceField';
import { FormScreen } from '@/components/shared/forms/FormScreen';
import { TextField } from '@/components/shared/forms/TextField';
import { joinDetails } from '@/lib/core/formatting/text';
import { showSuccessToast } from '@/lib/core/toast';
import { useSendToResumeUpdates } from '@/lib/features/chat/outbox';
import { useClientQuery } from '@/lib/features/clients/queries';
import {
  DOCUMENT_KIND_VALUES,
  DOCUMENT_KINDS,
  type DocumentKind,
} from '@/lib/features/documents/labels';
import {
  type DocumentUpload,
  documentUploadSchema,
  UPLOAD_ERROR_MESSAGES,
  useUploadDocumentMutation,
} from '@/lib/features/documents/upload';

const KIND_OPTIONS = DOCUMENT_KIND_VALUES.map((value) => ({
  value,
  label: DOCUMENT_KINDS[value].label,
}));

/** With `title`, the upload is the next version of that document. */
type DocumentUploadParams = { clientId: string; kind?: DocumentKind; title?: string };

export function DocumentUploadScreen({
  route: { params },
}: StaticScreenProps<DocumentUploadParams>): ReactElement {
  const navigation = useNavigation();
  const clientQuery = useClientQuery(params.clientId);
  const uploadMutation = useUploadDocumentMutation(params.clientId);
  const resumeUpdates = useSendToResumeUpdates(params.clientId);
  const form = useForm<DocumentUpload>({
    resolver: zodResolver(documentUploadSchema),
    defaultValues: { kind: params.kind ?? 'resume', title: params.title ?? '', notes: '' },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const isNewVersion = params.title !== undefined;

  async function uploadDocument(upload: DocumentUpload): Promise<void> {
    const document = await uploadMutation.mutateAsync(upload);
    showSuccessToast(`Version ${document.version} uploaded`);
    if (document.version > 1 && resumeUpdates.conversationId) {
      resumeUpdates.send({ text: `Version ${document.version} is ready.`, document });
    }
    if (!navigation.isFocused()) return;
    const createAction = isNewVersion ? StackActions.popTo : StackActions.replace;
    navigation.dispatch(createAction('DocumentDetail', { documentId: document.id }));
  }

  return (
    <FormScreen
      title={isNewVersion ? 'New version' : 'Upload document'}
      subtitle={joinDetails(clientQuery.data?.name, params.title)}
      form={form}
      submitLabel="Upload"
      onSubmit={uploadDocument}
      errorMessages={UPLOAD_ERROR_MESSAGES}
    >
      {!isNewVersion && (
        <>
          <ChoiceField control={control} name="kind" label="Type" options={KIND_OPTIONS} />
          <TextField
            control={control}
            name="title"
            label="Title"
            placeholder={kind === 'cover_letter' ? 'Company or role' : DOCUMENT_KINDS[kind].label}
            hint="A title that is already in use adds a version to that document."
            returnKeyType="done"
          />
        </>
      )}
      <DocumentFileField form={form} />
      <TextField
        control={control}
        name="notes"
        label={kind === 'profile' ? 'Profile text' : 'Notes'}
        placeholder={kind === 'profile' ? 'Text for the client to copy' : 'What changed, and why'}
        hint="Optional. You can use Markdown."
        multiline
      />
    </FormScreen>
  );
}

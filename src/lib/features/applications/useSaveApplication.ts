import { useMutation } from '@tanstack/react-query';

import { api } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import { requestConfirmation } from '@/lib/core/confirmation';

import type { ApplicationFormOutput } from './form';
import { formatDuplicateWarning } from './labels';
import { useStoreApplication, useUploadConfirmation } from './mutations';
import type { ApplicationDetail, ApplicationSummary } from './types';

interface SaveRequest {
  values: ApplicationFormOutput;
  /** The application to update. Without it, one is created. */
  edited?: Pick<ApplicationSummary, 'id' | 'version'>;
}

/** Returns a function that saves the form. It resolves to null if the user cancels a duplicate. */
export function useSaveApplication(): (request: SaveRequest) => Promise<ApplicationDetail | null> {
  const storeApplication = useStoreApplication();
  const uploadConfirmation = useUploadConfirmation();

  async function saveApplication({ values, edited }: SaveRequest) {
    const { clientId, confirmation, status, requestApproval, ...fields } = values;
    const confirmationId =
      confirmation && 'uri' in confirmation
        ? await uploadConfirmation(clientId, confirmation)
        : (confirmation?.id ?? null);

    return sendWithDuplicatePrompt((allowDuplicate) => {
      const body = { ...fields, confirmationId, allowDuplicate };
      return edited
        ? api.patch('/applications/{application_id}', {
            path: { application_id: edited.id },
            body: { ...body, version: edited.version },
          })
        : api.post('/clients/{client_id}/applications', {
            path: { client_id: clientId },
            body: { ...body, status, requestApproval },
          });
    });
  }

  return useMutation({
    mutationFn: saveApplication,
    onSuccess: (application) => {
      if (application) storeApplication(application);
    },
  }).mutateAsync;
}

async function sendWithDuplicatePrompt(
  sendRequest: (allowDuplicate: boolean) => Promise<ApplicationDetail>,
): Promise<ApplicationDetail | null> {
  try {
    return await sendRequest(false);
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'duplicate_application') throw error;
    const isConfirmed = await requestConfirmation({
      title: 'Save a duplicate?',
      message: formatDuplicateWarning(error.body.existing as ApplicationSummary),
      confirmLabel: 'Save anyway',
    });
    return isConfirmed ? sendRequest(true) : null;
  }
}

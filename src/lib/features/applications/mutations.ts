import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from '@/lib/api/client';
import { type ErrorMessages, getErrorMessage } from '@/lib/api/errors';
import type { Schema } from '@/lib/api/types';
import { useIsRealtimeConnected } from '@/lib/core/realtime';
import { showErrorToast, showSuccessToast } from '@/lib/core/toast';
import { type LocalFile, useDeviceServices } from '@/lib/device';

import { reloadApplications } from './cache';
import { APPLICATION_ERROR_MESSAGES } from './errorMessages';
import { APPLICATION_STATUSES } from './labels';
import { applicationKeys } from './queries';
import type { ApplicationDetail, ApplicationStatus, ApplicationSummary } from './types';

const ACTION_ERROR_MESSAGES: ErrorMessages = {
  ...APPLICATION_ERROR_MESSAGES,
  stale_version: 'Your team has just changed this application. Have another look.',
};

/** Returns a function that puts a write's response in the cache. */
export function useStoreApplication(): (application: ApplicationDetail) => void {
  const queryClient = useQueryClient();
  const isConnected = useIsRealtimeConnected();

  return (application) => {
    queryClient.setQueryData<ApplicationDetail>(applicationKeys.detail(application.id), (cached) =>
      cached && cached.version > application.version ? cached : application,
    );
    // Otherwise the write's own realtime event updates the lists.
    if (!isConnected) void reloadApplications(queryClient, application.clientId);
  };
}

/** Returns a function that uploads a confirmation and resolves to its id. */
export function useUploadConfirmation(): (clientId: string, file: LocalFile) => Promise<string> {
  const { files } = useDeviceServices();

  return async (clientId, file) => {
    const { id } = await api.upload('/clients/{client_id}/application-confirmations', {
      path: { client_id: clientId },
      form: await files.createUploadForm(file),
    });
    return id;
  };
}

/** A write that one tap starts, and whose outcome a toast reports. */
function useActionMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<ApplicationDetail>,
  getSuccessMessage: (application: ApplicationDetail) => string,
) {
  const storeApplication = useStoreApplication();

  return useMutation({
    mutationFn,
    onSuccess: (application) => {
      storeApplication(application);
      showSuccessToast(getSuccessMessage(application));
    },
    onError: (error) => showErrorToast(getErrorMessage(error, ACTION_ERROR_MESSAGES)),
  });
}

export function useChangeStatusMutation({ id }: ApplicationSummary) {
  return useActionMutation(
    (to: ApplicationStatus) =>
      api.post('/applications/{application_id}/status-changes', {
        path: { application_id: id },
        body: { to },
      }),
    ({ status }) => `Moved to ${APPLICATION_STATUSES[status].label}`,
  );
}

export function useRevertStatusMutation({ id }: ApplicationSummary) {
  return useActionMutation(
    (changeId: string) =>
      api.post('/applications/{application_id}/status-changes/{change_id}/revert', {
        path: { application_id: id, change_id: changeId },
      }),
    ({ status }) => `Back to ${APPLICATION_STATUSES[status].label}`,
  );
}

export function useRequestApprovalMutation({ id }: ApplicationSummary) {
  return useActionMutation(
    () =>
      api.put('/applications/{application_id}/approval-request', { path: { application_id: id } }),
    () => 'Approval requested',
  );
}

export function useDecideApprovalMutation({ id, version }: ApplicationSummary) {
  return useActionMutation(
    (decision: Schema<'ApprovalDecision'>) =>
      api.put('/applications/{application_id}/approval', {
        path: { application_id: id },
        body: { ...decision, version },
      }),
    ({ company, approval }) => `${company} ${approval}`,
  );
}

export function useAddConfirmationMutation({ id, clientId, version }: ApplicationSummary) {
  const uploadConfirmation = useUploadConfirmation();

  return useActionMutation(
    async (file: LocalFile) =>
      api.patch('/applications/{application_id}', {
        path: { application_id: id },
        body: { confirmationId: await uploadConfirmation(clientId, file), version },
      }),
    () => 'Confirmation added',
  );
}

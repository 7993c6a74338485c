import type { ReactElement } from 'react';

import { ListRow } from '@/components/shared/layout/ListRow';
import { RowGroup } from '@/components/shared/layout/RowGroup';
import { SectionHeading } from '@/components/shared/layout/SectionHeading';
import { getErrorMessage } from '@/lib/api/errors';
import { requestConfirmation } from '@/lib/core/confirmation';
import { formatDate } from '@/lib/core/formatting/dates';
import { formatCount } from '@/lib/core/formatting/text';
import { useIsOnline } from '@/lib/core/network';
import { showErrorToast } from '@/lib/core/toast';
import { useRequestDeletionMutation } from '@/lib/features/account/profile';
import { useUnsentMessageCount } from '@/lib/features/chat/outbox';
import { endSession, useCurrentUser } from '@/stores/sessionStore';

export function AccountSection(): ReactElement {
  return (
    <>
      <SectionHeading title="Account" />
      <RowGroup>
        <DeletionRequestRow />
        <SignOutRow />
      </RowGroup>
    </>
  );
}

function DeletionRequestRow(): ReactElement {
  const { deletionRequestedAt } = useCurrentUser();
  const isOnline = useIsOnline();
  const requestDeletion = useRequestDeletionMutation();

  async function confirmDeletionRequest(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Request account deletion?',
      message:
        'We’ll ask the agency to delete your account and its data for good. You can keep using Behalfly until they do.',
      confirmLabel: 'Send request',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    requestDeletion.mutate(undefined, {
      onError: (error) => showErrorToast(getErrorMessage(error)),
    });
  }

  if (deletionRequestedAt) {
    return (
      <ListRow
        icon="trash-outline"
        label={`Deletion requested on ${formatDate(deletionRequestedAt)}`}
        description="Email support if you change your mind."
      />
    );
  }
  return (
    <ListRow
      icon="trash-outline"
      label="Request account deletion"
      disabled={!isOnline || requestDeletion.isPending}
      onPress={confirmDeletionRequest}
    />
  );
}

function SignOutRow(): ReactElement {
  const unsentCount = useUnsentMessageCount();

  async function signOut(): Promise<void> {
    const isConfirmed =
      unsentCount === 0 ||
      (await requestConfirmation({
        title: `You have ${formatCount(unsentCount, 'unsent message')}`,
        message: 'Signing out deletes what hasn’t been sent.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) endSession('signedOut');
  }

  return (
    <ListRow
      icon="log-out-outline"
      label="Sign out"
      isDestructive
      trailing={null}
      onPress={signOut}
    />
  );
}

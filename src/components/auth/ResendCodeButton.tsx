import { type ReactElement, useEffect } from 'react';

import { TextButton } from '@/components/shared/buttons/TextButton';
import { getErrorMessage, hasStatus } from '@/lib/api/errors';
import { showErrorToast, showSuccessToast } from '@/lib/core/toast';
import { useRequestResetCodeMutation } from '@/lib/features/auth/mutations';

// Each new code voids the previous one, and the server sends only five a day.
const COOLDOWN_MS = 60_000;

export function ResendCodeButton({ email }: { email: string }): ReactElement {
  const { mutate: requestCode, reset, isPending, isSuccess } = useRequestResetCodeMutation();

  useEffect(() => {
    if (!isSuccess) return;
    const timer = setTimeout(reset, COOLDOWN_MS);
    return () => clearTimeout(timer);
  }, [isSuccess, reset]);

  function resendCode(): void {
    requestCode(email, {
      onSuccess: () => showSuccessToast('A new code is on its way. It can take a few minutes.'),
      onError: (error) => {
        const advice = hasStatus(error, 429) ? ' The last code we sent may still work.' : '';
        showErrorToast(getErrorMessage(error) + advice);
      },
    });
  }

  return (
    <TextButton
      label={isSuccess ? 'Code sent' : 'Send a new code'}
      disabled={isPending || isSuccess}
      onPress={resendCode}
    />
  );
}

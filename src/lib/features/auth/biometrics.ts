import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { DEVICE_QUERY_OPTIONS } from '@/lib/core/queryClient';
import { showErrorToast, showSuccessToast } from '@/lib/core/toast';
import { useDeviceServices } from '@/lib/device';
import { useDeviceSettingsStore } from '@/stores/deviceSettingsStore';
import { endSession, rememberSession, useSessionStore } from '@/stores/sessionStore';

const MAX_ATTEMPT_COUNT = 3;

interface BiometricGate {
  /** Undefined until a prompt has failed. */
  remainingAttemptCount: number | undefined;
  isPrompting: boolean;
  showPrompt: () => void;
}

/** Prompts on mount, and unlocks the stored session or falls back to Sign In. */
export function useBiometricGate(): BiometricGate {
  const { biometrics } = useDeviceServices();
  const [failureCount, setFailureCount] = useState(0);

  const { mutate: showPrompt, isPending } = useMutation({
    mutationFn: () => biometrics.authenticate('Unlock Behalfly'),
    onSuccess: (result) => {
      // Android reports a prompt that closes after mismatches as `cancelled`, so that counts too.
      const canRetry = result === 'failure' || result === 'cancelled';
      if (result === 'success') {
        useSessionStore.setState({ status: 'signedIn' });
      } else if (result === 'unavailable') {
        // Left on, the gate would end the session at every launch.
        endSession('biometricsUnavailable');
        useDeviceSettingsStore.setState({ biometricEnabled: false });
      } else if (canRetry && failureCount + 1 < MAX_ATTEMPT_COUNT) {
        setFailureCount(failureCount + 1);
      } else {
        endSession('biometricsFailed');
      }
    },
  });

  useEffect(() => showPrompt(), [showPrompt]);

  return {
    remainingAttemptCount: failureCount > 0 ? MAX_ATTEMPT_COUNT - failureCount : undefined,
    isPrompting: isPending,
    showPrompt,
  };
}

/** Undefined until first read. */
export function useIsBiometricEnrolled(): boolean | undefined {
  const { biometrics } = useDeviceServices();

  return useQuery({
    queryKey: ['biometricEnrollment'],
    queryFn: () => biometrics.isEnrolled(),
    ...DEVICE_QUERY_OPTIONS,
  }).data;
}

/** Turns the gate on after a successful prompt. The gate needs a stored session. */
export function useEnableBiometricsMutation() {
  const { biometrics } = useDeviceServices();

  return useMutation({
    mutationFn: () => biometrics.authenticate('Turn on biometric sign-in'),
    onSuccess: (result) => {
      if (result === 'cancelled') return;
      if (result !== 'success') return showErrorToast('We couldn’t confirm it was you. Try again.');

      if (!useSessionStore.getState().isRemembered) showSuccessToast('Remember me is now on too.');
      useDeviceSettingsStore.setState({ biometricEnabled: true });
      rememberSession();
    },
  });
}

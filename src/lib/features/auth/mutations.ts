import { useMutation } from '@tanstack/react-query';

import { anonymousApi } from '@/lib/api/anonymousClient';
import { useDeviceServices } from '@/lib/device';
import { useDeviceSettingsStore } from '@/stores/deviceSettingsStore';
import { startSession } from '@/stores/sessionStore';

import type { SignInValues } from './formSchemas';
import { clearUnsentContent } from './sessionLifecycle';

export function useSignInMutation() {
  const services = useDeviceServices();

  return useMutation({
    mutationFn: async ({ email, password, rememberMe }: SignInValues) => {
      const session = await anonymousApi.post('/auth/login', { body: { email, password } });

      const { lastUserId, biometricEnabled } = useDeviceSettingsStore.getState();
      const isSameUser = session.user.id === lastUserId;
      if (!isSameUser) await clearUnsentContent(services);
      useDeviceSettingsStore.setState({
        lastUserId: session.user.id,
        rememberMe,
        biometricEnabled: biometricEnabled && rememberMe && isSameUser,
      });
      startSession({ ...session, isRemembered: rememberMe });
    },
  });
}

export function useRequestResetCodeMutation() {
  return useMutation({
    mutationFn: (email: string) => anonymousApi.post('/auth/forgot', { body: { email } }),
  });
}

export function useResetPasswordMutation() {
  return useMutation({
    mutationFn: (body: { email: string; code: string; password: string }) =>
      anonymousApi.post('/auth/reset', { body }),
  });
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { requestConfirmation } from '@/lib/core/confirmation';
import { DEVICE_QUERY_OPTIONS, refreshQueries } from '@/lib/core/queryClient';
import { type NotificationStatus, useDeviceServices } from '@/lib/device';
import { useDeviceSettingsStore } from '@/stores/deviceSettingsStore';
import { useIsClient } from '@/stores/sessionStore';

const QUERY_KEY = ['notificationStatus'];

/** Undefined until first read. It is read again whenever the app returns to the foreground. */
export function useNotificationStatus(): NotificationStatus | undefined {
  const { notifications } = useDeviceServices();

  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getStatus(),
    ...DEVICE_QUERY_OPTIONS,
  }).data;
}

export function useRequestPermissionMutation() {
  const { notifications } = useDeviceServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: () => refreshQueries(queryClient, QUERY_KEY),
  });
}

/** Explains the reason once, because iOS shows its own prompt only one time. */
export function useNotificationPrompt(): void {
  const isClient = useIsClient();
  const permission = useNotificationStatus()?.permission;
  const { mutate: requestPermission } = useRequestPermissionMutation();

  useEffect(() => {
    if (permission !== 'undetermined') return;
    if (useDeviceSettingsStore.getState().hasAnsweredNotificationPrompt) return;

    void requestConfirmation({
      title: 'Turn on notifications?',
      message: isClient
        ? 'Hear at once when your team writes, an application moves or a meeting is about to start.'
        : 'Hear at once when a client writes or a meeting is about to start.',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    }).then((isConfirmed) => {
      useDeviceSettingsStore.setState({ hasAnsweredNotificationPrompt: true });
      if (isConfirmed) requestPermission();
    });
  }, [permission, isClient, requestPermission]);
}

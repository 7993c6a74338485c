import { api } from '@/lib/api/client';
import { requestConfirmation } from '@/lib/core/confirmation';
import { showErrorToast, showSuccessToast } from '@/lib/core/toast';
import type { NotificationData } from '@/lib/device';
import { useSessionStore } from '@/stores/sessionStore';

import type { DevServices } from '../services';

export const SAMPLE_NOTIFICATION_TYPES = ['message', 'reminder', 'announcement'] as const;

type SampleType = (typeof SAMPLE_NOTIFICATION_TYPES)[number];

async function findSampleData(
  services: DevServices,
  type: SampleType,
): Promise<NotificationData | undefined> {
  switch (type) {
    case 'message': {
      const [conversation] = (await api.get('/conversations')).items;
      return conversation && { type, conversationId: conversation.id };
    }
    case 'reminder':
      return (await services.reminders.listScheduled())[0]?.data;
    case 'announcement':
      return { type };
  }
}

/** Delivers a notification about one of the user's records. */
export async function emitSampleNotification(
  services: DevServices,
  type: SampleType,
): Promise<void> {
  const { user } = useSessionStore.getState();
  const sampleData = user && (await findSampleData(services, type));
  if (!sampleData) return showErrorToast(`Sign in as a user who can receive this ${type}.`);

  const data = { ...sampleData, userId: user.id };
  if (!services.push.emitReceive(data).showBanner) return showSuccessToast('Banner suppressed');

  const isTapped = await requestConfirmation({
    title: 'Notification',
    message: `This dialog stands in for the banner of the ${type}.`,
    confirmLabel: 'Open',
    cancelLabel: 'Dismiss',
  });
  if (isTapped) services.push.emitOpen(data);
}

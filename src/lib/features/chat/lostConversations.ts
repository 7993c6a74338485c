import { api } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import { requestConfirmation } from '@/lib/core/confirmation';
import { formatCount } from '@/lib/core/formatting/text';
import { getDraftConversationIds, setDraft } from '@/stores/draftStore';
import { getOutgoingMessages, removeOutgoingMessages } from '@/stores/outboxStore';
import { useSessionStore } from '@/stores/sessionStore';

/** Deletes the unsent messages and drafts of conversations that `userId` can no longer open. */
export async function clearLostConversations(userId: string): Promise<void> {
  const conversationIds = new Set([
    ...getOutgoingMessages(userId).map((message) => message.conversationId),
    ...getDraftConversationIds(userId),
  ]);

  let unsentCount = 0;
  for (const conversationId of conversationIds) {
    if (!(await isAccessLost(conversationId))) continue;
    // The refusal may concern another account that has signed in meanwhile.
    if (useSessionStore.getState().user?.id !== userId) return;
    const messages = getOutgoingMessages(userId).filter(
      (message) => message.conversationId === conversationId,
    );
    unsentCount += messages.length;
    removeOutgoingMessages(messages);
    setDraft(userId, conversationId, '');
  }
  if (unsentCount > 0) {
    const subject = formatCount(unsentCount, 'message wasn’t', 'messages weren’t');
    // A toast could be replaced by the one that reports the lost access.
    await requestConfirmation({
      title: `${subject} sent`,
      message: 'You’re no longer in that chat.',
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  }
}

async function isAccessLost(conversationId: string): Promise<boolean> {
  try {
    await api.get('/conversations/{conversation_id}', {
      path: { conversation_id: conversationId },
    });
    return false;
  } catch (error) {
    // The code tells the API's refusal from a proxy's error page.
    return error instanceof ApiError && ['forbidden', 'not_found'].includes(error.code);
  }
}

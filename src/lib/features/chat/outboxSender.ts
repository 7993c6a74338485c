import { onlineManager } from '@tanstack/react-query';

import { getErrorMessage, hasStatus } from '@/lib/api/errors';
import {
  getOutgoingMessages,
  type OutgoingMessage,
  removeOutgoingMessages,
  updateOutgoingMessage,
  useOutboxStore,
} from '@/stores/outboxStore';

import { CHAT_ERROR_MESSAGES } from './errorMessages';

const MAX_FAILURE_COUNT = 3;
const RETRY_DELAY_MS = 3_000;

// A request with one of these statuses would be refused again, so it is not retried automatically.
const REFUSAL_STATUSES = [403, 404, 409, 413, 415, 422];

export type DeliverMessage = (message: OutgoingMessage, signal: AbortSignal) => Promise<void>;

/**
 * Delivers the pending messages of `userId` until the returned function is called. A conversation
 * has one delivery in flight at a time, which keeps its messages in order.
 */
export function startOutboxSender(userId: string, deliverMessage: DeliverMessage): () => void {
  const deliveries = new Map<string, { messageId: string; controller: AbortController }>();
  let isStopped = false;

  function processOutbox(): void {
    const messages = isStopped ? [] : getPendingMessages(userId);
    for (const { messageId, controller } of deliveries.values()) {
      // Aborting an offline delivery keeps its timeout from counting as a failure later.
      if (!onlineManager.isOnline() || !messages.some(({ id }) => id === messageId)) {
        controller.abort();
      }
    }
    if (!onlineManager.isOnline()) return;
    for (const message of messages) {
      if (!deliveries.has(message.conversationId)) void attemptDelivery(message);
    }
  }

  async function attemptDelivery(message: OutgoingMessage): Promise<void> {
    const controller = new AbortController();
    deliveries.set(message.conversationId, { messageId: message.id, controller });
    try {
      await deliverMessage(message, controller.signal);
      removeOutgoingMessages([message]);
    } catch (error) {
      if (!controller.signal.aborted) {
        const retryDelay = wait(RETRY_DELAY_MS * (message.failureCount + 1), controller.signal);
        recordFailure(message, error);
        await retryDelay;
      }
    }
    deliveries.delete(message.conversationId);
    processOutbox();
  }

  const unsubscribeFromOutbox = useOutboxStore.subscribe(processOutbox);
  const unsubscribeFromNetwork = onlineManager.subscribe(processOutbox);
  processOutbox();

  return () => {
    unsubscribeFromOutbox();
    unsubscribeFromNetwork();
    isStopped = true;
    processOutbox();
  };
}

function getPendingMessages(userId: string): OutgoingMessage[] {
  return getOutgoingMessages(userId).filter((message) => message.state === 'pending');
}

function recordFailure(message: OutgoingMessage, error: unknown): void {
  if (hasStatus(error, ...REFUSAL_STATUSES)) {
    const failureReason = getErrorMessage(error, CHAT_ERROR_MESSAGES);
    updateOutgoingMessage(message.id, { state: 'failed', failureReason });
    return;
  }
  const failureCount = message.failureCount + 1;
  const state = failureCount < MAX_FAILURE_COUNT ? 'pending' : 'failed';
  updateOutgoingMessage(message.id, { state, failureCount });
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
function wait(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, durationMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

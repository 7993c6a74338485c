import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/lib/api/errors';
import { retryMessage } from '@/lib/features/chat/outbox';
import { type DeliverMessage, startOutboxSender } from '@/lib/features/chat/outboxSender';
import { addOutgoingMessage, removeOutgoingMessages, useOutboxStore } from '@/stores/outboxStore';

import { createOutgoingMessage } from './fixtures';

const NETWORK_ERROR = new ApiError(0, { code: 'network_error', detail: 'No response' });

const deliverMessage = jest.fn<ReturnType<DeliverMessage>, Parameters<DeliverMessage>>();
let stopSender: () => void;

const getOutbox = () => useOutboxStore.getState().messages;
const getAttemptedIds = () => deliverMessage.mock.calls.map(([message]) => message.id);

const waitForAbort: DeliverMessage = (_, signal) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(NETWORK_ERROR)));

async function enqueueMessages(...ids: string[]): Promise<void> {
  for (const id of ids) addOutgoingMessage(createOutgoingMessage(id));
  await jest.runAllTimersAsync();
}

beforeEach(() => {
  jest.useFakeTimers();
  deliverMessage.mockReset().mockResolvedValue();
  useOutboxStore.setState({ messages: [] });
  onlineManager.setOnline(true);
  stopSender = startOutboxSender('maya', deliverMessage);
});

afterEach(() => {
  stopSender();
  jest.useRealTimers();
});

test('a message that is being retried holds back the next one', async () => {
  deliverMessage.mockRejectedValueOnce(NETWORK_ERROR);

  await enqueueMessages('first', 'second');

  expect(getAttemptedIds()).toEqual(['first', 'first', 'second']);
  expect(getOutbox()).toEqual([]);
});

test('a slow delivery does not hold back another conversation', async () => {
  deliverMessage.mockImplementationOnce(waitForAbort);
  addOutgoingMessage(createOutgoingMessage('slow', { conversationId: 'resume_updates' }));

  await enqueueMessages('other');

  expect(getOutbox()).toMatchObject([{ id: 'slow' }]);
});

test('a message is failed after three failures', async () => {
  deliverMessage.mockRejectedValue(NETWORK_ERROR);

  await enqueueMessages('first');

  expect(deliverMessage).toHaveBeenCalledTimes(3);
  expect(getOutbox()).toMatchObject([{ state: 'failed' }]);
});

test('Retry gives a failed message three more attempts', async () => {
  deliverMessage.mockRejectedValue(NETWORK_ERROR);
  await enqueueMessages('first');

  retryMessage('first');
  await jest.runAllTimersAsync();

  expect(deliverMessage).toHaveBeenCalledTimes(6);
});

test('a refused message fails at once and releases the next one', async () => {
  deliverMessage.mockRejectedValueOnce(
    new ApiError(413, { code: 'content_too_large', detail: '' }),
  );

  await enqueueMessages('first', 'second');

  expect(getAttemptedIds()).toEqual(['first', 'second']);
  expect(getOutbox()).toMatchObject([{ id: 'first', state: 'failed' }]);
});

test('losing the connection during a delivery is not a failure', async () => {
  deliverMessage.mockImplementation(waitForAbort);
  await enqueueMessages('first');

  onlineManager.setOnline(false);
  await jest.runAllTimersAsync();

  expect(getOutbox()).toMatchObject([{ state: 'pending', failureCount: 0 }]);
});

test('discarding a message aborts its delivery', async () => {
  deliverMessage.mockImplementation(waitForAbort);
  await enqueueMessages('first');

  removeOutgoingMessages([{ id: 'first' }]);

  expect(deliverMessage.mock.calls[0]?.[1].aborted).toBe(true);
});

test('another account’s message is not sent', async () => {
  addOutgoingMessage(createOutgoingMessage('other', { senderId: 'jonas' }));

  await enqueueMessages('own');

  expect(getAttemptedIds()).toEqual(['own']);
});

test('a stopped sender keeps its messages and sends no more', async () => {
  deliverMessage.mockImplementationOnce(waitForAbort);
  await enqueueMessages('first', 'second');

  stopSender();
  await jest.runAllTimersAsync();

  expect(getAttemptedIds()).toEqual(['first']);
  expect(getOutbox()).toHaveLength(2);
});

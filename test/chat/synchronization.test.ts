import { focusManager, onlineManager } from '@tanstack/react-query';
import { cleanup, configure, waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { setTimeout as sleep } from 'node:timers/promises';

import { setAppConfig } from '@/lib/core/config';
import { retryMessage } from '@/lib/features/chat/outbox';
import { useOutboxStore } from '@/stores/outboxStore';

import { createFakeFile } from '../../dev/fakes/files';
import { API_URL } from '../support/accounts';
import {
  createTestConversation,
  deleteMessage,
  editMessage,
  type TestConversation,
} from '../support/chat';
import { createNetworkError, TestNetwork } from '../support/network';
import { renderChatHooks } from './chatHooks';

let chat: TestConversation;
let network: TestNetwork;

configure({ asyncUtilTimeout: 20_000 });
setAppConfig({ apiUrl: API_URL, privacyPolicyUrl: '', supportEmail: '' });

async function resetEnvironment(): Promise<void> {
  await cleanup();
  // Responses and socket frames arrive at any time, so no act() scope can enclose their updates.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  network = new TestNetwork();
  chat = await createTestConversation();
}

beforeEach(resetEnvironment);

async function openConnectedChat() {
  const { result } = await renderChatHooks(chat);
  await waitFor(() => expect(result.current.isConnected && result.current.messages).toBeTruthy());
  await waitFor(() => expect(network.pendingRequestCount).toBe(0));
  return result;
}

function sendRecruiterMessages(count: number) {
  return Promise.all(Array.from({ length: count }, () => chat.sendMessage(chat.recruiter, 'Hi')));
}

test('a send that is retried after a lost response stores one message', async () => {
  // In the background the socket is closed, so no event confirms the message either.
  focusManager.setFocused(false);
  const { result } = await renderChatHooks(chat);
  await waitFor(() => expect(result.current.messages).toEqual([]));
  const restoreResponses = network.dropResponses(/POST .*\/messages/);
  result.current.enqueueMessage({ conversationId: chat.conversationId, text: 'Hello' });
  await waitFor(() => expect(result.current.outgoingMessages[0]?.failureCount).toBeGreaterThan(0));

  restoreResponses();
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  await waitFor(() => expect(result.current.outgoingMessages).toEqual([]));
  expect(network.countRequests(/POST .*\/messages/)).toBeGreaterThan(1);
  expect(await chat.fetchTexts()).toEqual(['Hello']);
});

test('a message between the first fetch and the subscription shows', async () => {
  const firstFetch = Promise.withResolvers<void>();
  const subscription = Promise.withResolvers<void>();
  const removeInterceptor = network.intercept(/GET .*\/messages/, async (send) => {
    removeInterceptor();
    const staleResponse = await send();
    firstFetch.resolve();
    await subscription.promise;
    return staleResponse;
  });
  focusManager.setFocused(false);
  const { result } = await renderChatHooks(chat);
  await firstFetch.promise;

  const message = await chat.sendMessage(chat.recruiter, 'Hello');
  focusManager.setFocused(true);
  await waitFor(() => expect(result.current.isConnected).toBe(true));
  subscription.resolve();

  await waitFor(() => expect(result.current.messages).toEqual([message]));
});

test('more than a page of messages while offline leaves no gap', async () => {
  await chat.sendMessage(chat.recruiter, 'Before');
  const result = await openConnectedChat();
  onlineManager.setOnline(false);
  await waitFor(() => expect(result.current.isConnected).toBe(false));

  await sendRecruiterMessages(101);
  onlineManager.setOnline(true);

  const messages = await chat.fetchMessages();
  for (const loadedCount of [50, 100]) {
    await waitFor(() => expect(result.current.messages).toEqual(messages.slice(-loadedCount)));
    result.current.loadOlderMessages();
  }
  await waitFor(() => expect(result.current.messages).toEqual(messages));
});

test('text that is sent after a slow attachment keeps its position', async () => {
  const result = await openConnectedChat();
  const { conversationId } = chat;
  const file = createFakeFile('brief.pdf', 'application/pdf', Buffer.from('%PDF-1.7'));
  const releaseUpload = network.holdRequests(/POST .*\/attachments/);

  result.current.enqueueMessage({ conversationId, text: 'With a file', file });
  result.current.enqueueMessage({ conversationId, text: 'After the file' });
  await waitFor(() => expect(network.countRequests(/attachments/)).toBe(1));
  releaseUpload();

  await waitFor(() => expect(result.current.messages).toHaveLength(2));
  expect(await chat.fetchTexts()).toEqual(['With a file', 'After the file']);
});

const ACTIONS = [
  'clientSends',
  'clientEdits',
  'clientDeletes',
  'recruiterSends',
  'recruiterEdits',
  'recruiterDeletes',
  'loadOlderMessages',
  'toggleNetwork',
  'toggleSocket',
  'toggleResponseLoss',
] as const;

const stepArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS, 'clientSends', 'recruiterSends'),
  messageIndex: fc.nat(),
  // Delayed responses arrive out of order, and after the events that follow them.
  responseDelayMs: fc.nat(40),
});

test('after random writes and faults, the app’s state equals a fresh fetch', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 30 }), async (steps) => {
    await resetEnvironment();
    const { client, recruiter, conversationId } = chat;
    const recruiterMessages = await sendRecruiterMessages(55);
    const result = await openConnectedChat();
    const enqueuedIds: string[] = [];
    // A failed message loses its position, since the messages after it are sent meanwhile.
    const failedIds = new Set<string>();
    const unsubscribe = useOutboxStore.subscribe(({ messages }) =>
      messages.forEach(({ id, state }) => state === 'failed' && failedIds.add(id)),
    );
    const omitFailed = (ids: string[]) => ids.filter((id) => !failedIds.has(id));
    let isLosingResponses = false;
    let responseDelayMs = 0;
    network.intercept(/./, async (send) => {
      const isLost = isLosingResponses;
      const response = await sleep(responseDelayMs, await send());
      if (isLost) throw createNetworkError();
      return response;
    });

    for (const [stepIndex, { action, messageIndex, ...step }] of steps.entries()) {
      const app = result.current;
      const text = `Step ${stepIndex}`;
      const ownId = enqueuedIds[messageIndex % enqueuedIds.length];
      const recruiterIndex = messageIndex % recruiterMessages.length;
      const handlers: Record<typeof action, () => unknown> = {
        clientSends: () => enqueuedIds.push(app.enqueueMessage({ conversationId, text })),
        clientEdits: () => ownId && app.editMessage({ messageId: ownId, text }),
        clientDeletes: () => ownId && app.deleteMessage(ownId),
        recruiterSends: async () => recruiterMessages.push(await chat.sendMessage(recruiter, text)),
        recruiterEdits: () => editMessage(recruiter, recruiterMessages[recruiterIndex]!, text),
        recruiterDeletes: () =>
          deleteMessage(recruiter, recruiterMessages.splice(recruiterIndex, 1)[0]!),
        loadOlderMessages: () => app.loadOlderMessages(),
        toggleNetwork: () => onlineManager.setOnline(!onlineManager.isOnline()),
        toggleSocket: () => focusManager.setFocused(!focusManager.isFocused()),
        toggleResponseLoss: () => (isLosingResponses = !isLosingResponses),
      };
      responseDelayMs = step.responseDelayMs;
      await handlers[action]();
      network.isConnected = onlineManager.isOnline();
      await sleep(5);
    }

    isLosingResponses = false;
    network.isConnected = true;
    onlineManager.setOnline(true);
    focusManager.setFocused(true);
    await waitFor(async () => {
      const { messages = [], outgoingMessages, conversationPage } = result.current;
      outgoingMessages.forEach(({ id, state }) => state === 'failed' && retryMessage(id));
      expect([outgoingMessages.length, network.pendingRequestCount]).toEqual([0, 0]);

      const storedMessages = await chat.fetchMessages();
      const ownIds = storedMessages
        .filter(({ senderId }) => senderId === client.id)
        .map(({ id }) => id);
      expect(ownIds).toHaveLength(enqueuedIds.length);
      expect(omitFailed(ownIds)).toEqual(omitFailed(enqueuedIds));
      expect(messages).toEqual(storedMessages.slice(-Math.max(messages.length, 50)));

      const { items, unreadTotal } = await client.api.get('/conversations');
      expect(conversationPage).toMatchObject({
        items: items.map(({ id, lastMessage, unreadCount }) => ({ id, lastMessage, unreadCount })),
        unreadTotal,
      });
    });
    unsubscribe();
  });

  await fc.assert(property, {
    seed: 20270108,
    numRuns: 5,
    // Shrinking repeats runs against the server for longer than the test's timeout.
    endOnFailure: true,
  });
}, 120_000);

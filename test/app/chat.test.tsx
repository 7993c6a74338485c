import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as messageBubbleModule from '@/components/chat/MessageBubble';
import { parseRemoteNotification } from '@/lib/device/native/remoteNotification';
import type { Message } from '@/lib/features/chat/types';
import { getDraftConversationIds } from '@/stores/draftStore';
import { addOutgoingMessage, getOutgoingMessages } from '@/stores/outboxStore';

import { createFakeFile, readFakeFile } from '../../dev/fakes/files';
import { createOutgoingMessage } from '../chat/fixtures';
import {
  API_URL,
  callControl,
  directAnonymousApi,
  endAssignment,
  type TestAccount,
} from '../support/accounts';
import { launchApp, type TestApp } from '../support/app';
import {
  createTestConversation,
  deleteMessage,
  editMessage,
  type TestConversation,
} from '../support/chat';
import { enterText, openTab, pressButton } from '../support/interactions';
import { buildExpoNotification } from '../support/remoteNotification';

const PDF_CONTENT = Buffer.from('%PDF-1.7\nbrief\n%%EOF');
const PNG_CONTENT = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGNgYGAAAAAEAAH2FzhVAAAAAElFTkSuQmCC',
  'base64',
);

let chat: TestConversation;

beforeEach(async () => {
  chat = await createTestConversation();
});

async function launchChat(account: TestAccount): Promise<TestApp> {
  const app = await launchApp({ account });
  await app.navigate('Chat', { conversationId: chat.conversationId });
  await app.waitForSync();
  return app;
}

async function sendOldMessage(minutes: number): Promise<Message> {
  const message = await chat.sendMessage(chat.recruiter, 'See you on Monday');
  await callControl('put', `/messages/${message.id}/age`, { minutes });
  return message;
}

async function longPressMessage(message: Message): Promise<void> {
  await screen.findByText(message.text);
  await act(() => fireGestureHandler(getByGestureTestId(`message-${message.id}`)));
  await screen.findByText('Copy');
}

async function submitMessage(text: string): Promise<void> {
  await enterText('Message', text);
  await pressButton('Send');
}

async function attachFile(app: TestApp, ...file: Parameters<typeof createFakeFile>) {
  app.services.files.pickedFile = createFakeFile(...file);
  await pressButton('Attach a file');
  await pressButton(file[1].startsWith('image/') ? 'Choose a photo' : 'Choose a PDF');
}

async function sendRefusedFile(): Promise<TestApp> {
  const app = await launchChat(chat.client);
  await attachFile(app, 'renamed.pdf', 'application/pdf', Buffer.from('plain text'));
  await pressButton('Send');
  return app;
}

describe('edit window', () => {
  test('acceptance check 2: a 10-minute-old message can be edited, and shows "edited"', async () => {
    const message = await sendOldMessage(10);
    await launchChat(chat.recruiter);

    await longPressMessage(message);
    await pressButton('Edit');
    await enterText('Your message', 'See you on Tuesday');
    await pressButton('Save');

    expect(await screen.findByText(/· edited/)).toBeOnTheScreen();
    expect(screen.getByText('See you on Tuesday')).toBeOnTheScreen();
  });

  test('acceptance check 3: a 16-minute-old message cannot be edited or deleted', async () => {
    const message = await sendOldMessage(16);
    await launchChat(chat.recruiter);

    await longPressMessage(message);

    expect(screen.queryByText('Edit')).toBeNull();
    expect(screen.queryByText('Delete')).toBeNull();
    await expect(editMessage(chat.recruiter, message, 'Forced')).rejects.toMatchObject({
      status: 403,
    });
  });

  test('a phone whose clock is an hour fast can still delete a recent message', async () => {
    const message = await sendOldMessage(10);
    const getRealTime = Date.now;
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 3_600_000);
    try {
      await launchChat(chat.recruiter);

      await longPressMessage(message);
      await pressButton('Delete');
      await pressButton('Delete message');

      expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
    } finally {
      clock.mockRestore();
    }
  });
});

describe('receiving', () => {
  test('acceptance check 4: a tap on a push opens the conversation in a closed app', async () => {
    const app = await launchApp({ account: chat.client });
    await waitFor(() => expect(app.network.countRequests(/PUT \/me\/push-token/)).not.toBe(0));
    await app.waitForSync();
    await app.close();

    await chat.sendMessage(chat.recruiter, 'Northwind wants to meet you');
    const [payload] = await callControl<Parameters<typeof buildExpoNotification>[0][]>(
      'get',
      `/pushes?token=${app.services.push.token}`,
    );
    app.services.push.emitOpen(parseRemoteNotification(buildExpoNotification(payload!)));
    await app.start();

    expect(await screen.findByText('Northwind wants to meet you')).toBeOnTheScreen();
    expect(app.getCurrentRoute()).toMatchObject({
      name: 'Chat',
      params: { conversationId: chat.conversationId },
    });
  });

  test('the tab and the app icon count a message until its conversation is opened', async () => {
    const app = await launchApp({ account: chat.client });
    await app.waitForSync();

    await chat.sendMessage(chat.recruiter, 'Good news');
    expect(await screen.findByLabelText('Messages, 1 unread')).toBeOnTheScreen();
    await waitFor(() => expect(app.services.notifications.badgeCount).toBe(1));

    await openTab('Messages');
    await fireEvent.press(await screen.findByText('Priya: Good news'));
    await waitFor(() => expect(app.services.notifications.badgeCount).toBe(0));
  });

  test('a conversation’s delivered pushes are removed once it is read', async () => {
    await chat.sendMessage(chat.recruiter, 'Good news');
    const app = await launchApp({ account: chat.client });
    const { dismissedConversationIds } = app.services.push;
    await waitFor(() => expect(app.services.notifications.badgeCount).toBe(1));
    expect(dismissedConversationIds).not.toContain(chat.conversationId);

    await app.navigate('Chat', { conversationId: chat.conversationId });

    await waitFor(() => expect(dismissedConversationIds).toContain(chat.conversationId));
  });

  test('Messages marks a team member who connects as online', async () => {
    await launchApp({ account: chat.client });
    await openTab('Messages');
    await screen.findByText('Resume Updates');
    expect(screen.queryByLabelText('Priya Nair is online')).toBeNull();
    const { email, password } = chat.recruiter;
    const tokens = await directAnonymousApi.post('/auth/login', { body: { email, password } });

    const socket = new WebSocket(`${API_URL.replace('http', 'ws')}/ws`);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'auth', token: tokens.accessToken }));

    const onlineDots = await screen
      .findAllByLabelText('Priya Nair is online')
      .finally(() => socket.close());
    // The team card, General and Resume Updates.
    expect(onlineDots).toHaveLength(3);
  });

  test('a message that was deleted while offline shows as deleted after reconnecting', async () => {
    const message = await chat.sendMessage(chat.recruiter, 'Wrong chat');
    const app = await launchChat(chat.client);
    await screen.findByText('Wrong chat');
    await app.setOnline(false);

    await deleteMessage(chat.recruiter, message);
    await app.setOnline(true);

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
    expect(screen.queryByText('Wrong chat')).toBeNull();
  });

  test('a failed catch-up is shown above the cached messages', async () => {
    await chat.sendMessage(chat.recruiter, 'Cached');
    const app = await launchChat(chat.client);
    await screen.findByText('Cached');
    await app.setOnline(false);

    app.network.dropRequests(/message-changes/);
    await app.setOnline(true);

    expect(await screen.findByText('Couldn’t check for new messages.')).toBeOnTheScreen();
    expect(screen.getByText('Cached')).toBeOnTheScreen();
  });

  test('a tap on a link opens it', async () => {
    await chat.sendMessage(chat.recruiter, 'See example.com/jobs/1.');
    const app = await launchChat(chat.client);

    await fireEvent.press(await screen.findByText('example.com/jobs/1'));

    expect(app.services.links.openedUrls).toEqual(['https://example.com/jobs/1']);
  });
});

describe('sending', () => {
  test('a message shows "Seen" once the team has read it', async () => {
    await launchChat(chat.client);
    await submitMessage('Any news?');
    await waitFor(async () => expect(await chat.fetchTexts()).toEqual(['Any news?']));
    expect(screen.queryByText(/Seen/)).toBeNull();

    await chat.recruiter.api.put('/conversations/{conversation_id}/read-mark', {
      path: chat.path,
      body: { lastReadSequence: 1 },
    });

    expect(await screen.findByText(/Seen/)).toBeOnTheScreen();
  });

  test('messages written offline survive a restart and are sent in order', async () => {
    const app = await launchChat(chat.client);
    await app.setOnline(false);
    await submitMessage('First');
    await submitMessage('Second');
    expect(screen.getAllByText('Will send when you’re online')).toHaveLength(2);

    await app.relaunch();
    await app.setOnline(true);

    await waitFor(async () => expect(await chat.fetchTexts()).toEqual(['First', 'Second']));
  });

  test('a tap on a failed message sends it again', async () => {
    await launchChat(chat.client);
    const fields = { conversationId: chat.conversationId, senderId: chat.client.id, text: 'Hello' };
    addOutgoingMessage(createOutgoingMessage(crypto.randomUUID(), { ...fields, state: 'failed' }));

    await pressButton('Not sent. Tap to retry');

    await waitFor(async () => expect(await chat.fetchTexts()).toEqual(['Hello']));
  });

  test('a draft stays with its conversation', async () => {
    const query = { section: 'resume_updates' } as const;
    const { items } = await chat.client.api.get('/conversations', { query });
    const app = await launchChat(chat.client);
    await enterText('Message', 'Half a thought');

    await app.navigate('Chat', { conversationId: items[0]!.id });
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');

    await app.navigate('Chat', { conversationId: chat.conversationId });
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('an assignment that ends takes its unsent messages and draft with it', async () => {
    const app = await launchChat(chat.recruiter);
    await app.setOnline(false);
    await submitMessage('Unsent');
    await enterText('Message', 'Draft');

    await endAssignment(chat.client, chat.recruiter);
    await app.setOnline(true);

    expect(await screen.findByText(/1 message wasn’t sent/)).toBeOnTheScreen();
    expect(getOutgoingMessages(chat.recruiter.id)).toEqual([]);
    expect(getDraftConversationIds(chat.recruiter.id)).toEqual([]);
  });

  test('the team’s quick action opens the event form for the client', async () => {
    const app = await launchChat(chat.recruiter);

    await pressButton('Book a meeting');

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'EventForm',
      params: { clientId: chat.client.id },
    });
  });
});

describe('attachments', () => {
  test('a sent PDF opens with its name and content', async () => {
    const app = await launchChat(chat.client);
    await attachFile(app, 'Résumé 履歴書.pdf', 'application/pdf', PDF_CONTENT);

    await pressButton('Send');
    await pressButton(/Résumé 履歴書\.pdf/);

    const { openedFiles } = app.services.files;
    await waitFor(() => expect(openedFiles).toMatchObject([{ name: 'Résumé 履歴書.pdf' }]));
    expect(readFakeFile(openedFiles[0]!)).toEqual(PDF_CONTENT);
  });

  test('a sent photo opens in the viewer', async () => {
    const app = await launchChat(chat.client);
    await attachFile(app, 'offer.png', 'image/png', PNG_CONTENT);

    await pressButton('Send');
    await pressButton('Photo');

    expect(await screen.findByLabelText('Close photo')).toBeOnTheScreen();
  });

  test('a file of another type is refused with a message', async () => {
    const app = await launchChat(chat.client);

    await attachFile(app, 'notes.txt', 'text/plain', Buffer.from('notes'));

    expect(await screen.findByText('Only a PDF or an image can be attached.')).toBeOnTheScreen();
    expect(screen.queryByText('notes.txt')).toBeNull();
  });

  test('a file that the server refuses shows the reason', async () => {
    await sendRefusedFile();

    expect(await screen.findByText('Only a PDF or an image can be attached.')).toBeOnTheScreen();
  });

  test('discarding a failed message removes it and its file', async () => {
    const app = await sendRefusedFile();

    await pressButton('Discard');
    await pressButton('Discard message');

    expect(await screen.findByText('No messages yet. Say hello.')).toBeOnTheScreen();
    expect(app.services.files.persistedUris.size).toBe(0);
  });
});

describe('rendering', () => {
  const renderBubble = jest.spyOn(messageBubbleModule, 'MessageBubble');
  const getRenderedTexts = () => renderBubble.mock.calls.map(([{ message }]) => message.text);

  beforeEach(async () => {
    for (const text of ['One', 'Two', 'Three']) await chat.sendMessage(chat.recruiter, text);
    const app = await launchChat(chat.client);
    await screen.findByText('One');
    await app.waitForSync();
    expect(getRenderedTexts()).toContain('One');
    renderBubble.mockClear();
  });

  test('typing renders no bubble', async () => {
    await enterText('Message', 'Thanks');

    expect(getRenderedTexts()).toEqual([]);
  });

  test('a new message renders only its own bubble', async () => {
    await chat.sendMessage(chat.recruiter, 'Four');
    await screen.findByText('Four');

    expect(getRenderedTexts()).toEqual(['Four']);
  });
});

import { buildTimeline, type TimelineItem } from '@/lib/features/chat/timeline';
import type { Message } from '@/lib/features/chat/types';

import { createMessage, createOutgoingMessage } from './fixtures';

function buildItems(messages: Message[], input: Partial<Parameters<typeof buildTimeline>[0]> = {}) {
  return buildTimeline({
    userId: 'maya',
    messages,
    outgoingMessages: [],
    seenSequence: 0,
    ...input,
  });
}

function getKeys(items: TimelineItem[], type: TimelineItem['type']): string[] {
  return items.filter((item) => item.type === type).map((item) => item.key);
}

test('a separator starts each local day', () => {
  const items = buildItems([
    createMessage(1, { sentAt: new Date(2027, 0, 7, 0, 0).toISOString() }),
    createMessage(2, { sentAt: new Date(2027, 0, 7, 23, 59).toISOString() }),
    createMessage(3, { sentAt: new Date(2027, 0, 8, 0, 0).toISOString() }),
  ]);

  expect(getKeys(items, 'day')).toEqual(['day-message-1', 'day-message-3']);
});

test('an older page only adds rows above the existing ones', () => {
  const keys = buildItems([createMessage(2), createMessage(3)]).map((item) => item.key);

  const items = buildItems([createMessage(1), createMessage(2), createMessage(3)]);

  expect(items.slice(-keys.length).map((item) => item.key)).toEqual(keys);
});

test('a name precedes each run of another sender’s messages', () => {
  const senderIds = ['priya', 'priya', 'maya', 'priya'];

  const items = buildItems(
    senderIds.map((senderId, index) => createMessage(index + 1, { senderId })),
  );

  expect(getKeys(items, 'sender')).toEqual(['sender-message-1', 'sender-message-4']);
});

test('only the latest own message that the other side has read is seen', () => {
  const messages = [2, 3, 4].map((sequence) => createMessage(sequence, { senderId: 'maya' }));

  const items = buildItems(messages, { seenSequence: 3 });

  expect(items).toMatchObject([{ isSeen: false }, { isSeen: true }, { isSeen: false }]);
});

test('an outgoing message that the server has stored shows once', () => {
  const outgoingMessages = [createOutgoingMessage('message-2'), createOutgoingMessage('unsent')];

  const items = buildItems([createMessage(2)], { outgoingMessages });

  expect(items.map((item) => item.key)).toEqual(['message-2', 'unsent']);
});

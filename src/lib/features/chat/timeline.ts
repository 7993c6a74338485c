import { isSameDay } from 'date-fns/isSameDay';

import type { OutgoingMessage } from '@/stores/outboxStore';

import type { Message } from './types';

export type TimelineMessage = Message | OutgoingMessage;

export type TimelineItem =
  | { type: 'day'; key: string; date: string }
  | { type: 'sender'; key: string; name: string }
  | { type: 'message'; key: string; message: TimelineMessage; isOwn: boolean; isSeen: boolean };

interface TimelineInput {
  userId: string;
  messages: Message[];
  outgoingMessages: OutgoingMessage[];
  /** The highest sequence that the other side of the conversation has read. */
  seenSequence: number;
}

/** Returns the rows of a chat, oldest first, with unsent messages at the end. */
export function buildTimeline(input: TimelineInput): TimelineItem[] {
  const { userId, messages, outgoingMessages, seenSequence } = input;
  const storedIds = new Set(messages.map((message) => message.id));
  const allMessages = [...messages, ...outgoingMessages.filter(({ id }) => !storedIds.has(id))];
  const lastSeenMessage = messages.findLast(
    (message) =>
      message.senderId === userId && !message.deleted && message.sequence <= seenSequence,
  );

  return allMessages.flatMap((message, index): TimelineItem[] => {
    const isOwn = message.senderId === userId;
    // Headings above the first loaded message could disappear when an older page arrives, which
    // would move the scroll position.
    const headings =
      index === 0 && hasOlderMessages(messages)
        ? []
        : buildHeadings(message, allMessages[index - 1], isOwn);
    const isSeen = message === lastSeenMessage;
    return [...headings, { type: 'message', key: message.id, message, isOwn, isSeen }];
  });
}

function buildHeadings(
  message: TimelineMessage,
  previous: TimelineMessage | undefined,
  isOwn: boolean,
): TimelineItem[] {
  const headings: TimelineItem[] = [];
  const startsDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
  if (startsDay) headings.push({ type: 'day', key: `day-${message.id}`, date: message.sentAt });
  if (!isOwn && message.state === 'sent' && (startsDay || previous.senderId !== message.senderId)) {
    headings.push({ type: 'sender', key: `sender-${message.id}`, name: message.senderName });
  }
  return headings;
}

export function hasOlderMessages(loadedMessages: Message[]): boolean {
  return (loadedMessages[0]?.sequence ?? 1) > 1;
}

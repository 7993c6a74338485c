import { isSameDay } from 'date-fns/isSameDay';

import type { OutgoingMessage } from '@/stores/outboxStore';

import type { Message } from './types';

export type TimelineMessage = Message | OutgoingMessage;

export type TimelineItem =
  | { type: 'day'; key: string; date: string }
  | {
      type: 'message';
      key: string;
      message: TimelineMessage;
      isOwn: boolean;
      /** True for the first of one sender's consecutive messages on one day. */
      startsGroup: boolean;
      isSeen: boolean;
    };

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
    const previous = allMessages[index - 1];
    // A separator above the first loaded message would move when an older page arrives, and the
    // list would scroll to follow it.
    const startsDay = previous
      ? !isSameDay(previous.sentAt, message.sentAt)
      : !hasOlderMessages(messages);
    const item: TimelineItem = {
      type: 'message',
      key: message.id,
      message,
      isOwn: message.senderId === userId,
      startsGroup: startsDay || previous?.senderId !== message.senderId,
      isSeen: message === lastSeenMessage,
    };
    return startsDay
      ? [{ type: 'day', key: `day-${message.id}`, date: message.sentAt }, item]
      : [item];
  });
}

export function hasOlderMessages(loadedMessages: Message[]): boolean {
  return (loadedMessages[0]?.sequence ?? 1) > 1;
}

/**
 * The cached messages of one conversation.
 *
 * The server numbers a conversation's messages with a gapless `sequence`, and its sends, edits and
 * deletions with a gapless `revision`. Every function here keeps the highest revision of each
 * message, so responses and realtime events can arrive in any order, and more than once.
 */
import type { Message, MessagePage } from './types';

export interface MessageHistory {
  clientId: string;
  /** In sequence order. Includes changes to messages before `firstSequence`. */
  messages: Message[];
  /** The start of the range that has been loaded. */
  firstSequence: number;
  /** Every change to the loaded range up to this revision has been applied. */
  revision: number;
}

export function createHistory(latestPage: MessagePage): MessageHistory {
  const messages = mergeMessages([], latestPage.items);
  return {
    clientId: latestPage.clientId,
    messages,
    firstSequence: messages[0]?.sequence ?? 1,
    revision: getHighestRevision(messages),
  };
}

/** `changes` must hold every message that changed after `history.revision`. */
export function applyChanges(history: MessageHistory, changes: Message[]): MessageHistory {
  if (changes.length === 0) return history;
  return {
    ...history,
    messages: mergeMessages(history.messages, changes),
    revision: Math.max(history.revision, getHighestRevision(changes)),
  };
}

/** Leaves `revision` unchanged when an earlier change is missing, so that a refetch gets it. */
export function applyMessage(history: MessageHistory, message: Message): MessageHistory {
  return {
    ...history,
    messages: mergeMessages(history.messages, [message]),
    revision: message.revision === history.revision + 1 ? message.revision : history.revision,
  };
}

/** Ignores a page that is no longer adjacent because the loaded range restarted meanwhile. */
export function applyOlderPage(history: MessageHistory, page: MessagePage): MessageHistory {
  if (page.items[0]?.sequence !== history.firstSequence - 1) return history;
  return {
    ...history,
    messages: mergeMessages(history.messages, page.items),
    firstSequence: history.firstSequence - page.items.length,
  };
}

export function trimHistory(history: MessageHistory, messageCount: number): MessageHistory {
  const messages = getLoadedMessages(history).slice(-messageCount);
  const firstSequence = messages[0]?.sequence ?? history.firstSequence;
  return firstSequence === history.firstSequence
    ? history
    : { ...history, messages, firstSequence };
}

export function getLoadedMessages(history: MessageHistory): Message[] {
  return history.messages.filter((message) => message.sequence >= history.firstSequence);
}

/**
 * Returns the sequence up to which `userId` has seen the others' messages in `loadedMessages`. It
 * stops at a missing message, which the user cannot have read.
 */
export function getReadableSequence(loadedMessages: Message[], userId: string): number {
  const firstSequence = loadedMessages[0]?.sequence ?? 1;
  const lastIncomingMessage = loadedMessages.findLast(
    (message, index) => message.sequence === firstSequence + index && message.senderId !== userId,
  );
  return lastIncomingMessage?.sequence ?? 0;
}

function mergeMessages(cachedMessages: Message[], receivedMessages: Message[]): Message[] {
  const messagesById = new Map(cachedMessages.map((message) => [message.id, message]));
  for (const message of receivedMessages) {
    const cachedRevision = messagesById.get(message.id)?.revision ?? 0;
    if (message.revision > cachedRevision) messagesById.set(message.id, message);
  }
  return [...messagesById.values()].sort((left, right) => left.sequence - right.sequence);
}

function getHighestRevision(messages: Message[]): number {
  return Math.max(0, ...messages.map((message) => message.revision));
}

import {
  applyChanges,
  applyMessage,
  applyOlderPage,
  createHistory,
  getLoadedMessages,
  getReadableSequence,
  type MessageHistory,
  trimHistory,
} from '@/lib/features/chat/history';
import type { MessagePage } from '@/lib/features/chat/types';

import { createMessage } from './fixtures';

function createPage(...sequences: number[]): MessagePage {
  const items = sequences.map((sequence) => createMessage(sequence)).reverse();
  return { clientId: 'maya', items, nextCursor: null };
}

function getLoadedSequences(history: MessageHistory): number[] {
  return getLoadedMessages(history).map((message) => message.sequence);
}

test('a late response does not undo a newer revision', () => {
  const edited = createMessage(1, { revision: 2, text: 'Edited' });
  const history = applyMessage(createHistory(createPage(1)), edited);

  expect(applyChanges(history, [createMessage(1)]).messages).toEqual([edited]);
});

test('a repeated message keeps its object, so that its row does not render again', () => {
  const history = createHistory(createPage(1));

  expect(applyMessage(history, createMessage(1)).messages[0]).toBe(history.messages[0]);
});

test.each([
  [2, 2],
  [3, 1],
])('after revision 1, receiving revision %i leaves the history at %i', (received, expected) => {
  const history = applyMessage(createHistory(createPage(1)), createMessage(received));

  expect(history.revision).toBe(expected);
});

test('an edit that arrives before its older page wins over the page', () => {
  const edited = createMessage(1, { revision: 4, text: 'Edited' });
  const history = applyMessage(createHistory(createPage(3)), edited);
  expect(getLoadedSequences(history)).toEqual([3]);

  const messages = getLoadedMessages(applyOlderPage(history, createPage(1, 2)));

  expect(messages.map((message) => message.text)).toEqual(['Edited', 'Message 2', 'Message 3']);
});

test('an older page that is not adjacent is ignored', () => {
  const history = createHistory(createPage(8, 9));

  expect(applyOlderPage(history, createPage(1, 2))).toBe(history);
});

test('a trimmed history continues with the page before its new start', () => {
  const history = trimHistory(createHistory(createPage(1, 2, 3, 4)), 2);

  expect(getLoadedSequences(applyOlderPage(history, createPage(2)))).toEqual([2, 3, 4]);
});

test('the readable sequence stops before a missing message', () => {
  const messages = [createMessage(4), createMessage(5), createMessage(7)];

  expect(getReadableSequence(messages, 'maya')).toBe(5);
});

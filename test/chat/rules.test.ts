import { getAttachmentError } from '@/lib/features/files/attachmentRules';
import { canModifyMessage } from '@/lib/features/chat/editWindow';
import { messageTextSchema } from '@/lib/features/chat/messageText';
import { splitTextSegments } from '@/lib/features/chat/textSegments';

import { createMessage } from './fixtures';

describe('edit window', () => {
  const message = createMessage(1);
  const windowEnd = Date.parse(message.sentAt) + 15 * 60_000;

  test('it includes the fifteenth minute and no more', () => {
    expect(canModifyMessage(message, 'priya', windowEnd)).toBe(true);
    expect(canModifyMessage(message, 'priya', windowEnd + 1)).toBe(false);
  });

  test('it is closed to everyone but the sender', () => {
    expect(canModifyMessage(message, 'maya', windowEnd)).toBe(false);
  });
});

test('the length limit counts an emoji once', () => {
  expect(messageTextSchema.safeParse('😀'.repeat(4000)).success).toBe(true);
  expect(messageTextSchema.safeParse('😀'.repeat(4001)).success).toBe(false);
});

test('an attachment may have 10 MB and no more', () => {
  const file = { uri: '', name: 'cv.pdf', mimeType: 'application/pdf', size: 10 * 1024 * 1024 };

  expect(getAttachmentError(file)).toBeUndefined();
  expect(getAttachmentError({ ...file, size: file.size + 1 })).toContain('over 10 MB');
});

describe('links', () => {
  test('punctuation around a link is not part of it', () => {
    expect(splitTextSegments('Apply (https://example.com/a?b=1).')).toEqual([
      { text: 'Apply (' },
      { text: 'https://example.com/a?b=1', url: 'https://example.com/a?b=1' },
      { text: ').' },
    ]);
  });

  test.each(['javascript:alert(1)', 'file:///resume.pdf', 'maya@example.com', 'Node.js', 'cv.pdf'])(
    '%s stays text',
    (text) => {
      expect(splitTextSegments(text)).toEqual([{ text }]);
    },
  );
});

import type { Message } from './types';

const EDIT_WINDOW_MS = 15 * 60_000;

/** `serverTime` is the server's clock in epoch milliseconds; the device's clock may be wrong. */
export function canModifyMessage(message: Message, userId: string, serverTime: number): boolean {
  return (
    message.senderId === userId &&
    !message.deleted &&
    serverTime - Date.parse(message.sentAt) <= EDIT_WINDOW_MS
  );
}

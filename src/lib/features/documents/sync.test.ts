import { renderHook } from '@testing-library/react-native';

import { useRealtimeEvent } from '@/lib/core/realtime';
import { showSuccessToast } from '@/lib/core/toast';

import { useDocumentSync } from './sync';

jest.mock('@tanstack/react-query');
jest.mock('@/lib/core/queryClient');
jest.mock('@/lib/core/realtime', () => ({ useRealtimeEvent: jest.fn() }));
jest.mock('@/lib/core/toast');
jest.mock('@/stores/sessionStore', () => ({ useIsClient: () => true }));

test('a repeated event shows one toast', async () => {
  await renderHook(useDocumentSync);
  const [, handleEvent] = jest.mocked(useRealtimeEvent).mock.lastCall!;
  const event = { type: 'document.created', clientId: 'client', documentId: 'document' } as const;

  handleEvent(event);
  handleEvent(event);

  expect(showSuccessToast).toHaveBeenCalledTimes(1);
});

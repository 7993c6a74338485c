import { useAnnouncementSync } from '@/lib/features/announcements/sync';
import { useApplicationSync } from '@/lib/features/applications/sync';
import { useChatSync } from '@/lib/features/chat/sync';
import { useDocumentSync } from '@/lib/features/documents/sync';
import { useHomeSync } from '@/lib/features/home/sync';
import { useProgressSync } from '@/lib/features/progress/sync';
import { useScheduleSync } from '@/lib/features/schedule/sync';

/** Keeps each feature's data current while a user is signed in, whichever screens are open. */
export function useFeatureSync(): void {
  useAnnouncementSync();
  useApplicationSync();
  useChatSync();
  useDocumentSync();
  useHomeSync();
  useProgressSync();
  useScheduleSync();
}

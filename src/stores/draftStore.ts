import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Unsent composer text by user id, then by conversation id. */
type DraftState = Record<string, Record<string, string | undefined> | undefined>;

export const useDraftStore = create<DraftState>()(
  persist((): DraftState => ({}), {
    name: 'drafts',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function getDraftConversationIds(userId: string): string[] {
  const drafts = useDraftStore.getState()[userId] ?? {};
  return Object.keys(drafts).filter((conversationId) => drafts[conversationId] !== undefined);
}

export function setDraft(userId: string, conversationId: string, text: string): void {
  useDraftStore.setState((drafts) => ({
    [userId]: { ...drafts[userId], [conversationId]: text || undefined },
  }));
}

export function clearDrafts(userId: string): void {
  useDraftStore.setState({ [userId]: undefined });
}

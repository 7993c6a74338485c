import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Dismissal {
  userId: string;
  announcementId: string;
}

interface DismissalState {
  /** Null until storage has been read, so that a dismissed banner does not flash at launch. */
  dismissals: Dismissal[] | null;
}

// Far more than can be active at once. The oldest are dropped first.
const MAX_DISMISSAL_COUNT = 200;

export const useAnnouncementDismissalStore = create<DismissalState>()(
  persist((): DismissalState => ({ dismissals: null }), {
    name: 'announcementDismissals',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored) => ({ dismissals: (stored as DismissalState | undefined)?.dismissals ?? [] }),
    skipHydration: true,
  }),
);

export function dismissAnnouncement(dismissal: Dismissal): void {
  useAnnouncementDismissalStore.setState(({ dismissals }) => ({
    dismissals: [...(dismissals ?? []), dismissal].slice(-MAX_DISMISSAL_COUNT),
  }));
}

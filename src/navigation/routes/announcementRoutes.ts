import { AnnouncementComposerScreen } from '@/screens/team/AnnouncementComposerScreen';
import { AnnouncementsScreen } from '@/screens/team/AnnouncementsScreen';

export const announcementScreens = {
  Announcements: AnnouncementsScreen,
  AnnouncementComposer: AnnouncementComposerScreen,
};

import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';

import { LinkedText } from '@/components/chat/LinkedText';
import { IconButton } from '@/components/shared/buttons/IconButton';
import { BottomSheet } from '@/components/shared/overlays/BottomSheet';
import { formatDay } from '@/lib/core/formatting/dates';
import type { Announcement } from '@/lib/features/announcements/queries';
import { useVisibleAnnouncements } from '@/lib/features/announcements/useVisibleAnnouncements';
import { dismissAnnouncement } from '@/stores/announcementDismissalStore';
import { useCurrentUser } from '@/stores/sessionStore';

import { BannerText } from './BannerText';

/** Shows the newest of `announcements`. Dismissing it reveals the next, and a tap shows them all. */
export function AnnouncementBanner({ announcements }: { announcements: Announcement[] }) {
  const userId = useCurrentUser().id;
  const [newest, ...others] = useVisibleAnnouncements(announcements, userId);
  return newest ? <BannerRow newest={newest} others={others} userId={userId} /> : null;
}

interface BannerRowProps {
  newest: Announcement;
  others: Announcement[];
  userId: string;
}

function BannerRow({ newest, others, userId }: BannerRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View className="flex-row bg-accent-tint pl-4 pr-1">
      <Pressable
        role="button"
        aria-label={`Announcement: ${newest.text}`}
        onPress={() => setIsExpanded(true)}
        className="flex-1 flex-row items-center gap-2 active:opacity-60"
      >
        <BannerText text={newest.text} />
        {others.length > 0 && (
          <Text className="text-sm font-bold text-accent">+{others.length}</Text>
        )}
      </Pressable>
      <IconButton
        label="Dismiss announcement"
        icon="close"
        iconSize={20}
        onPress={() => dismissAnnouncement({ userId, announcementId: newest.id })}
      />
      <BottomSheet
        isVisible={isExpanded}
        title={others.length > 0 ? 'Announcements' : 'Announcement'}
        onClose={() => setIsExpanded(false)}
      >
        {[newest, ...others].map(({ id, text, startsAt }) => (
          <View key={id} className="gap-1">
            <Text className="text-sm text-muted">{formatDay(startsAt)}</Text>
            <LinkedText selectable text={text} className="text-base text-foreground" />
          </View>
        ))}
      </BottomSheet>
    </View>
  );
}

import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { ListRow } from '@/components/shared/layout/ListRow';
import { RowGroup } from '@/components/shared/layout/RowGroup';
import { useCopyLink, useOpenExternalLink } from '@/lib/core/externalLink';
import { useDeviceServices } from '@/lib/device';
import { getSubscribeUrl } from '@/lib/features/calendarSubscription/subscription';

export function CalendarFeedActions({ url }: { url: string }) {
  const { shareText } = useDeviceServices();
  const openLink = useOpenExternalLink();
  const copyLink = useCopyLink();

  return (
    <>
      <RowGroup>
        <ListRow
          icon="add-circle-outline"
          label="Add to my calendar"
          onPress={() => openLink(getSubscribeUrl(url))}
        />
        <ListRow
          icon="copy-outline"
          label="Copy link"
          trailing={null}
          onPress={() => copyLink(url)}
        />
        <ListRow
          icon="share-outline"
          label="Send to another device"
          trailing={null}
          onPress={() => shareText(url)}
        />
      </RowGroup>
      <InlineNotice
        tone="neutral"
        icon="lock-closed-outline"
        message="Anyone with this link can see your events and their join links. Turn it off if it reaches someone else. Resetting your password changes the link."
        className="mx-4"
      />
    </>
  );
}

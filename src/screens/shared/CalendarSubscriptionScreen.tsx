import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { CalendarFeedActions } from '@/components/schedule/CalendarFeedActions';
import { ToggleSwitch } from '@/components/shared/buttons/ToggleSwitch';
import { TintedIcon } from '@/components/shared/display/TintedIcon';
import { Card } from '@/components/shared/layout/Card';
import { ListRow } from '@/components/shared/layout/ListRow';
import { RowGroup } from '@/components/shared/layout/RowGroup';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { ScrollContent } from '@/components/shared/layout/ScrollContent';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { requestConfirmation } from '@/lib/core/confirmation';
import { useIsOnline } from '@/lib/core/network';
import {
  useCalendarSubscriptionQuery,
  useSetCalendarSubscriptionMutation,
} from '@/lib/features/calendarSubscription/subscription';

function confirmRevocation(): Promise<boolean> {
  return requestConfirmation({
    title: 'Turn off your calendar link?',
    message: 'Calendars that use it will stop updating. Turning it on again makes a new link.',
    confirmLabel: 'Turn off',
    isDestructive: true,
  });
}

export function CalendarSubscriptionScreen(): ReactElement {
  const isOnline = useIsOnline();
  const subscriptionQuery = useCalendarSubscriptionQuery();
  const { mutate, isPending, variables: pendingValue } = useSetCalendarSubscriptionMutation();

  async function setEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled || (await confirmRevocation())) mutate(isEnabled);
  }

  return (
    <ScreenLayout title="Calendar subscription">
      <QueryBoundary query={subscriptionQuery}>
        {({ url }) => (
          <ScrollContent onRefresh={subscriptionQuery.refetch}>
            <Card className="items-center gap-2">
              <TintedIcon name="calendar" size={56} />
              <Text role="heading" className="text-center text-lg font-bold text-foreground">
                See Behalfly in your own calendar
              </Text>
              <Text className="text-center text-sm text-muted">
                Meetings and interviews appear in Apple Calendar, Google Calendar or Outlook. Your
                calendar app can take several hours to show a change.
              </Text>
            </Card>
            <RowGroup>
              <ListRow
                icon="link-outline"
                label="Private calendar link"
                trailing={
                  <ToggleSwitch
                    label="Private calendar link"
                    value={isPending ? pendingValue : url !== null}
                    disabled={!isOnline || isPending}
                    onChange={(isEnabled) => void setEnabled(isEnabled)}
                  />
                }
              />
            </RowGroup>
            {url !== null && <CalendarFeedActions url={url} />}
          </ScrollContent>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

import type { ReactElement } from 'react';

import { ProposalCard } from '@/components/applications/approval/ProposalCard';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { PaginatedList } from '@/components/shared/states/PaginatedList';
import { formatNumber } from '@/lib/core/formatting/text';
import { useDebouncedValue } from '@/lib/core/useDebouncedValue';
import { useApplicationListQuery } from '@/lib/features/applications/queries';
import { useCurrentUser } from '@/stores/sessionStore';

const TAP_GUARD_MS = 700;

export function ApprovalsScreen(): ReactElement {
  const user = useCurrentUser();
  const listQuery = useApplicationListQuery(user.id, { approval: 'pending' });
  const firstPage = listQuery.data?.pages[0];
  const waitingCount = firstPage?.totalCount;
  // When a card comes, goes or moves to the top, another job's button moves under the finger.
  const layoutKey = `${waitingCount} ${firstPage?.items[0]?.id}`;
  const hasJustMoved = useDebouncedValue(layoutKey, TAP_GUARD_MS) !== layoutKey;

  return (
    <ScreenLayout
      title="Approvals"
      subtitle={waitingCount ? `${formatNumber(waitingCount)} waiting` : undefined}
    >
      <PaginatedList
        query={listQuery}
        renderItem={({ item }) => <ProposalCard application={item} disabled={hasJustMoved} />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            message="You’re all caught up. Jobs that need your approval will show here."
          />
        }
      />
    </ScreenLayout>
  );
}

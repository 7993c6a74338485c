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
  const waitingCount = listQuery.data?.pages[0]?.totalCount;
  // When a card comes or goes, another job's button moves under the finger.
  const hasJustMoved = useDebouncedValue(waitingCount, TAP_GUARD_MS) !== waitingCount;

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

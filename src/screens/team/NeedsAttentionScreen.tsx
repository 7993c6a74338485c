import { Fragment, type ReactElement } from 'react';

import { AttentionRow } from '@/components/home/AttentionRow';
import { RowGroup } from '@/components/shared/layout/RowGroup';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { ScrollContent } from '@/components/shared/layout/ScrollContent';
import { SectionHeading } from '@/components/shared/layout/SectionHeading';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { joinDetails } from '@/lib/core/formatting/text';
import { MAX_ATTENTION_ITEM_COUNT, useAttentionGroupsQuery } from '@/lib/features/home/queries';

export function NeedsAttentionScreen(): ReactElement {
  const groupsQuery = useAttentionGroupsQuery();

  return (
    <ScreenLayout title="Needs attention">
      <QueryBoundary query={groupsQuery}>
        {(groups) => (
          <ScrollContent onRefresh={groupsQuery.refetch}>
            {groups.length === 0 && (
              <EmptyState icon="checkmark-done-outline" message="You’re all caught up." />
            )}
            {groups.map(({ title, items }) => (
              <Fragment key={title}>
                <SectionHeading
                  title={joinDetails(
                    title,
                    items.length === MAX_ATTENTION_ITEM_COUNT && `first ${items.length}`,
                  )}
                />
                <RowGroup>
                  {items.map((item) => (
                    <AttentionRow key={item.id} item={item} />
                  ))}
                </RowGroup>
              </Fragment>
            ))}
          </ScrollContent>
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}

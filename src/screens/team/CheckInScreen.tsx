import type { ReactElement } from 'react';

import { AttendanceRow } from '@/components/attendance/AttendanceRow';
import { CheckInCard } from '@/components/attendance/CheckInCard';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { SectionHeading } from '@/components/shared/layout/SectionHeading';
import { EmptyState } from '@/components/shared/states/EmptyState';
import { PaginatedList } from '@/components/shared/states/PaginatedList';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { Skeleton } from '@/components/shared/states/Skeleton';
import { formatLongDate } from '@/lib/core/formatting/dates';
import { useCurrentTime } from '@/lib/core/useCurrentTime';
import {
  useAttendanceHistoryQuery,
  useCurrentAttendanceQuery,
  useOfficesQuery,
} from '@/lib/features/attendance/queries';

const CARD_SKELETON = <Skeleton cardCount={1} />;

export function CheckInScreen(): ReactElement {
  const now = useCurrentTime();
  const currentQuery = useCurrentAttendanceQuery();
  const officesQuery = useOfficesQuery();
  const historyQuery = useAttendanceHistoryQuery();

  // The history supplies the default office, so the card waits for it.
  const header = historyQuery.data && (
    <>
      <QueryBoundary query={currentQuery} skeleton={CARD_SKELETON}>
        {(record) => (
          <QueryBoundary query={officesQuery} skeleton={CARD_SKELETON}>
            {(offices) => (
              <CheckInCard
                record={record}
                officeNames={offices.map(({ name }) => name)}
                lastOfficeName={historyQuery.data.pages[0]?.items[0]?.office}
              />
            )}
          </QueryBoundary>
        )}
      </QueryBoundary>
      <SectionHeading title="Recent days" />
    </>
  );

  return (
    <ScreenLayout title="Check-in" subtitle={formatLongDate(now)}>
      <PaginatedList
        query={historyQuery}
        header={header}
        onRefresh={() => Promise.all([currentQuery.refetch(), officesQuery.refetch()])}
        renderItem={({ item }) => <AttendanceRow record={item} />}
        empty={<EmptyState icon="time-outline" message="Your check-ins will be listed here." />}
      />
    </ScreenLayout>
  );
}

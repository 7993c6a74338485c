import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { DayAgenda } from '@/components/schedule/DayAgenda';
import { MonthCalendar } from '@/components/schedule/MonthCalendar';
import { useAgendaScroll } from '@/components/schedule/useAgendaScroll';
import { ChipGroup, type Option } from '@/components/shared/buttons/ChipGroup';
import { FloatingActionButton } from '@/components/shared/buttons/FloatingActionButton';
import { TextButton } from '@/components/shared/buttons/TextButton';
import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { ScreenLayout } from '@/components/shared/layout/ScreenLayout';
import { ScrollContent } from '@/components/shared/layout/ScrollContent';
import { SectionHeading } from '@/components/shared/layout/SectionHeading';
import { QueryBoundary } from '@/components/shared/states/QueryBoundary';
import { Skeleton } from '@/components/shared/states/Skeleton';
import { formatIsoDate, formatLongDate } from '@/lib/core/formatting/dates';
import { useIsOnline } from '@/lib/core/network';
import { useCurrentTime } from '@/lib/core/useCurrentTime';
import { getHolidayName } from '@/lib/features/holidays/regions';
import { type AgendaFilter, groupAgendaByDate } from '@/lib/features/schedule/agenda';
import { EVENT_TYPE_OPTIONS } from '@/lib/features/schedule/eventTypes';
import { getMonth } from '@/lib/features/schedule/months';
import { useMonthAgendaQuery } from '@/lib/features/schedule/useMonthAgendaQuery';
import { useCurrentUser } from '@/stores/sessionStore';

const FILTER_OPTIONS: Option<AgendaFilter>[] = [
  { value: 'all', label: 'All' },
  ...EVENT_TYPE_OPTIONS,
];

function getEmptyMessage(filter: AgendaFilter, isClient: boolean): string {
  if (filter !== 'all') return 'Nothing of this type on this day.';
  return `Nothing planned. Tap + to ${isClient ? 'add a task or deadline' : 'book a meeting'}.`;
}

export function ScheduleScreen(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { role, region } = useCurrentUser();
  const isClient = role === 'client';
  const today = formatIsoDate(useCurrentTime());
  // While no other date is chosen, the selection follows today across midnight.
  const [selectedDate = today, setSelectedDate] = useState<string>();
  const [filter, setFilter] = useState<AgendaFilter>('all');
  const agendaQuery = useMonthAgendaQuery(getMonth(selectedDate));
  const agendaByDate = useMemo(
    () => groupAgendaByDate(filter, agendaQuery.data),
    [agendaQuery.data, filter],
  );
  const { scrollProps, onCalendarLayout, scrollToAgenda } = useAgendaScroll();
  const holidayName = getHolidayName(region, selectedDate);

  function selectDate(date: string): void {
    setSelectedDate(date === today ? undefined : date);
    // The month arrows select a date too, and must stay under the finger.
    if (getMonth(date) === getMonth(selectedDate)) scrollToAgenda();
  }

  function addItem(): void {
    if (isClient) navigation.navigate('TaskForm', { due: selectedDate });
    else navigation.navigate('EventForm', { date: selectedDate });
  }

  return (
    <ScreenLayout
      title="Schedule"
      actions={
        <>
          <TextButton label="Meetings" onPress={() => navigation.navigate('Meetings')} />
          {isClient && (
            <TextButton
              label="Planner"
              className="ml-2"
              onPress={() => navigation.navigate('Planner')}
            />
          )}
        </>
      }
    >
      <ScrollContent onRefresh={agendaQuery.refetch} {...scrollProps} hasFloatingAction>
        <ChipGroup label="Type" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
        <MonthCalendar
          today={today}
          selectedDate={selectedDate}
          agendaByDate={agendaByDate}
          onSelectDate={selectDate}
          onLayout={onCalendarLayout}
        />
        <SectionHeading
          title={formatLongDate(selectedDate)}
          action={
            selectedDate === today
              ? undefined
              : { label: 'Today', onPress: () => selectDate(today) }
          }
        />
        {holidayName !== undefined && (
          <InlineNotice
            tone="neutral"
            icon="sunny-outline"
            message={holidayName}
            className="mx-4"
          />
        )}
        <QueryBoundary query={agendaQuery} skeleton={<Skeleton cardCount={1} />}>
          {() => (
            <DayAgenda
              agenda={agendaByDate[selectedDate]}
              emptyMessage={getEmptyMessage(filter, isClient)}
            />
          )}
        </QueryBoundary>
      </ScrollContent>
      <FloatingActionButton
        label={isClient ? 'Add task' : 'Book a meeting'}
        disabled={!isOnline}
        onPress={addItem}
      />
    </ScreenLayout>
  );
}

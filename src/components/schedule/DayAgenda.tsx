import { TaskCard } from '@/components/planner/TaskCard';
import { RowGroup } from '@/components/shared/layout/RowGroup';
import { EmptyState } from '@/components/shared/states/EmptyState';
import type { Agenda } from '@/lib/features/schedule/agenda';
import { formatAgendaTime } from '@/lib/features/schedule/eventTimes';

import { EventRow } from './EventRow';

interface DayAgendaProps {
  agenda: Agenda | undefined;
  emptyMessage: string;
}

export function DayAgenda({ agenda, emptyMessage }: DayAgendaProps) {
  if (!agenda) return <EmptyState icon="calendar-clear-outline" message={emptyMessage} />;
  return (
    <>
      {agenda.events.map((event) => (
        <RowGroup key={event.id}>
          <EventRow event={event} formatPeriod={formatAgendaTime} />
        </RowGroup>
      ))}
      {agenda.tasks.map((task) => (
        <TaskCard key={task.id} task={task} />
      ))}
    </>
  );
}

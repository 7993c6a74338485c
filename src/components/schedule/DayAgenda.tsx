import { Text } from 'react-native';

import { TaskCard } from '@/components/planner/TaskCard';
import { Icon } from '@/components/shared/display/Icon';
import { Card } from '@/components/shared/layout/Card';
import { RowGroup } from '@/components/shared/layout/RowGroup';
import type { Agenda } from '@/lib/features/schedule/agenda';
import { formatAgendaTime } from '@/lib/features/schedule/eventTimes';

import { EventRow } from './EventRow';

interface DayAgendaProps {
  agenda: Agenda | undefined;
  emptyMessage: string;
}

export function DayAgenda({ agenda, emptyMessage }: DayAgendaProps) {
  // EmptyState is too tall to show under the month grid on a small phone.
  if (!agenda) {
    return (
      <Card className="flex-row items-center gap-3">
        <Icon name="calendar-clear-outline" size={28} color="outline" />
        <Text className="flex-1 pr-10 text-sm text-muted">{emptyMessage}</Text>
      </Card>
    );
  }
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

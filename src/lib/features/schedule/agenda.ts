import type { Task } from '@/lib/features/planner/tasks';

import { getEventDates } from './eventTimes';
import { EVENT_TYPE_VALUES, type EventType, type ScheduleEvent } from './eventTypes';

export type AgendaFilter = EventType | 'all';

export interface Agenda {
  events: ScheduleEvent[];
  tasks: Task[];
}

/** A date without items has no entry. */
export type AgendaByDate = Partial<Record<string, Agenda>>;

const EMPTY_AGENDA: Agenda = { events: [], tasks: [] };

/** Groups the items that match `filter` by date. `task` matches tasks and events of that type. */
export function groupAgendaByDate(
  filter: AgendaFilter,
  { events, tasks } = EMPTY_AGENDA,
): AgendaByDate {
  const agendaByDate: AgendaByDate = {};
  const getDayAgenda = (date: string) => (agendaByDate[date] ??= { events: [], tasks: [] });
  const matchesFilter = (type: EventType) => filter === 'all' || filter === type;

  for (const event of events.filter(({ type }) => matchesFilter(type))) {
    for (const date of getEventDates(event)) getDayAgenda(date).events.push(event);
  }
  if (matchesFilter('task')) {
    for (const task of tasks) getDayAgenda(task.due).tasks.push(task);
  }
  return agendaByDate;
}

/** The types that occur in `agenda`, in the order of the filter chips. */
export function getAgendaTypes({ events, tasks } = EMPTY_AGENDA): EventType[] {
  return EVENT_TYPE_VALUES.filter(
    (type) => events.some((event) => event.type === type) || (type === 'task' && tasks.length > 0),
  );
}

import type { Goal } from '@/lib/features/planner/goals';
import type { Task } from '@/lib/features/planner/tasks';
import type { ScheduleEvent } from '@/lib/features/schedule/eventTypes';

export function buildEvent(fields: Partial<ScheduleEvent> = {}): ScheduleEvent {
  return {
    id: 'event-id',
    clientId: 'maya',
    clientName: 'Maya Chen',
    type: 'meeting',
    title: 'Search review',
    start: '2027-01-12T10:00:00Z',
    end: null,
    joinUrl: null,
    hostId: 'priya',
    hostName: 'Priya Nair',
    applicationId: null,
    createdBy: 'priya',
    updatedAt: '2027-01-01T00:00:00Z',
    revision: 0,
    ...fields,
  };
}

export function buildTask(fields: Partial<Task> = {}): Task {
  return {
    id: 'task-id',
    clientId: 'maya',
    title: 'Send portfolio',
    due: '2027-01-12',
    kind: 'other',
    done: false,
    reminderAt: null,
    ...fields,
  };
}

export function buildGoal(fields: Partial<Goal> = {}): Goal {
  return {
    id: 'goal-id',
    clientId: 'maya',
    title: 'Coffee chats',
    target: 5,
    current: 2,
    periodEnd: '2027-01-31',
    reminderAt: null,
    ...fields,
  };
}

import { subMinutes } from 'date-fns/subMinutes';

import { formatTime, parseDate } from '@/lib/core/formatting/dates';
import type { Reminder } from '@/lib/device';
import { formatGoalCount, type Goal, isGoalReached } from '@/lib/features/planner/goals';
import { formatDueDate, type Task } from '@/lib/features/planner/tasks';
import { EVENT_TYPES, type ScheduleEvent } from '@/lib/features/schedule/eventTypes';

/** Notifee's limit on Android. iOS keeps 64 pending notifications. */
export const MAX_SCHEDULED_REMINDERS = 50;
export const EVENT_REMINDER_MINUTES = 15;

export interface ReminderSources {
  userId: string;
  events: ScheduleEvent[];
  tasks: Task[];
  goals: Goal[];
}

export function isAttendee(event: ScheduleEvent, userId: string): boolean {
  return event.clientId === userId || event.hostId === userId;
}

function buildReminder(
  type: 'event' | 'task' | 'goal',
  { id, title }: { id: string; title: string },
  time: Date,
  body: string,
): Reminder {
  const data = { type, [`${type}Id`]: id };
  return { id: `${type}-${id}`, title, body, timestamp: time.getTime(), data };
}

function getEventReminder(event: ScheduleEvent, userId: string): Reminder | null {
  if (!isAttendee(event, userId)) return null;
  const time = subMinutes(parseDate(event.start), EVENT_REMINDER_MINUTES);
  const summary = `${EVENT_TYPES[event.type].label} at ${formatTime(event.start)}`;
  const otherName = event.clientId === userId ? event.hostName : event.clientName;
  return buildReminder('event', event, time, otherName ? `${summary} with ${otherName}` : summary);
}

function getTaskReminder(task: Task): Reminder | null {
  if (!task.reminderAt || task.done) return null;
  const time = parseDate(task.reminderAt);
  return buildReminder('task', task, time, formatDueDate(task.due, time));
}

function getGoalReminder(goal: Goal): Reminder | null {
  if (!goal.reminderAt || isGoalReached(goal)) return null;
  return buildReminder('goal', goal, parseDate(goal.reminderAt), `${formatGoalCount(goal)} done`);
}

/** The reminders that the device should hold at `now`: the earliest that are still to come. */
export function getExpectedReminders(
  { userId, events, tasks, goals }: ReminderSources,
  now: Date,
): Reminder[] {
  return [
    ...events.map((event) => getEventReminder(event, userId)),
    ...tasks.map(getTaskReminder),
    ...goals.map(getGoalReminder),
  ]
    .filter((reminder) => reminder !== null)
    .filter(({ timestamp }) => timestamp > now.getTime())
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_SCHEDULED_REMINDERS);
}

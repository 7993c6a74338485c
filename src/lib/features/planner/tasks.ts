import type { Schema } from '@/lib/api/types';
import { formatDay, formatIsoDate } from '@/lib/core/formatting/dates';

export type Task = Schema<'TaskRead'>;
export type TaskKind = Schema<'TaskKind'>;

export const TASK_KIND_LABELS: Record<TaskKind, string> = {
  application: 'Application',
  deadline: 'Deadline',
  follow_up: 'Follow-up',
  other: 'Other',
};

export const TASK_KINDS = Object.keys(TASK_KIND_LABELS) as TaskKind[];

export function isOverdue({ done, due }: Pick<Task, 'done' | 'due'>, now: Date): boolean {
  return !done && due < formatIsoDate(now);
}

/** "Due today" or "Due 12 Jan". */
export function formatDueDate(due: string, now: Date): string {
  const day = formatDay(due, now);
  return `Due ${day.charAt(0).toLowerCase()}${day.slice(1)}`;
}

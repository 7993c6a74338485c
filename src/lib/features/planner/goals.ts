import type { Schema } from '@/lib/api/types';
import { formatDate, formatIsoDate } from '@/lib/core/formatting/dates';
import { formatNumber } from '@/lib/core/formatting/text';

export type Goal = Schema<'GoalRead'>;
type GoalCounts = Pick<Goal, 'current' | 'target'>;

export const MAX_GOAL_COUNT = 100_000;

/** From 0 to 1, rounded down to a whole percent so that only a reached goal shows 100%. */
export function getGoalProgress({ current, target }: GoalCounts): number {
  return Math.min(Math.floor((current * 100) / target) / 100, 1);
}

export function isGoalReached({ current, target }: GoalCounts): boolean {
  return current >= target;
}

/** "2 of 5" */
export function formatGoalCount({ current, target }: GoalCounts): string {
  return `${formatNumber(current)} of ${formatNumber(target)}`;
}

/** "Ends 24 Jan" through the period's last day, and "Ended 24 Jan" afterwards. */
export function formatPeriodEnd(periodEnd: string, now: Date): string {
  return `${periodEnd < formatIsoDate(now) ? 'Ended' : 'Ends'} ${formatDate(periodEnd, now)}`;
}

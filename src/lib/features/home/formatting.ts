import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { getFirstName, joinDetails } from '@/lib/core/formatting/text';
import { EVENT_TYPES, type ScheduleEvent } from '@/lib/features/schedule/eventTypes';

export function formatGreeting(name: string, now: Date): string {
  const hour = now.getHours();
  const firstName = getFirstName(name);
  if (hour >= 4 && hour < 12) return `Good morning, ${firstName}`;
  if (hour >= 12 && hour < 18) return `Good afternoon, ${firstName}`;
  return `Good evening, ${firstName}`;
}

/** "Next meeting", with a countdown in the last hour before `start`. */
export function formatMeetingCountdown(start: string, now: Date): string {
  const remainingMinutes = differenceInMinutes(start, now, { roundingMethod: 'ceil' });
  if (remainingMinutes <= 0) return 'Happening now';
  return joinDetails('Next meeting', remainingMinutes <= 60 && `in ${remainingMinutes} min`);
}

/** "Mock interview: System design". The type is omitted where it would add nothing. */
export function formatMeetingTitle({ type, title }: ScheduleEvent): string {
  const { label } = EVENT_TYPES[type];
  const isTypeImplied = type === 'meeting' || title.toLowerCase().includes(label.toLowerCase());
  return isTypeImplied ? title : `${label}: ${title}`;
}

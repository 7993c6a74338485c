import { formatDayWithWeekday, formatTime } from '@/lib/core/formatting/dates';
import { formatCount, formatNumber, joinDetails } from '@/lib/core/formatting/text';
import { EVENT_TYPES } from '@/lib/features/schedule/eventTypes';

import type { ClientSummary } from './queries';

/** "12 sent this week · 3 interviews · 1 offer" */
export function formatClientActivity(client: ClientSummary): string {
  if (client.isNew) return 'New client';
  return joinDetails(
    `${formatNumber(client.sentThisWeek)} sent this week`,
    client.interviewCount > 0 && formatCount(client.interviewCount, 'interview'),
    client.offerCount > 0 && formatCount(client.offerCount, 'offer'),
  );
}

/** "Today, 10:30 · Mock interview" */
export function formatNextEvent({ nextEvent }: ClientSummary, now: Date): string {
  if (!nextEvent) return 'Nothing booked';
  const { start, type } = nextEvent;
  return joinDetails(
    `${formatDayWithWeekday(start, now)}, ${formatTime(start)}`,
    EVENT_TYPES[type].label,
  );
}

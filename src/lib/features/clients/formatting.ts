import { formatCount, formatNumber, joinDetails } from '@/lib/core/formatting/text';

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

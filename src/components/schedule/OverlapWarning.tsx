import { InlineNotice } from '@/components/shared/display/InlineNotice';
import { formatEventTime } from '@/lib/features/schedule/eventTimes';
import { type OverlapFilters, useEventOverlapsQuery } from '@/lib/features/schedule/queries';

export function OverlapWarning(filters: OverlapFilters) {
  const { data: overlaps = [] } = useEventOverlapsQuery(filters);
  if (overlaps.length === 0) return null;

  const lines = overlaps.map(
    (overlap) => `${overlap.attendeeName} is already booked:\n${formatEventTime(overlap)}`,
  );
  return <InlineNotice tone="warning" message={lines.join('\n')} />;
}

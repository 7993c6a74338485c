import { Text } from 'react-native';

import type { ScheduleEvent } from '@/lib/features/schedule/eventTypes';

import { EventRow } from './EventRow';

/** The content of a card on a screen that is about one client. */
export function ClientEventList({ events }: { events: ScheduleEvent[] }) {
  if (events.length === 0) return <Text className="text-sm text-muted">Nothing booked</Text>;
  return events.map((event) => <EventRow key={event.id} event={event} isClientNameHidden />);
}

import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EventEditor } from '@/components/schedule/EventEditor';
import { ScreenFallback } from '@/components/shared/states/ScreenFallback';
import type { NewEventDefaults } from '@/lib/features/schedule/eventForm';
import { useEventQuery } from '@/lib/features/schedule/queries';

export function EventFormScreen({
  route,
}: StaticScreenProps<(NewEventDefaults & { eventId?: string }) | undefined>): ReactElement {
  const { eventId, ...defaults } = route.params ?? {};
  const eventQuery = useEventQuery(eventId);

  if (eventId && !eventQuery.data) return <ScreenFallback title="Edit event" query={eventQuery} />;
  return <EventEditor key={eventId} event={eventQuery.data} defaults={defaults} />;
}

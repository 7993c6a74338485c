import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { ClientField } from '@/components/clients/ClientField';
import { ChoiceField } from '@/components/shared/forms/ChoiceField';
import { DateField } from '@/components/shared/forms/DateField';
import { DropdownField } from '@/components/shared/forms/DropdownField';
import { FormScreen } from '@/components/shared/forms/FormScreen';
import { TextField } from '@/components/shared/forms/TextField';
import { useCloseScreen } from '@/components/shared/layout/useCloseScreen';
import { showSuccessToast } from '@/lib/core/toast';
import {
  EVENT_ERROR_MESSAGES,
  eventFormSchema,
  getClientTimeHint,
  getHostOptions,
  getMovedEnd,
  getNewEventValues,
  getSavedEventValues,
  type NewEventDefaults,
  NO_HOST,
  type EventFormOutput,
} from '@/lib/features/schedule/eventForm';
import { EVENT_TYPE_OPTIONS, type ScheduleEvent } from '@/lib/features/schedule/eventTypes';
import { useSaveEventMutation } from '@/lib/features/schedule/mutations';
import { useBookingOptionsQuery } from '@/lib/features/schedule/queries';
import { useCurrentUser } from '@/stores/sessionStore';

import { ApplicationField } from './ApplicationField';
import { OverlapWarning } from './OverlapWarning';

interface EventEditorProps {
  /** The event to edit. Without it, the form books a new one from `defaults`. */
  event?: ScheduleEvent;
  defaults?: NewEventDefaults;
}

export function EventEditor({ event, defaults = {} }: EventEditorProps) {
  const closeScreen = useCloseScreen();
  const user = useCurrentUser();
  const saveMutation = useSaveEventMutation(event);
  const form = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues: event ? getSavedEventValues(event) : getNewEventValues(defaults, user.id),
    // A teammate's change shows in the fields that this user has not edited.
    values: event && getSavedEventValues(event),
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const [clientId, type, start, end, hostId] = useWatch({
    control,
    name: ['clientId', 'type', 'start', 'end', 'hostId'],
  });
  const { data: bookingOptions } = useBookingOptionsQuery(clientId);

  function moveEnd(newStart: string | null): void {
    const newEnd = getMovedEnd({ start, end }, newStart ?? start);
    form.setValue('end', newEnd, { shouldDirty: true, shouldValidate: true });
  }

  function suggestTitle(title: string): void {
    if (form.getValues('title') !== '') return;
    form.setValue('title', title, { shouldDirty: true, shouldValidate: true });
  }

  async function saveEvent(values: EventFormOutput): Promise<void> {
    const { clientName } = await saveMutation.mutateAsync(values);
    showSuccessToast(event ? 'Event updated' : `Booked for ${clientName}`);
    closeScreen();
  }

  return (
    <FormScreen
      title={event ? 'Edit event' : 'New event'}
      subtitle={bookingOptions?.clientName}
      form={form}
      submitLabel={event ? 'Save' : 'Book'}
      onSubmit={saveEvent}
      errorMessages={EVENT_ERROR_MESSAGES}
    >
      {!event && !defaults.clientId && (
        <ClientField
          control={control}
          name="clientId"
          label="Client"
          onChange={() => form.setValue('applicationId', null)}
        />
      )}
      <ChoiceField control={control} name="type" label="Type" options={EVENT_TYPE_OPTIONS} />
      {type === 'interview' && clientId !== '' && (
        <ApplicationField
          control={control}
          name="applicationId"
          label="Application"
          clientId={clientId}
          onSelect={suggestTitle}
        />
      )}
      <TextField control={control} name="title" label="Title" returnKeyType="done" />
      <DateField
        control={control}
        name="start"
        label="Starts"
        mode="datetime"
        hint={getClientTimeHint(start, bookingOptions)}
        onChange={moveEnd}
      />
      <DateField
        control={control}
        name="end"
        label="Ends"
        mode="datetime"
        isClearable
        initialDate={new Date(start)}
        onChange={() => form.trigger('end')}
      />
      {clientId !== '' && (
        <OverlapWarning
          clientId={clientId}
          start={start}
          end={end}
          hostId={hostId === NO_HOST ? null : hostId}
          excludedEventId={event?.id}
        />
      )}
      <DropdownField
        control={control}
        name="hostId"
        label="Host"
        options={getHostOptions(bookingOptions?.hosts ?? [user], event)}
      />
      <TextField
        control={control}
        name="joinUrl"
        label="Join link"
        placeholder="Optional"
        keyboardType="url"
        textContentType="URL"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
      />
    </FormScreen>
  );
}

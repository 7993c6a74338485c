import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { z } from 'zod';

import type { ErrorMessages } from '@/lib/api/errors';
import type { Schema } from '@/lib/api/types';
import { optionalLinkSchema } from '@/lib/core/linkSchema';
import { parseDate } from '@/lib/core/formatting/dates';
import { getFirstName } from '@/lib/core/formatting/text';
import { titleSchema } from '@/lib/features/planner/formSchemas';

import { type EventPeriod, formatRemoteTime, getSuggestedTime } from './eventTimes';
import { EVENT_TYPE_VALUES, type ScheduleEvent } from './eventTypes';

const NEW_EVENT_MINUTES = 30;
const MAX_EVENT_MINUTES = 7 * 24 * 60;

export const NO_HOST = 'none';

export const EVENT_ERROR_MESSAGES: ErrorMessages = {
  invalid_event_end: 'Choose an end after the start',
  event_id_in_use:
    'This was already booked for the client you chose first. Go back to start again.',
  invalid_host: 'This person is not on the client’s team',
};

export const eventFormSchema = z
  .object({
    clientId: z.string().min(1, 'Choose a client'),
    type: z.enum(EVENT_TYPE_VALUES),
    title: titleSchema,
    start: z.string(),
    end: z.string().nullable(),
    hostId: z.string().transform((hostId) => (hostId === NO_HOST ? null : hostId)),
    joinUrl: optionalLinkSchema,
    applicationId: z.string().nullable(),
  })
  .refine(({ start, end }) => !end || parseDate(end) > parseDate(start), {
    path: ['end'],
    error: EVENT_ERROR_MESSAGES.invalid_event_end,
  })
  .refine(({ start, end }) => !end || differenceInMinutes(end, start) <= MAX_EVENT_MINUTES, {
    path: ['end'],
    error: 'An event can last up to 7 days',
  });

export type EventFormInput = z.input<typeof eventFormSchema>;
export type EventFormOutput = z.output<typeof eventFormSchema>;

export type NewEventDefaults = {
  clientId?: string;
  /** Makes the event an interview for this application. */
  applicationId?: string;
  title?: string;
  date?: string;
};

export function getInterviewTitle(application: { company: string; roleTitle: string }): string {
  return `${application.roleTitle} at ${application.company}`;
}

export function getNewEventValues(
  { clientId = '', applicationId, title = '', date }: NewEventDefaults,
  userId: string,
): EventFormInput {
  const start = getSuggestedTime(new Date(), date);
  return {
    clientId,
    type: applicationId ? 'interview' : 'meeting',
    title,
    start: start.toISOString(),
    end: addMinutes(start, NEW_EVENT_MINUTES).toISOString(),
    hostId: applicationId ? NO_HOST : userId,
    joinUrl: '',
    applicationId: applicationId ?? null,
  };
}

export function getSavedEventValues(event: ScheduleEvent): EventFormInput {
  const { clientId, type, title, start, end, hostId, joinUrl, applicationId } = event;
  return {
    clientId,
    type,
    title,
    start,
    end,
    hostId: hostId ?? NO_HOST,
    joinUrl: joinUrl ?? '',
    applicationId,
  };
}

/** The end that keeps the length of `period` when it starts at `newStart`, if it has a length. */
export function getMovedEnd({ start, end }: EventPeriod, newStart: string): string | null {
  if (!end || parseDate(end) <= parseDate(start)) return end;
  return addMinutes(parseDate(newStart), differenceInMinutes(end, start)).toISOString();
}

export function getClientTimeHint(
  instant: string,
  options: Schema<'BookingOptions'> | undefined,
): string | undefined {
  const clientTime = options && formatRemoteTime(instant, options.clientTimezone);
  return clientTime && `${getFirstName(options.clientName)}’s time: ${clientTime}`;
}

/** The client's team, and the host of `event` even if they have left it. */
export function getHostOptions(hosts: { id: string; name: string }[], event?: ScheduleEvent) {
  const namesById = new Map(hosts.map(({ id, name }) => [id, name]));
  if (event?.hostId && event.hostName) namesById.set(event.hostId, event.hostName);
  namesById.set(NO_HOST, 'No host');
  return Array.from(namesById, ([value, label]) => ({ value, label }));
}

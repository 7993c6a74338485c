import type { Schema } from '@/lib/api/types';
import type { ColorToken } from '@/theme/colors';

export type ScheduleEvent = Schema<'EventRead'>;
export type EventType = Schema<'EventType'>;

export const EVENT_TYPES = {
  meeting: { label: 'Meeting', icon: 'videocam', color: 'eventMeeting' },
  interview: { label: 'Interview', icon: 'people', color: 'eventInterview' },
  mock_interview: { label: 'Mock interview', icon: 'mic', color: 'eventMockInterview' },
  mentorship: { label: 'Mentorship', icon: 'school', color: 'eventMentorship' },
  task: { label: 'Task', icon: 'checkbox', color: 'eventTask' },
} as const satisfies Record<EventType, { label: string; icon: string; color: ColorToken }>;

export const EVENT_TYPE_VALUES = Object.keys(EVENT_TYPES) as EventType[];

export const EVENT_TYPE_OPTIONS = EVENT_TYPE_VALUES.map((value) => ({
  value,
  label: EVENT_TYPES[value].label,
}));

/** The types that a client attends with the team. */
export const MEETING_TYPES: EventType[] = ['meeting', 'mock_interview', 'mentorship'];

import { GoalFormScreen } from '@/screens/client/GoalFormScreen';
import { PlannerScreen } from '@/screens/client/PlannerScreen';
import { TaskFormScreen } from '@/screens/client/TaskFormScreen';
import { CalendarSubscriptionScreen } from '@/screens/shared/CalendarSubscriptionScreen';
import { EventDetailScreen } from '@/screens/shared/EventDetailScreen';
import { MeetingsScreen } from '@/screens/shared/MeetingsScreen';
import { ScheduleScreen } from '@/screens/shared/ScheduleScreen';
import { EventFormScreen } from '@/screens/team/EventFormScreen';

export const scheduleTab = { Schedule: ScheduleScreen };

export const scheduleScreens = {
  EventDetail: EventDetailScreen,
  EventForm: EventFormScreen,
  Meetings: MeetingsScreen,
  Planner: PlannerScreen,
  TaskForm: TaskFormScreen,
  GoalForm: GoalFormScreen,
  CalendarSubscription: CalendarSubscriptionScreen,
};
